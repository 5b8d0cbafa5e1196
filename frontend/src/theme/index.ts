export * from './colors';
export * from './metrics';
export * from './typography';
export * from './useIsHeightCompact';
export * from './useIsKeyboardVisible';
export * from './useLayout';
export * from './useReducedMotion';
export * from './useTheme';

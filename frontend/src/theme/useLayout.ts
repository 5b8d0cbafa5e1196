import { useWindowDimensions } from 'react-native';

import { size } from './metrics';

const LARGE_TEXT_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= size.tabletBreakpoint,
    /** Side-by-side text should stack at this font scale. */
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
  };
}

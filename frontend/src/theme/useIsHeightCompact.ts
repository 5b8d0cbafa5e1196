import { useWindowDimensions } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MIN_REGULAR_HEIGHT = 640;

/**
 * True where decoration should yield to the form: on a window that is short for its text size,
 * or with the keyboard open.
 */
export function useIsHeightCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    isKeyboardVisible || height < MIN_REGULAR_HEIGHT * Math.max(fontScale, 1)
  );
}

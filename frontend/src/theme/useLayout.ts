import { useWindowDimensions } from 'react-native';

import { size } from './metrics';
import { MAX_FONT_SCALE } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: width >= size.tabletBreakpoint && height >= size.minTabletHeight,
    /** Side-by-side text should stack at this font scale. */
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
    /** The scale of the app's text. The system's own reaches 3.6 on iOS. */
    textScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}

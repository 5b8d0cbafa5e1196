import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useLayout } from '../../theme';

/** The padding that keeps content below a header clear of the screen's edges. */
export function useScreenPadding() {
  const insets = useSafeAreaInsets();
  const edge = useLayout().isTablet ? spacing.xl : spacing.lg;
  return {
    paddingLeft: insets.left + edge,
    paddingRight: insets.right + edge,
    paddingBottom: insets.bottom + spacing.lg,
  };
}

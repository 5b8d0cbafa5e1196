import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';

const MIN_BUTTON_WIDTH = 128;

/** Buttons of equal width, stacked when their labels would not fit side by side. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { textScale } = useLayout();
  const cellStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * textScale,
  };
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

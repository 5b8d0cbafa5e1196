import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';

type Props = {
  left: ReactNode;
  right: ReactNode;
  /** The width of `right` relative to `left`, above the minimum of each. */
  rightRatio?: number;
};

const MIN_COLUMN_WIDTH = 300;

/** Side by side on a tablet; `left` above `right` on a phone. */
export function TwoColumns({ left, right, rightRatio = 1 }: Props) {
  const { isTablet } = useLayout();
  return (
    <View style={isTablet ? styles.row : styles.stack}>
      <View style={[styles.stack, isTablet && styles.column]}>{left}</View>
      <View
        style={[
          styles.stack,
          isTablet && [styles.column, { flex: rightRatio }],
        ]}
      >
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  stack: { gap: spacing.md },
  column: { flex: 1, minWidth: MIN_COLUMN_WIDTH },
});

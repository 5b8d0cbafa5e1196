import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';

/** Two cards to a row, or one at a large font scale. A card with `flexGrow` fills its cell. */
export function CardGrid({ children }: { children: ReactNode }) {
  const width = useLayout().isLargeText ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});

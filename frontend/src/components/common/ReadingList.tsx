import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme';
import type { Reading } from '../../utils/readings';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

/** A card of labeled values. */
export function ReadingList({ readings }: { readings: Reading[] }) {
  return (
    <RowGroup>
      {readings.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.row}
        >
          <Text color="muted">{label}</Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

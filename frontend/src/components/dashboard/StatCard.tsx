import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../theme';
import { Card, Text } from '../common';

/** A longer value does not fit half of a 320-point screen at the large size. */
const MAX_LARGE_VALUE_LENGTH = 7;

type Props = {
  label: string;
  value: string;
  unit?: string;
  detail: string;
  icon?: ReactNode;
  onPress: () => void;
};

export function StatCard({ label, value, unit, detail, icon, onPress }: Props) {
  const spokenValue = unit ? `${value} ${unit}` : value;
  return (
    <Card
      aria-label={`${label}: ${spokenValue}. ${detail}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <Text variant="caption" color="muted" style={styles.label}>
          {label}
        </Text>
        {icon}
      </View>
      <View style={styles.value}>
        <Text
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'headline' : 'value'}
          style={styles.valueText}
        >
          {value}
        </Text>
        {!!unit && <Text color="muted">{unit}</Text>}
      </View>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: spacing.md + 2 },
  heading: { minHeight: 22, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  valueText: { lineHeight: typography.value.lineHeight },
});

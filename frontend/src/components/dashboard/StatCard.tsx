import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Text } from '../common';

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
      <Text variant="value">
        {value}
        {!!unit && <Text color="muted">{` ${unit}`}</Text>}
      </Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md + 2 },
  heading: { minHeight: 22, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});

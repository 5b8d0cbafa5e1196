import { StyleSheet, View } from 'react-native';

import type { Device } from '../../api/types';
import { useUnits } from '../../hooks/useUser';
import { radius, spacing, useTheme } from '../../theme';
import { getTreatmentReadings } from '../../utils/deviceReadings';
import { Text } from '../common';

/** The salt and the capacity left, where `device` reports them. */
export function TreatmentLevels({ device }: { device: Device }) {
  const { colors } = useTheme();
  const readings = getTreatmentReadings(device, useUnits());
  if (readings.length === 0) return null;
  return (
    <View style={styles.row}>
      {readings.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: colors.background }]}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, padding: spacing.md, borderRadius: radius.control },
});

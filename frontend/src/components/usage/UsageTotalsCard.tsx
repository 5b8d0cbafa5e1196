import { StyleSheet, View } from 'react-native';

import { useDailyUsage } from '../../hooks/useUsage';
import { useUnits } from '../../hooks/useUser';
import { spacing } from '../../theme';
import { formatVolume, formatVolumeValue } from '../../utils/units';
import { isRecorded } from '../../utils/usage';
import { Card, Skeleton, Text } from '../common';

const PERIODS = [
  { period: 'day', label: 'Today' },
  { period: 'week', label: 'This week' },
  { period: 'month', label: 'This month' },
] as const;

/** Renders nothing without recorded usage; `UsageChartCards` explains why. */
export function UsageTotalsCard() {
  const { data: usage, isFetched } = useDailyUsage();
  const units = useUnits();
  if (!usage && !isFetched) return <Skeleton heights={[80]} />;
  if (!usage?.buckets.some(isRecorded)) return null;
  return (
    <Card style={styles.card}>
      {PERIODS.map(({ period, label }) => (
        <View
          key={period}
          accessible
          role="group"
          aria-label={`${label}: ${formatVolume(usage.totals[period], units)}`}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="headline">
            {formatVolumeValue(usage.totals[period], units)}{' '}
            <Text variant="caption" color="muted">
              {units}
            </Text>
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});

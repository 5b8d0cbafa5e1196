import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { StyleSheet, View } from 'react-native';

import { useHomeTime } from '../../hooks/useHomeTime';
import { useDailyUsage } from '../../hooks/useUsage';
import { useUnits } from '../../hooks/useUser';
import { spacing } from '../../theme';
import { formatDay, toHomeDate } from '../../utils/time';
import { formatVolume, formatVolumeValue } from '../../utils/units';
import { isRecorded } from '../../utils/usage';
import { DAY_PATTERN } from '../../utils/usageText';
import { Card, Skeleton, Text } from '../common';

/** Renders nothing without recorded usage; `UsageChartCards` explains why. */
export function UsageTotalsCard() {
  const { data: usage, isFetched } = useDailyUsage();
  const units = useUnits();
  const { today } = useHomeTime();
  if (!usage && !isFetched) return <Skeleton heights={[80]} />;
  if (!usage?.buckets.some(isRecorded)) return null;

  // The totals belong to the last day of the response, which is past if they are from the cache.
  const lastDate = toHomeDate(usage.buckets.at(-1)?.bucketStart ?? 0);
  const isPast = lastDate < startOfDay(today);
  const lastDateText = format(lastDate, DAY_PATTERN);
  const periods = [
    { period: 'day', label: isPast ? formatDay(lastDate, today) : 'Today' },
    { period: 'week', label: isPast ? `Week to ${lastDateText}` : 'This week' },
    {
      period: 'month',
      label: isPast ? `Month to ${lastDateText}` : 'This month',
    },
  ] as const;
  return (
    <Card style={styles.card}>
      {periods.map(({ period, label }) => (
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

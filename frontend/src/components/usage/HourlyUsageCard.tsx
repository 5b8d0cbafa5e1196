import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UsageBucket } from '../../api/types';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useHourlyUsage } from '../../hooks/useUsage';
import { useUnits } from '../../hooks/useUser';
import { spacing } from '../../theme';
import { formatDay, toHomeDate } from '../../utils/time';
import {
  formatBucketStart,
  getBucketDate,
  getBucketVolumes,
} from '../../utils/usage';
import {
  describeBucket,
  describeDay,
  describeHour,
  HOUR_PATTERN,
} from '../../utils/usageText';
import { BarChart } from '../charts/BarChart';
import { ChartFallback } from '../charts/ChartFallback';
import { Card, IconButton, RowContent } from '../common';

type Props = {
  day: UsageBucket;
  height: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (dayCount: 1 | -1) => void;
};

const INNER_LABELS = ['6 AM', '12 PM', '6 PM'];

/** A day has 23 to 25 hours, so each label takes the position of its own bucket. */
function getHourLabels(hours: UsageBucket[]) {
  const innerLabels = hours
    .map((hour, index) => ({
      text: formatBucketStart(hour, HOUR_PATTERN),
      position: (index + 0.5) / hours.length,
    }))
    .filter(({ text }) => INNER_LABELS.includes(text));
  return [
    { text: '12 AM', position: 0 },
    ...innerLabels,
    { text: '12 AM', position: 1 },
  ];
}

export function HourlyUsageCard({
  day,
  height,
  hasPrevious,
  hasNext,
  onStep,
}: Props) {
  const units = useUnits();
  const { today } = useHomeTime();
  const query = useHourlyUsage(getBucketDate(day));
  const [selectedStart, setSelectedStart] = useState<string>();

  const hours = query.data?.buckets ?? [];
  const selectedHour = hours.find((hour) => hour.bucketStart === selectedStart);
  const date = toHomeDate(day.bucketStart);
  // Just after midnight, the response can be a day ahead of `today`.
  const title = formatDay(date, date > today ? date : today);
  const dayText = describeDay(day, hours, units);

  function toggleHour(index: number) {
    const hourStart = hours[index]?.bucketStart;
    setSelectedStart(hourStart === selectedStart ? undefined : hourStart);
  }

  return (
    <Card>
      <RowContent
        title={title}
        subtitle={selectedHour ? describeHour(selectedHour, units) : dayText}
        trailing={
          <View style={styles.stepButtons}>
            <IconButton
              icon="chevron-left"
              label="Previous day"
              disabled={!hasPrevious}
              onPress={() => onStep(-1)}
            />
            <IconButton
              icon="chevron-right"
              label="Next day"
              disabled={!hasNext}
              onPress={() => onStep(1)}
            />
          </View>
        }
      />
      {query.data ? (
        <BarChart
          values={getBucketVolumes(hours, units)}
          labels={getHourLabels(hours)}
          height={height}
          summary={`Hourly usage, ${title}. ${dayText}.`}
          describeBar={(index) =>
            describeBucket(hours[index], HOUR_PATTERN, units)
          }
          selectedIndex={selectedHour && hours.indexOf(selectedHour)}
          onSelect={toggleHour}
        />
      ) : (
        <ChartFallback query={query} height={height} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepButtons: {
    flexDirection: 'row',
    marginVertical: -spacing.xs,
    marginRight: -spacing.md,
  },
});

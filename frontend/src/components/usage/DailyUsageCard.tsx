import type { UsageBucket } from '../../api/types';
import { useUnits } from '../../hooks/useUser';
import { formatBucketStart, getBucketVolumes } from '../../utils/usage';
import {
  DAY_PATTERN,
  describeBucket,
  describeDailyAverage,
  summarizeDays,
} from '../../utils/usageText';
import { BarChart } from '../charts/BarChart';
import { Card, RowContent } from '../common';

type Props = {
  days: UsageBucket[];
  height: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

const LABEL_INTERVAL_DAYS = 30;

function getDayLabels(days: UsageBucket[]) {
  return days.flatMap((day, index) =>
    index % LABEL_INTERVAL_DAYS === 0 || index === days.length - 1
      ? {
          text: formatBucketStart(day, DAY_PATTERN),
          position: (index + 0.5) / days.length,
        }
      : [],
  );
}

export function DailyUsageCard({
  days,
  height,
  selectedIndex,
  onSelect,
}: Props) {
  const units = useUnits();
  return (
    <Card>
      <RowContent
        title="Last 90 days"
        subtitle={describeDailyAverage(days, units)}
      />
      <BarChart
        values={getBucketVolumes(days, units)}
        labels={getDayLabels(days)}
        height={height}
        summary={summarizeDays(days, units)}
        describeBar={(index) => describeBucket(days[index], DAY_PATTERN, units)}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
      />
    </Card>
  );
}

import type { UsageBucket } from '../../api/types';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useUnits } from '../../hooks/useUser';
import { useLayout } from '../../theme';
import { formatDay, toHomeDate } from '../../utils/time';
import { formatFlow, formatVolume } from '../../utils/units';
import { findHighestBucket } from '../../utils/usage';
import { ListRow, RowGroup, Text } from '../common';

const HIGHLIGHTS = [
  {
    field: 'gallons',
    title: 'Highest day',
    icon: 'trending-up',
    formatValue: formatVolume,
  },
  {
    field: 'peakGpm',
    title: 'Fastest flow',
    icon: 'speedometer',
    formatValue: formatFlow,
  },
] as const;

export function UsageHighlightsCard({ days }: { days: UsageBucket[] }) {
  const units = useUnits();
  const { isLargeText } = useLayout();
  const { today } = useHomeTime();
  const rows = HIGHLIGHTS.flatMap(({ field, title, icon, formatValue }) => {
    const day = findHighestBucket(days, field);
    if (!day) return [];
    const value = formatValue(day[field] ?? 0, units);
    return (
      <ListRow
        key={field}
        icon={icon}
        title={title}
        subtitle={formatDay(toHomeDate(day.bucketStart), today)}
        value={isLargeText ? value : undefined}
        trailing={!isLargeText && <Text variant="label">{value}</Text>}
      />
    );
  });
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}

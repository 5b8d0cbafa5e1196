import type { UsageBucket } from '../../api/types';
import { useDailyUsage } from '../../hooks/useUsage';
import { getBucketDate, isRecorded } from '../../utils/usage';
import { Card, EmptyState, Skeleton } from '../common';
import { QueryView } from '../connection/QueryView';
import { DailyUsageCard } from './DailyUsageCard';
import { HourlyUsageCard } from './HourlyUsageCard';

export type DateSelection = {
  /** The selected `yyyy-MM-dd`. Today is selected when it is undefined or out of range. */
  date: string | undefined;
  onDateChange: (date: string) => void;
};

type Props = DateSelection & { chartHeight?: number };

const HOURLY_HEIGHT_RATIO = 0.8;

/** The daily chart and the hourly chart of the day that is selected in it. */
export function UsageChartCards(props: Props) {
  return (
    <QueryView
      query={useDailyUsage()}
      skeleton={<Skeleton heights={[220, 196]} />}
      hideOfflineBanner
    >
      {({ buckets }) => <LoadedChartCards {...props} days={buckets} />}
    </QueryView>
  );
}

function LoadedChartCards({
  days,
  date,
  onDateChange,
  chartHeight = 112,
}: Props & { days: UsageBucket[] }) {
  const dateIndex = days.findIndex((day) => getBucketDate(day) === date);
  const selectedIndex = dateIndex === -1 ? days.length - 1 : dateIndex;
  const selectedDay = days[selectedIndex];

  function selectDay(index: number) {
    const day = days[index];
    if (day) onDateChange(getBucketDate(day));
  }

  if (!selectedDay || !days.some(isRecorded)) {
    return (
      <Card>
        <EmptyState
          icon="chart-bar"
          title="No usage recorded yet."
          message="Run a tap. Usage shows up a minute after water flows through your valve."
        />
      </Card>
    );
  }
  return (
    <>
      <DailyUsageCard
        days={days}
        height={chartHeight}
        selectedIndex={selectedIndex}
        onSelect={selectDay}
      />
      <HourlyUsageCard
        day={selectedDay}
        height={Math.round(chartHeight * HOURLY_HEIGHT_RATIO)}
        hasPrevious={selectedIndex > 0}
        hasNext={selectedIndex < days.length - 1}
        onStep={(step) => selectDay(selectedIndex + step)}
      />
    </>
  );
}

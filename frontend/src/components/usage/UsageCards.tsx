import { useWindowDimensions } from 'react-native';

import type { UsageBucket } from '../../api/types';
import { useLayout } from '../../theme';
import { isRecorded } from '../../utils/usage';
import { TwoColumns } from '../common';
import { LastShutoffCard } from './LastShutoffCard';
import { UsageChartCards, type DateSelection } from './UsageChartCards';
import { UsageExportCard } from './UsageExportCard';
import { UsageHighlightsCard } from './UsageHighlightsCard';
import { UsageTotalsCard } from './UsageTotalsCard';

/** Below this window width, a column beside the charts leaves the 90 bars too thin. */
const SIDE_COLUMN_BREAKPOINT = 1024;
const TABLET_CHART_HEIGHT = 260;

export function UsageCards({
  days,
  ...selection
}: DateSelection & { days: UsageBucket[] }) {
  const { isTablet } = useLayout();
  const { width } = useWindowDimensions();
  const charts = (
    <UsageChartCards
      {...selection}
      chartHeight={isTablet ? TABLET_CHART_HEIGHT : undefined}
    />
  );
  if (!days.some(isRecorded)) {
    return (
      <>
        {charts}
        <LastShutoffCard />
      </>
    );
  }

  const extras = (
    <>
      <UsageHighlightsCard days={days} />
      <UsageExportCard />
    </>
  );
  if (width < SIDE_COLUMN_BREAKPOINT) {
    return (
      <>
        <UsageTotalsCard />
        {charts}
        <TwoColumns left={<LastShutoffCard />} right={extras} />
      </>
    );
  }
  return (
    <TwoColumns
      rightRatio={0.55}
      left={charts}
      right={
        <>
          <UsageTotalsCard />
          <LastShutoffCard />
          {extras}
        </>
      }
    />
  );
}

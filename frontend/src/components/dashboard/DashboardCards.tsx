import { useLayout } from '../../theme';
import { TwoColumns } from '../common';
import { PausedLimitsCard } from '../settings/valve/PausedLimitsCard';
import { UsageTotalsCard } from '../usage/UsageTotalsCard';
import { CardGrid } from './CardGrid';
import { DashboardUsageCharts } from './DashboardUsageCharts';
import { DeviceGrid } from './DeviceGrid';
import { ProtectModeCard } from './ProtectModeCard';
import { RemoteAccessOffCard } from './RemoteAccessOffCard';
import { SystemHealthCard } from './SystemHealthCard';
import { TodayUsageCard } from './TodayUsageCard';
import { ValveCard } from './ValveCard';

export const RIGHT_COLUMN_RATIO = 1.5;

export function DashboardCards() {
  const { isTablet } = useLayout();
  return (
    <TwoColumns
      rightRatio={RIGHT_COLUMN_RATIO}
      left={
        <>
          <ValveCard />
          <PausedLimitsCard />
          <CardGrid>
            <TodayUsageCard />
            <ProtectModeCard />
          </CardGrid>
          <SystemHealthCard />
          <RemoteAccessOffCard />
          {isTablet && <UsageTotalsCard />}
        </>
      }
      right={
        <>
          {isTablet && <DashboardUsageCharts />}
          <DeviceGrid />
        </>
      }
    />
  );
}

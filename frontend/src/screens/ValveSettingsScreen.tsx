import { RowGroup, Screen, SectionTitle } from '../components/common';
import { HubSettingsView } from '../components/settings/HubSettingsView';
import { AwayModeRow } from '../components/settings/valve/AwayModeRow';
import { IrrigationRow } from '../components/settings/valve/IrrigationRow';
import { LimitsCard } from '../components/settings/valve/LimitsCard';
import { NoValveBanner } from '../components/settings/valve/NoValveBanner';
import { PausedLimitsCard } from '../components/settings/valve/PausedLimitsCard';
import { PauseLimitsCard } from '../components/settings/valve/PauseLimitsCard';
import { ProtectModeRow } from '../components/settings/valve/ProtectModeRow';
import { useHubPolling } from '../hooks/useHubPolling';
import { useReportedState } from '../hooks/useReportedState';
import { useUnits } from '../hooks/useUser';

export function ValveSettingsScreen() {
  const refreshHub = useHubPolling();
  const units = useUnits();
  const protectMode = useReportedState(({ valve }) => valve?.protectMode);
  return (
    <Screen onRefresh={refreshHub}>
      <HubSettingsView
        skeletonHeights={[148, 268, 140]}
        fallback={
          protectMode !== undefined && (
            <RowGroup>
              <ProtectModeRow isEnabled={protectMode} />
            </RowGroup>
          )
        }
      >
        {(settings) => (
          <>
            <NoValveBanner />
            <RowGroup>
              <ProtectModeRow isEnabled={settings.protectMode} />
              <AwayModeRow settings={settings} />
            </RowGroup>
            <SectionTitle>Limits</SectionTitle>
            {/* The key keeps a rate typed in one unit from being saved in the other. */}
            <LimitsCard key={units} settings={settings} units={units} />
            <SectionTitle>Filling a pool or watering?</SectionTitle>
            <PausedLimitsCard
              fallback={<PauseLimitsCard protectMode={settings.protectMode} />}
            />
            <RowGroup>
              <IrrigationRow schedule={settings.irrigationSchedule} />
            </RowGroup>
          </>
        )}
      </HubSettingsView>
    </Screen>
  );
}

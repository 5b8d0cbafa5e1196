import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Screen, SectionTitle } from '../components/common';
import { HubSettingsView } from '../components/settings/HubSettingsView';
import { AwayModeRow } from '../components/settings/valve/AwayModeRow';
import { LimitsCard } from '../components/settings/valve/LimitsCard';
import { NoValveBanner } from '../components/settings/valve/NoValveBanner';
import { PauseLimitsCard } from '../components/settings/valve/PauseLimitsCard';
import { ProtectModeRow } from '../components/settings/valve/ProtectModeRow';
import { useHubPolling } from '../hooks/useHubPolling';
import { useUnits } from '../hooks/useUser';
import { describeSchedule } from '../utils/irrigation';

export function ValveSettingsScreen() {
  const navigation = useNavigation();
  const refreshHub = useHubPolling();
  const units = useUnits();
  return (
    <Screen onRefresh={refreshHub}>
      <HubSettingsView skeletonHeights={[148, 268, 140]}>
        {(settings) => (
          <>
            <NoValveBanner />
            <RowGroup>
              <ProtectModeRow isEnabled={settings.protectMode} />
              <AwayModeRow settings={settings} />
            </RowGroup>
            <SectionTitle>Limits</SectionTitle>
            {/* The key keeps a rate typed in one unit from being saved in the other. */}
            <LimitsCard key={units} limits={settings} units={units} />
            <SectionTitle>Filling a pool or watering?</SectionTitle>
            <PauseLimitsCard protectMode={settings.protectMode} />
            <RowGroup>
              <ListRow
                icon="sprinkler-variant"
                title="Irrigation schedule"
                subtitle={describeSchedule(settings.irrigationSchedule)}
                onPress={() => navigation.navigate('IrrigationSchedule')}
              />
            </RowGroup>
          </>
        )}
      </HubSettingsView>
    </Screen>
  );
}

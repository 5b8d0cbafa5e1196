import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup, Screen, SectionTitle } from '../components/common';
import { HubSettingsView } from '../components/settings/HubSettingsView';
import { ServerOfflineBanner } from '../components/settings/ServerOfflineBanner';
import { TreatmentSettings } from '../components/settings/system/TreatmentSettings';
import { UnitsCard } from '../components/settings/system/UnitsCard';
import {
  useIsHubReachable,
  useIsServerReachable,
} from '../hooks/useConnection';
import { useHubPolling } from '../hooks/useHubPolling';
import { useCurrentHub } from '../hooks/useHubs';
import { formatTimeZone } from '../utils/timeZones';

export function SystemSettingsScreen() {
  const navigation = useNavigation();
  const refreshHub = useHubPolling();
  const { timezone } = useCurrentHub();
  const isServerReachable = useIsServerReachable();
  const isHubReachable = useIsHubReachable();
  return (
    <Screen onRefresh={refreshHub}>
      {/* HubSettingsView has the banner for an unreachable hub. */}
      {isHubReachable && <ServerOfflineBanner />}
      <HubSettingsView skeletonHeights={[130]}>
        {(settings) => <TreatmentSettings settings={settings} />}
      </HubSettingsView>
      <SectionTitle>Units and time</SectionTitle>
      <UnitsCard />
      <RowGroup>
        <ListRow
          icon="earth"
          title="Time zone"
          subtitle={formatTimeZone(timezone)}
          disabled={!isServerReachable}
          onPress={() => navigation.navigate('TimeZone')}
        />
      </RowGroup>
    </Screen>
  );
}

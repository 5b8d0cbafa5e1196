import { useNavigation } from '@react-navigation/native';

import {
  DetailHeader,
  ListRow,
  ReadingList,
  RowGroup,
  Screen,
  SectionTitle,
} from '../components/common';
import { HomeNameRow } from '../components/settings/home/HomeNameRow';
import { RemoveHomeRow } from '../components/settings/home/RemoveHomeRow';
import { ServerOfflineBanner } from '../components/settings/ServerOfflineBanner';
import { useIsServerReachable } from '../hooks/useConnection';
import { useHubPolling } from '../hooks/useHubPolling';
import { useCurrentHub } from '../hooks/useHubs';

export function HomeSettingsScreen() {
  const navigation = useNavigation();
  const refreshHub = useHubPolling();
  const { name, role, serial, firmware } = useCurrentHub();
  const isServerReachable = useIsServerReachable();
  return (
    <Screen onRefresh={refreshHub}>
      <ServerOfflineBanner />
      <DetailHeader
        icon="home"
        tone="primary"
        title={name}
        subtitle={role === 'owner' ? "You're the owner" : "You're a member"}
      />
      <RowGroup>
        <HomeNameRow />
      </RowGroup>
      <SectionTitle>Hub</SectionTitle>
      <ReadingList
        readings={[
          { label: 'Serial number', value: serial },
          { label: 'Firmware', value: firmware || 'Not reported yet' },
        ]}
      />
      <SectionTitle>Manage homes</SectionTitle>
      <RowGroup>
        <ListRow
          icon="home-plus"
          title="Add another home"
          subtitle="Set up a new hub"
          disabled={!isServerReachable}
          onPress={() => navigation.navigate('HubSetup')}
        />
        <RemoveHomeRow />
      </RowGroup>
    </Screen>
  );
}

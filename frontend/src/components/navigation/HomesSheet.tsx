import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentHub, useHubs } from '../../hooks/useHubs';
import { selectHub } from '../../stores/home';
import { spacing } from '../../theme';
import { Divider, ListRow, RadioRow, Sheet } from '../common';

type Props = { visible: boolean; onDismiss: () => void };

const ROLE_LABELS = { owner: 'Owner', member: 'Member' };

export function HomesSheet({ visible, onDismiss }: Props) {
  const navigation = useNavigation();
  const currentHub = useCurrentHub();
  const { hubs = [] } = useHubs();

  function switchHome(hubId: string) {
    onDismiss();
    selectHub(hubId);
  }

  function openScreen(name: 'HubSetup' | 'JoinHome') {
    onDismiss();
    navigation.navigate(name);
  }

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title="Your homes">
      <View style={styles.rows}>
        <View role="radiogroup" aria-label="Home">
          {hubs.map((hub) => (
            <RadioRow
              key={hub.id}
              icon="home"
              title={hub.name}
              subtitle={ROLE_LABELS[hub.role]}
              checked={hub.id === currentHub.id}
              onPress={() => switchHome(hub.id)}
            />
          ))}
        </View>
        <Divider />
        <ListRow
          icon="home-plus-outline"
          tone="neutral"
          title="Add another home"
          subtitle="Set up a new hub"
          onPress={() => openScreen('HubSetup')}
        />
        <ListRow
          icon="account-multiple-plus-outline"
          tone="neutral"
          title="Join a home"
          subtitle="Enter an invitation code"
          onPress={() => openScreen('JoinHome')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});

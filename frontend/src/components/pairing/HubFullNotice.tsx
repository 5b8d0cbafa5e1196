import { StackActions, useNavigation } from '@react-navigation/native';

import { LIMITS } from '../../utils/limits';
import { EmptyState, Screen } from '../common';

export function HubFullNotice() {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="access-point-off"
        tone="warning"
        title="Your hub is full"
        message={`A hub holds up to ${LIMITS.maxDeviceCount} devices. Remove one to make room.`}
        action={{
          label: 'See devices',
          onPress: () => navigation.dispatch(StackActions.popTo('Devices')),
        }}
      />
    </Screen>
  );
}

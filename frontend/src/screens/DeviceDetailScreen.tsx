import { useNavigation, useRoute } from '@react-navigation/native';

import { EmptyState, Screen, Skeleton } from '../components/common';
import { HubStateView } from '../components/connection/HubStateView';
import { DeviceDetail } from '../components/devices/DeviceDetail';
import { useHubPolling } from '../hooks/useHubPolling';
import { useReportedState } from '../hooks/useReportedState';
import type { RouteOf } from '../navigation/types';

export function DeviceDetailScreen() {
  const navigation = useNavigation();
  const { deviceId } = useRoute<RouteOf<'DeviceDetail'>>().params;
  const refreshHub = useHubPolling();
  const device = useReportedState(({ devices }) =>
    devices.find(({ id }) => id === deviceId),
  );

  // The removal may be acknowledged after the user has left this screen.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen onRefresh={refreshHub}>
      <HubStateView skeleton={<Skeleton heights={[200, 150, 64]} />}>
        {device ? (
          <DeviceDetail device={device} onRemoved={closeScreen} />
        ) : (
          <EmptyState
            icon="access-point-remove"
            tone="neutral"
            title="This device was removed"
            message="Its past events are still listed under Events."
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        )}
      </HubStateView>
    </Screen>
  );
}

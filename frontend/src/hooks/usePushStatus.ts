import { getServices, type PushPermission } from '../services';
import { usePushStore } from '../stores/push';
import { useForegroundEffect } from './useForegroundEffect';

type PushStatus = PushPermission | 'unavailable';

async function refreshPushPermission(): Promise<void> {
  const permission = await getServices().push.getPermission();
  usePushStore.setState({ permission });
}

export async function requestPushPermission(): Promise<void> {
  const permission = await getServices().push.requestPermission();
  usePushStore.setState({ permission });
}

/** Whether pushes can reach this phone; undefined until the system has answered. */
export function usePushStatus(): PushStatus | undefined {
  useForegroundEffect(refreshPushPermission);
  return usePushStore(({ permission, isTokenUnavailable }) =>
    permission === 'granted' && isTokenUnavailable ? 'unavailable' : permission,
  );
}

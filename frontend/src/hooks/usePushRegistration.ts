import { useEffect } from 'react';

import { refreshHubQueries } from '../api/queryClient';
import { registerPushToken } from '../api/user';
import { getServices } from '../services';
import { usePushStore } from '../stores/push';
import { useIsServerReachable } from './useConnection';
import { useForegroundEffect } from './useForegroundEffect';

/** Registers without permission too, so that granting it in the system settings is enough. */
async function registerDevice(): Promise<void> {
  const { push } = getServices();
  const token = await push.register().catch(() => undefined);
  usePushStore.setState({ isTokenUnavailable: !token });
  if (!token) return;
  // A failed request is repeated when the server is reachable again or on the next foreground.
  await registerPushToken({ token, platform: push.platform }).catch(
    () => undefined,
  );
}

/** Keeps the server's push token current, and refreshes a home when a push for it arrives. */
export function usePushRegistration(isSignedIn: boolean): void {
  const isServerReachable = useIsServerReachable();
  useForegroundEffect(
    isSignedIn && isServerReachable ? registerDevice : undefined,
  );

  useEffect(
    () =>
      getServices().push.onMessage(
        ({ data }) => void refreshHubQueries(data.hubId),
      ),
    [],
  );
}

import { useHubRoute, useIsServerReachable } from './useConnection';
import { useCurrentHub } from './useHubs';
import { useReportedState } from './useReportedState';

/** `no_internet`: the hub responds on the local network. `offline`: it responds nowhere. */
export type HubInternetStatus =
  'connected' | 'no_internet' | 'offline' | 'unknown';

export function useHubInternetStatus(): HubInternetStatus {
  const { online } = useCurrentHub();
  const route = useHubRoute();
  const isServerReachable = useIsServerReachable();
  const internetOk = useReportedState((state) => state.internetOk);
  if (route === 'local') return internetOk ? 'connected' : 'no_internet';
  if (!isServerReachable) return 'unknown';
  return online ? 'connected' : 'offline';
}

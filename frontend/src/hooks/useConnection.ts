import {
  chooseRoute,
  getOfflineReason,
  isLiveRoute,
  type HubRoute,
  type OfflineReason,
} from '../connection/route';
import { useConnectionStore } from '../stores/connection';
import { useCurrentHub } from './useHubs';

export function useHubRoute(): HubRoute {
  const hub = useCurrentHub();
  return useConnectionStore((state) => chooseRoute(state, hub));
}

/** True when the reported state is live and a command has a route. */
export function useIsHubReachable(): boolean {
  const hub = useCurrentHub();
  return useConnectionStore((state) => isLiveRoute(chooseRoute(state, hub)));
}

export function useOfflineReason(): OfflineReason | null {
  const hub = useCurrentHub();
  return useConnectionStore((state) => getOfflineReason(state, hub));
}

/** False when controls that call the server must be disabled. */
export function useIsServerReachable(): boolean {
  return useConnectionStore(
    (state) =>
      state.networkKind !== 'none' && state.serverStatus !== 'unreachable',
  );
}

import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';

import { createPollInterval } from '../api/pollInterval';
import type { Hub } from '../api/types';
import { hubsQuery } from '../connection/homes';
import { useConnectionStore } from '../stores/connection';
import { useHomeStore } from '../stores/home';
import { useIsSignedIn } from '../stores/session';
import { useLastError } from './useLastError';

const SERVER_PROBE_INTERVAL_MS = 5_000;

type HubList = {
  /** Undefined until the list has been loaded once. */
  hubs: Hub[] | undefined;
  error: Error | null;
  isRetrying: boolean;
  refetch: () => Promise<unknown>;
};

const HubListContext = createContext<HubList | null>(null);
const CurrentHubContext = createContext<Hub | undefined>(undefined);

/**
 * Provides the list and the current hub from one render, so that no screen outlives the last hub.
 * While the server is unreachable, the list's query also probes for its return.
 */
export function HubsProvider({ children }: { children: ReactNode }) {
  const isSignedIn = useIsSignedIn();
  const selectedHubId = useHomeStore((state) => state.selectedHubId);
  const shouldProbeServer = useConnectionStore(
    (state) =>
      state.serverStatus === 'unreachable' && state.networkKind !== 'none',
  );
  const query = useQuery({
    ...hubsQuery,
    enabled: isSignedIn,
    refetchInterval:
      shouldProbeServer && createPollInterval(SERVER_PROBE_INTERVAL_MS),
  });
  const { data: hubs, refetch } = query;
  const error = useLastError(query);
  const isRetrying = error !== null && query.isFetching;
  const list = useMemo(
    () => ({ hubs, error, isRetrying, refetch }),
    [hubs, error, isRetrying, refetch],
  );
  const currentHub = hubs?.find(({ id }) => id === selectedHubId) ?? hubs?.[0];
  return (
    <HubListContext value={list}>
      <CurrentHubContext value={currentHub}>{children}</CurrentHubContext>
    </HubListContext>
  );
}

export function useHubs(): HubList {
  const list = use(HubListContext);
  if (!list) throw new Error('useHubs was called outside HubsProvider');
  return list;
}

export function useOptionalCurrentHub(): Hub | undefined {
  return use(CurrentHubContext);
}

/** `lastSeenAt` is not kept current while the hub is online; see `useLastSeenAt`. */
export function useCurrentHub(): Hub {
  const hub = useOptionalCurrentHub();
  if (!hub) throw new Error('useCurrentHub was called with no hub listed');
  return hub;
}

export function useIsOwner(): boolean {
  return useCurrentHub().role === 'owner';
}

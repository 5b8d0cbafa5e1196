import { createPollInterval } from '../api/pollInterval';
import { getHubQueryKey } from '../api/queryClient';
import { getLatestSnapshot, getSnapshot } from '../api/snapshots';
import { useCurrentHub } from './useHubs';
import { useScreenQuery } from './useScreenQuery';

const LATEST_POLL_INTERVAL_MS = 60_000;
const UPLOAD_POLL_INTERVAL_MS = 5_000;

export function useLatestSnapshot() {
  const hub = useCurrentHub();
  return useScreenQuery({
    queryKey: getHubQueryKey(hub.id, 'snapshots', 'latest'),
    queryFn: () => getLatestSnapshot(hub.id),
    refetchInterval: LATEST_POLL_INTERVAL_MS,
  });
}

/** The hub uploads a snapshot after its event, so a missing one is polled. It never changes. */
export function useSnapshot(snapshotId: string) {
  const hub = useCurrentHub();
  return useScreenQuery({
    queryKey: getHubQueryKey(hub.id, 'snapshots', snapshotId, hub.timezone),
    queryFn: () => getSnapshot(hub.id, snapshotId),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: (query) =>
      !query.state.data && createPollInterval(UPLOAD_POLL_INTERVAL_MS)(query),
  });
}

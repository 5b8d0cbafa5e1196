import { getLocalAccess } from '../api/hubs';
import { getLocalState } from '../api/localHub';
import { refreshHubQueries } from '../api/queryClient';
import { setRediscovery, useConnectionStore } from '../stores/connection';
import { getLocalCredentials, saveLocalAccess } from '../stores/localAccess';
import { discoverHubs } from './discovery';

const MIN_INTERVAL_MS = 30_000;
const MAX_INTERVAL_MS = 10 * 60_000;

/** Saves `address` only if the host there proves, by its signature, that it is the hub. */
async function adoptAddress(hubId: string, address: string): Promise<boolean> {
  const access = getLocalCredentials(hubId);
  if (!access) return false;
  try {
    await getLocalState({ ...access, hubId, address });
  } catch {
    return false;
  }
  if (getLocalCredentials(hubId)) {
    saveLocalAccess(hubId, { ...access, localAddress: address });
    void refreshHubQueries(hubId, 'localState');
  }
  return true;
}

async function tryReportedAddress(hubId: string): Promise<boolean> {
  if (useConnectionStore.getState().serverStatus === 'unreachable') {
    return false;
  }
  const reported = await getLocalAccess(hubId).catch(() => null);
  const known = getLocalCredentials(hubId);
  if (!reported || !known) return false;
  saveLocalAccess(hubId, { ...reported, localAddress: known.localAddress });
  return (
    reported.localAddress !== null &&
    reported.localAddress !== known.localAddress &&
    adoptAddress(hubId, reported.localAddress)
  );
}

async function scanForHub(hubId: string): Promise<void> {
  const scan = new AbortController();
  const knownAddress = getLocalCredentials(hubId)?.localAddress;
  await discoverHubs({
    signal: scan.signal,
    onFound: (hub) => {
      if (hub.hubId !== hubId || hub.address === knownAddress) return;
      void adoptAddress(hubId, hub.address).then(
        (isAdopted) => isAdopted && scan.abort(),
      );
    },
  });
}

/**
 * Looks for a hub that no longer answers at its last known address: first at the address that it
 * reported to the server, then by a scan. The interval between attempts doubles until the hub
 * answers or the phone changes network, so that a phone away from home rarely scans.
 */
export async function rediscoverHub(hubId: string): Promise<void> {
  const previous = useConnectionStore.getState().rediscoveries[hubId];
  if (previous && Date.now() < previous.startedAt + previous.intervalMs) return;
  setRediscovery(hubId, {
    startedAt: Date.now(),
    intervalMs: previous
      ? Math.min(previous.intervalMs * 2, MAX_INTERVAL_MS)
      : MIN_INTERVAL_MS,
  });
  if (await tryReportedAddress(hubId)) return;
  // Listing the addresses fails while the phone changes network; the next attempt repeats it.
  await scanForHub(hubId).catch(() => undefined);
}

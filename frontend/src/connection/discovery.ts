import { hasErrorCode } from '../api/errors';
import { getHubInfo } from '../api/localHub';
import type { HubInfo } from '../api/types';
import { getServices } from '../services';

export const MAX_CONCURRENT_PROBES = 32;
const PROBE_TIMEOUT_MS = 1_500;
const IMMEDIATE_FAILURE_MS = 500;

export type DiscoveredHub = HubInfo & { address: string };

type DiscoveryResult = {
  hubs: DiscoveredHub[];
  outcome: 'completed' | 'not_on_wifi' | 'likely_permission_denied';
};

type DiscoveryOptions = {
  /** Stops the scan; the hubs found so far are returned. */
  signal?: AbortSignal;
  onFound?: (hub: DiscoveredHub) => void;
};

async function probeAddress(address: string) {
  const startedAt = Date.now();
  try {
    const info = await getHubInfo(address, PROBE_TIMEOUT_MS);
    return { hub: info && { ...info, address }, hasFailedImmediately: false };
  } catch (error) {
    const hasFailedImmediately =
      hasErrorCode(error, 'network') &&
      Date.now() - startedAt < IMMEDIATE_FAILURE_MS;
    return { hub: null, hasFailedImmediately };
  }
}

/**
 * Asks every host of the phone's network for `/info`. JavaScript cannot read the local network
 * permission, so a denial is inferred: unused addresses time out, while denied requests all fail
 * immediately.
 */
export async function discoverHubs({
  signal,
  onFound,
}: DiscoveryOptions = {}): Promise<DiscoveryResult> {
  const { network } = getServices();
  if ((await network.getKind()) !== 'wifi') {
    return { hubs: [], outcome: 'not_on_wifi' };
  }

  const addresses = await network.getCandidateHubAddresses();
  const addressQueue = [...addresses];
  const hubs: DiscoveredHub[] = [];
  let immediateFailureCount = 0;

  async function runWorker() {
    while (!signal?.aborted) {
      const address = addressQueue.shift();
      if (!address) return;
      const { hub, hasFailedImmediately } = await probeAddress(address);
      if (hasFailedImmediately) immediateFailureCount += 1;
      if (hub) {
        hubs.push(hub);
        onFound?.(hub);
      }
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_PROBES }, runWorker));

  const isLikelyDenied =
    addresses.length > 0 && immediateFailureCount === addresses.length;
  return {
    hubs,
    outcome: isLikelyDenied ? 'likely_permission_denied' : 'completed',
  };
}

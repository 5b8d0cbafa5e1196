import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';

import { getLocalAccess, listHubs } from '../api/hubs';
import {
  getHubQueryKey,
  HUBS_QUERY_KEY,
  queryClient,
  refreshHubQueries,
} from '../api/queryClient';
import type { Hub } from '../api/types';
import { clearChecks } from '../stores/connection';
import { selectHub } from '../stores/home';
import {
  getLocalCredentials,
  removeLocalAccess,
  saveLocalAccess,
  useLocalAccessStore,
} from '../stores/localAccess';
import { showToast } from '../utils/toast';

export const hubsQuery = queryOptions({
  queryKey: HUBS_QUERY_KEY,
  queryFn: ({ signal }) => synchronizeHubs(signal),
});

function getCachedHubs(): Hub[] {
  return queryClient.getQueryData<Hub[]>(HUBS_QUERY_KEY) ?? [];
}

/** Canceling first keeps an older response from undoing the change. */
function replaceCachedHubs(hubs: Hub[]): void {
  void queryClient.cancelQueries({ queryKey: HUBS_QUERY_KEY });
  queryClient.setQueryData(HUBS_QUERY_KEY, hubs);
}

function eraseHomeData(hubId: string): void {
  queryClient.removeQueries({ queryKey: getHubQueryKey(hubId) });
  removeLocalAccess(hubId);
  clearChecks(hubId);
}

/** Fetches the hub list and erases what the phone holds of each membership that has ended. */
async function synchronizeHubs(signal: AbortSignal): Promise<Hub[]> {
  const hubs = await listHubs();
  if (signal.aborted) return hubs;

  const memberIds = new Set(hubs.map((hub) => hub.memberId));
  for (const cachedHub of getCachedHubs()) {
    if (memberIds.has(cachedHub.memberId)) continue;
    eraseHomeData(cachedHub.id);
    if (!hubs.some((hub) => hub.id === cachedHub.id)) {
      showToast('info', `You no longer have access to ${cachedHub.name}`);
    }
  }
  for (const [hubId, access] of Object.entries(
    useLocalAccessStore.getState(),
  )) {
    if (access && !memberIds.has(access.memberId)) removeLocalAccess(hubId);
  }
  hubs.forEach((hub) => void ensureLocalAccess(hub));
  return hubs;
}

/** Fetches the hub's local key unless the phone has it. A failure is retried by the next poll. */
export async function ensureLocalAccess(hub: Hub, knownAddress?: string) {
  if (getLocalCredentials(hub.id)?.memberId === hub.memberId) return;
  const access = await getLocalAccess(hub.id).catch(() => null);
  if (!access || !getCachedHubs().some(({ id }) => id === hub.id)) return;
  saveLocalAccess(hub.id, {
    ...access,
    localAddress: knownAddress ?? access.localAddress,
  });
  void refreshHubQueries(hub.id, 'localState');
}

/** Updates a listed hub. A change of `lastSeenAt` alone is skipped, so a poll renders nothing. */
export function cacheHub(hub: Hub): void {
  const hubs = getCachedHubs();
  const cachedHub = hubs.find(({ id }) => id === hub.id);
  if (!cachedHub) return;
  const comparableHub = { ...hub, lastSeenAt: cachedHub.lastSeenAt };
  if (replaceEqualDeep(cachedHub, comparableHub) === cachedHub) return;
  queryClient.setQueryData(
    HUBS_QUERY_KEY,
    hubs.map((other) => (other === cachedHub ? hub : other)),
  );
}

/** Lists and selects a hub that the user has claimed or joined, and fetches its local key. */
export async function addHome(hub: Hub, localAddress?: string): Promise<void> {
  const otherHubs = getCachedHubs().filter(({ id }) => id !== hub.id);
  replaceCachedHubs([...otherHubs, hub]);
  selectHub(hub.id);
  await ensureLocalAccess(hub, localAddress);
}

/** Erases a home that the user has removed or left. */
export function removeCachedHome(hubId: string): void {
  replaceCachedHubs(getCachedHubs().filter(({ id }) => id !== hubId));
  eraseHomeData(hubId);
}

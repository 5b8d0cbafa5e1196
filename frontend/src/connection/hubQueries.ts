import { queryOptions } from '@tanstack/react-query';

import { listAlerts } from '../api/alerts';
import { getHubState } from '../api/hubs';
import { getLocalState } from '../api/localHub';
import { getHubQueryKey } from '../api/queryClient';
import { getNow, recordServerTime, followHubClock } from '../stores/clock';
import {
  discardExpiredCheck,
  recordCheck,
  useConnectionStore,
  type RouteName,
} from '../stores/connection';
import { getLocalHub } from '../stores/localAccess';
import { cacheHub, ensureLocalAccess } from './homes';
import { rediscoverHub } from './rediscovery';
import { recordReportedState } from './reportedState';

/** Runs one poll of `route` and records whether it worked, unless the poll was superseded. */
async function checkRoute<Result>(
  hubId: string,
  route: RouteName,
  signal: AbortSignal,
  poll: () => Promise<Result>,
): Promise<Result> {
  discardExpiredCheck(hubId, route);
  try {
    const result = await poll();
    if (signal.aborted) throw new Error(`poll was canceled: route=${route}`);
    return result;
  } catch (error) {
    if (!signal.aborted) recordCheck(hubId, route, false);
    throw error;
  }
}

async function pollServer(hubId: string, signal: AbortSignal) {
  const { hub, reportedState, ...summary } = await checkRoute(
    hubId,
    'relay',
    signal,
    () => getHubState(hubId),
  );
  recordServerTime(summary.serverTime);
  cacheHub(hub);
  if (reportedState) recordReportedState(hubId, reportedState);
  recordCheck(hubId, 'relay', true);
  void ensureLocalAccess(hub);
  return { ...summary, lastSeenAt: hub.lastSeenAt };
}

async function requestLocalState(hubId: string) {
  const hub = getLocalHub(hubId);
  if (!hub) throw new Error(`no local key or address: hubId=${hubId}`);
  return getLocalState(hub);
}

async function pollHub(hubId: string, signal: AbortSignal) {
  try {
    const state = await checkRoute(hubId, 'local', signal, () =>
      requestLocalState(hubId),
    );
    if (useConnectionStore.getState().serverStatus !== 'reachable') {
      followHubClock(hubId);
    }
    recordReportedState(hubId, state);
    recordCheck(hubId, 'local', true);
    return { lastSeenAt: new Date(getNow()).toISOString() };
  } catch (error) {
    if (!signal.aborted) void rediscoverHub(hubId);
    throw error;
  }
}

export function getServerStateQuery(hubId: string) {
  return queryOptions({
    queryKey: getHubQueryKey(hubId, 'serverState'),
    queryFn: ({ signal }) => pollServer(hubId, signal),
  });
}

export function getLocalStateQuery(hubId: string) {
  return queryOptions({
    queryKey: getHubQueryKey(hubId, 'localState'),
    queryFn: ({ signal }) => pollHub(hubId, signal),
  });
}

export function getAlertsQuery(hubId: string) {
  return queryOptions({
    queryKey: getHubQueryKey(hubId, 'alerts'),
    queryFn: () => listAlerts(hubId),
  });
}

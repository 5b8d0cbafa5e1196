import { create } from 'zustand';

import type { NetworkKind } from '../services';

/** A check older than this no longer shows that a route works, or that it does not. */
const CHECK_LIFETIME_MS = 20_000;

export type RouteName = 'local' | 'relay';

type RouteCheck = { isSuccessful: boolean; checkedAt: number };

type Rediscovery = { startedAt: number; intervalMs: number };

export type ConnectionState = {
  networkKind: NetworkKind;
  /** The outcome of the last request to the server. */
  serverStatus: 'unknown' | 'reachable' | 'unreachable';
  /** The last poll of each route, by hub id. Never persisted, so cached data is never live. */
  checks: Partial<Record<string, Partial<Record<RouteName, RouteCheck>>>>;
  /** The last search for a hub that stopped answering locally, by hub id. */
  rediscoveries: Partial<Record<string, Rediscovery>>;
};

export const useConnectionStore = create<ConnectionState>(() => ({
  networkKind: 'wifi',
  serverStatus: 'unknown',
  checks: {},
  rediscoveries: {},
}));

/** Checks made on another kind of network say nothing about this one. */
export function setNetworkKind(networkKind: NetworkKind): void {
  if (networkKind !== useConnectionStore.getState().networkKind) {
    useConnectionStore.setState({ networkKind, checks: {} });
  }
  useConnectionStore.setState({ rediscoveries: {} });
}

export function setServerStatus(
  serverStatus: ConnectionState['serverStatus'],
): void {
  useConnectionStore.setState({ serverStatus });
}

function setCheck(hubId: string, route: RouteName, check?: RouteCheck): void {
  useConnectionStore.setState(({ checks }) => ({
    checks: { ...checks, [hubId]: { ...checks[hubId], [route]: check } },
  }));
}

export function recordCheck(
  hubId: string,
  route: RouteName,
  isSuccessful: boolean,
): void {
  setCheck(hubId, route, { isSuccessful, checkedAt: Date.now() });
  if (route === 'local' && isSuccessful) setRediscovery(hubId, undefined);
}

export function discardExpiredCheck(hubId: string, route: RouteName): void {
  const check = useConnectionStore.getState().checks[hubId]?.[route];
  if (check && Math.abs(Date.now() - check.checkedAt) > CHECK_LIFETIME_MS) {
    setCheck(hubId, route, undefined);
  }
}

export function setRediscovery(
  hubId: string,
  rediscovery: Rediscovery | undefined,
): void {
  useConnectionStore.setState(({ rediscoveries }) => ({
    rediscoveries: { ...rediscoveries, [hubId]: rediscovery },
  }));
}

export function clearChecks(hubId: string): void {
  useConnectionStore.setState(({ checks }) => ({
    checks: { ...checks, [hubId]: undefined },
  }));
}

export function clearAllChecks(): void {
  useConnectionStore.setState({ checks: {}, rediscoveries: {} });
}

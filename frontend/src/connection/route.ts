import type { Hub } from '../api/types';
import type { ConnectionState } from '../stores/connection';

export type HubRoute = 'connecting' | 'local' | 'remote' | 'offline';

export type OfflineReason =
  'phone_offline' | 'server_unreachable' | 'remote_disabled' | 'hub_offline';

/** `connecting` lasts until one route works or both have failed. */
export function chooseRoute(connection: ConnectionState, hub: Hub): HubRoute {
  if (connection.networkKind === 'none') return 'offline';
  const { local, relay } = connection.checks[hub.id] ?? {};
  const isOnWifi = connection.networkKind === 'wifi';
  if (isOnWifi && local?.isSuccessful) return 'local';
  if (relay?.isSuccessful && hub.remoteEnabled && hub.online) return 'remote';
  return !relay || (isOnWifi && !local) ? 'connecting' : 'offline';
}

export function getOfflineReason(
  connection: ConnectionState,
  hub: Hub,
): OfflineReason | null {
  if (chooseRoute(connection, hub) !== 'offline') return null;
  if (connection.networkKind === 'none') return 'phone_offline';
  if (!connection.checks[hub.id]?.relay?.isSuccessful) {
    return 'server_unreachable';
  }
  return hub.online ? 'remote_disabled' : 'hub_offline';
}

export function isLiveRoute(route: HubRoute): boolean {
  return route === 'local' || route === 'remote';
}

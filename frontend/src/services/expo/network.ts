import * as Network from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkKind, NetworkService, Unsubscribe } from '../types';

const HUB_PORT = 8470;
const SUBNET_HOST_COUNT = 254;

/** RFC 1918. It excludes `0.0.0.0`, which expo-network returns for an unknown address. */
const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

/** Ignores `isInternetReachable`: the hub is reachable while the home's internet is down. */
function toNetworkKind({ type }: Network.NetworkState): NetworkKind {
  if (type === Network.NetworkStateType.NONE) return 'none';
  return type === Network.NetworkStateType.CELLULAR ? 'cellular' : 'wifi';
}

async function getKind(): Promise<NetworkKind> {
  return toNetworkKind(await Network.getNetworkStateAsync());
}

async function getCandidateHubAddresses(): Promise<string[]> {
  if ((await getKind()) !== 'wifi') return [];
  const phoneAddress = await Network.getIpAddressAsync();
  if (!PRIVATE_ADDRESS.test(phoneAddress)) return [];
  return Array.from({ length: SUBNET_HOST_COUNT }, (_, index) =>
    phoneAddress.replace(/\d+$/, String(index + 1)),
  )
    .filter((host) => host !== phoneAddress)
    .map((host) => `${host}:${HUB_PORT}`);
}

/**
 * Reads the state anew on each event and on each return to the foreground. Android sends an event
 * for every change of signal strength, and its last one can be a stale `NONE` after the background.
 */
function watchConnection(handler: (kind: NetworkKind) => void): Unsubscribe {
  let lastConnectionKey: string | undefined;

  async function reportChange() {
    const [kind, ipAddress] = await Promise.all([
      getKind(),
      Network.getIpAddressAsync().catch(() => undefined),
    ]);
    const connectionKey = `${kind} ${ipAddress}`;
    if (connectionKey === lastConnectionKey) return;
    lastConnectionKey = connectionKey;
    handler(kind);
  }

  const subscriptions = [
    Network.addNetworkStateListener(() => void reportChange()),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void reportChange();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const network: NetworkService = {
  getKind,
  getCandidateHubAddresses,
  fetchLocal: (url, init) => fetch(url, init),
  onChange: watchConnection,
};

import { create } from 'zustand';

import type { LocalHub } from '../api/localHub';
import type { LocalAccess } from '../api/types';
import { readSecret, writeSecret } from './keystore';

const LOCAL_ACCESS_KEY = 'localAccess';

type AccessByHubId = Partial<Record<string, LocalAccess>>;

/** The signing key and last known address of each hub, mirrored in the keystore. */
export const useLocalAccessStore = create<AccessByHubId>(() => ({}));

function replaceLocalAccess(accessByHubId: AccessByHubId): void {
  useLocalAccessStore.setState(accessByHubId, true);
  const hasKeys = Object.values(accessByHubId).some(Boolean);
  void writeSecret(LOCAL_ACCESS_KEY, hasKeys ? accessByHubId : null);
}

export async function restoreLocalAccess(): Promise<void> {
  const stored = await readSecret<AccessByHubId>(LOCAL_ACCESS_KEY);
  useLocalAccessStore.setState(stored ?? {}, true);
}

export function getLocalCredentials(hubId: string): LocalAccess | undefined {
  return useLocalAccessStore.getState()[hubId];
}

/** Returns null until both the key and an address are known. */
export function getLocalHub(hubId: string): LocalHub | null {
  const access = getLocalCredentials(hubId);
  if (!access?.localAddress) return null;
  return { ...access, hubId, address: access.localAddress };
}

export function saveLocalAccess(hubId: string, access: LocalAccess): void {
  replaceLocalAccess({ ...useLocalAccessStore.getState(), [hubId]: access });
}

export function removeLocalAccess(hubId: string): void {
  replaceLocalAccess({ ...useLocalAccessStore.getState(), [hubId]: undefined });
}

export function clearLocalAccess(): void {
  replaceLocalAccess({});
}

import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import {
  clearOfflineCache,
  restoreOfflineCache,
  startSavingOfflineCache,
} from '../api/offlineCache';
import { queryClient, refetchFailedQueries } from '../api/queryClient';
import { getServices, type NetworkKind } from '../services';
import { setNetworkKind, useConnectionStore } from '../stores/connection';
import { useHomeStore } from '../stores/home';
import { restoreLocalAccess } from '../stores/localAccess';
import { restoreSession, useSessionStore } from '../stores/session';
import { renewSession, revokePendingSessions } from './session';

/** Reads everything that the first screen needs from the phone. A store that fails stays empty. */
export async function restoreAppData(): Promise<void> {
  await Promise.allSettled([
    restoreSession(),
    restoreLocalAccess(),
    restoreOfflineCache(),
    useHomeStore.persist.rehydrate(),
    getServices().network.getKind().then(setNetworkKind),
  ]);
  if (!useSessionStore.getState().session) clearOfflineCache();
}

function handleNetworkChange(kind: NetworkKind): void {
  setNetworkKind(kind);
  if (kind === 'none') return;
  void queryClient.invalidateQueries({
    refetchType: focusManager.isFocused() ? 'active' : 'none',
  });
}

function watchServerRecovery() {
  return useConnectionStore.subscribe((state, previous) => {
    const hasRecovered =
      previous.serverStatus === 'unreachable' &&
      state.serverStatus === 'reachable';
    if (!hasRecovered) return;
    void refetchFailedQueries();
    void revokePendingSessions();
  });
}

/** Starts the work that lasts as long as the app runs. Returns a function that stops it. */
export function startSynchronization(): () => void {
  void renewSession();
  void revokePendingSessions();
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopFunctions = [
    () => appStateSubscription.remove(),
    getServices().network.onChange(handleNetworkChange),
    watchServerRecovery(),
    startSavingOfflineCache(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

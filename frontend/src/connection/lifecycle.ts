import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { clearOfflineCache, openOfflineCache } from '../api/offlineCache';
import { queryClient, refetchFailedQueries } from '../api/queryClient';
import { getServices, type NetworkKind } from '../services';
import { setNetworkKind, useConnectionStore } from '../stores/connection';
import { useHomeStore } from '../stores/home';
import { restoreLocalAccess } from '../stores/localAccess';
import { restoreSession, useSessionStore } from '../stores/session';
import { renewSession, revokePendingSessions } from './session';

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

/**
 * Reads what the first screen needs from the phone, waiting for no request, and starts the work
 * that lasts as long as the app runs. Resolves with a function that stops that work.
 */
export async function startDataLayer(): Promise<() => void> {
  const { network } = getServices();
  const [closeOfflineCache] = await Promise.all([
    openOfflineCache(),
    // A store that cannot be read stays empty.
    Promise.allSettled([
      restoreSession(),
      restoreLocalAccess(),
      useHomeStore.persist.rehydrate(),
      network.getKind().then(setNetworkKind),
    ]),
  ]);
  if (!useSessionStore.getState().session) clearOfflineCache();

  void renewSession();
  void revokePendingSessions();
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopFunctions = [
    () => appStateSubscription.remove(),
    network.onChange(handleNetworkChange),
    watchServerRecovery(),
    closeOfflineCache,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

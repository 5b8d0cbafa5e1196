import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { queryClient } from '../src/api/queryClient';
import { setServices } from '../src/services';
import { useClockStore } from '../src/stores/clock';
import { useConnectionStore } from '../src/stores/connection';
import { useLocalAccessStore } from '../src/stores/localAccess';
import { useSessionStore } from '../src/stores/session';
import { selectHub } from '../src/stores/home';
import { createFakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { NOW } from './fixtures';

const STEP_MS = 250;
const FLUSH_STEP_COUNT = 8;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Clears the app's in-memory state, as the end of its process would. */
export function resetAppMemory(): void {
  queryClient.clear();
  focusManager.setFocused(undefined);
  useClockStore.setState(useClockStore.getInitialState(), true);
  useConnectionStore.setState(useConnectionStore.getInitialState(), true);
  useLocalAccessStore.setState(useLocalAccessStore.getInitialState(), true);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
}

/** Sets up a phone with empty storage, fake timers at `NOW`, and `backend` behind `fetch`. */
export async function installEnvironment(backend = createFakeBackend()) {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  resetAppMemory();
  selectHub(null);
  await AsyncStorage.clear();

  const services = createFakeServices(backend);
  setServices(services);
  globalThis.fetch = (request) =>
    services.networkKind === 'none'
      ? Promise.reject(new TypeError('Network request failed'))
      : backend.fetchServer(request as Request);

  appStateListeners.clear();
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  };
  return { backend, services };
}

/** Advances the clock in steps, rendering after each, then lets immediate responses render. */
export async function advanceTime(durationMs = 0): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    const stepMs = Math.min(STEP_MS, durationMs - elapsedMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
  for (let index = 0; index < FLUSH_STEP_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

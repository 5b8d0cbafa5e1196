import { act } from '@testing-library/react-native';

import type {
  HapticFeedback,
  NetworkKind,
  PushData,
  PushMessage,
  PushPermission,
  Services,
  SharedFile,
} from '../src/services';
import type { FakeBackend } from './fakeBackend';
import { fetchFromFakeNetwork } from './fakeLocalHub';

/** Delivers each value to the listeners, or to the first one that subscribes. */
function createChannel<Value>() {
  const listeners = new Set<(value: Value) => void>();
  const pendingValues: Value[] = [];
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      pendingValues.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      if (listeners.size === 0) pendingValues.push(value);
      act(() => listeners.forEach((listener) => listener(value)));
    },
  };
}

export function createFakeServices(backend: FakeBackend) {
  const networkChanges = createChannel<NetworkKind>();
  const pushMessages = createChannel<PushMessage>();
  const pushTaps = createChannel<PushData>();
  const links = createChannel<string>();

  const controls = {
    networkKind: 'wifi' as NetworkKind,
    isLocalNetworkDenied: false,
    pushPermission: 'granted' as PushPermission,
    /** What the user answers to the system's prompt. */
    pushPromptAnswer: 'granted' as PushPermission,
    keystoreItems: new Map<string, string>(),
    sharedFiles: [] as SharedFile[],
    playedHaptics: [] as HapticFeedback[],
    systemSettingsOpenCount: 0,
    setNetwork(kind: NetworkKind) {
      controls.networkKind = kind;
      networkChanges.emit(kind);
    },
    receivePush: pushMessages.emit,
    tapPush: pushTaps.emit,
    openLink: links.emit,
  };

  const services: Services = {
    serverUrl: 'http://127.0.0.1',
    push: {
      platform: 'ios',
      getPermission: async () => controls.pushPermission,
      requestPermission: async () => {
        if (controls.pushPermission === 'undetermined')
          controls.pushPermission = controls.pushPromptAnswer;
        return controls.pushPermission;
      },
      register: async () => 'push-token',
      onMessage: pushMessages.subscribe,
      onTap: pushTaps.subscribe,
    },
    keystore: {
      getItem: async (key) => controls.keystoreItems.get(key) ?? null,
      setItem: async (key, value) =>
        void controls.keystoreItems.set(key, value),
      removeItem: async (key) => void controls.keystoreItems.delete(key),
    },
    network: {
      getKind: async () => controls.networkKind,
      onChange: networkChanges.subscribe,
      getCandidateHubAddresses: async () => [
        backend.hubAddress,
        ...Object.keys(backend.otherHosts),
      ],
      fetchLocal: (url, init) =>
        controls.networkKind === 'wifi' && !controls.isLocalNetworkDenied
          ? fetchFromFakeNetwork(backend, url, init)
          : Promise.reject(new TypeError('Network request failed')),
    },
    haptics: { play: (feedback) => void controls.playedHaptics.push(feedback) },
    sharing: {
      shareFile: async (file) => void controls.sharedFiles.push(file),
    },
    systemSettings: {
      open: async () => void (controls.systemSettingsOpenCount += 1),
    },
    links: { onOpen: links.subscribe },
  };
  return Object.assign(controls, services);
}

export type FakeServices = ReturnType<typeof createFakeServices>;

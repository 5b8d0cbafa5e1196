import type {
  PushData,
  PushMessage,
  PushService,
} from '@mainstay/frontend/src/services';
import { showToast } from '@mainstay/frontend/src/utils/toast';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { DevOptions } from '../controls';
import { createChannel } from './channel';

const TOKEN_KEY = 'dev.pushToken';
const POLL_INTERVAL_MS = 2000;

async function loadOrCreateToken(): Promise<string> {
  const token =
    (await AsyncStorage.getItem(TOKEN_KEY)) ??
    `dev-${Math.random().toString(36).slice(2)}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Polls the pushes that the dev server recorded for this installation's token. */
export function createRecordedPush(serverUrl: string, options: DevOptions) {
  const tokenPromise = loadOrCreateToken();
  const taps = createChannel<PushData>();
  const getPermission = () =>
    Promise.resolve(options.pushPermission ?? 'granted');

  async function fetchPushes(): Promise<PushMessage[]> {
    const token = await tokenPromise;
    const response = await fetch(`${serverUrl}/dev/pushes?token=${token}`);
    return ((await response.json()) as { pushes: PushMessage[] }).pushes;
  }

  const push: PushService = {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    getPermission,
    register: () => tokenPromise,
    onTap: taps.subscribe,

    requestPermission() {
      if (options.pushPermission === 'undetermined') {
        options.pushPermission = 'granted';
      }
      return getPermission();
    },

    onMessage(handler) {
      let deliveredCount: number | undefined;
      async function deliverNewPushes() {
        const pushes = await fetchPushes().catch(() => undefined);
        if (!pushes) return;
        for (const message of pushes.slice(deliveredCount ?? pushes.length)) {
          // A toast replaces the system banner, except under a browser test.
          if (!options.serverUrl) {
            showToast('info', message.title, message.body);
          }
          handler(message);
        }
        deliveredCount = pushes.length;
      }
      void deliverNewPushes();
      const intervalId = setInterval(
        () => void deliverNewPushes(),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(intervalId);
    },
  };

  return { push, tapPush: taps.publish, getPushToken: () => tokenPromise };
}

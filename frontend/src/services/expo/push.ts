import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import type { PushData, PushPermission, PushService } from '../types';

const pushDataSchema = z.object({
  hubId: z.string(),
  alertId: z.optional(z.string()),
  eventType: z.optional(z.string()),
});

function getPushData({
  request,
}: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

/** Android reports `denied` before the first prompt, so `canAskAgain` decides. */
function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt until a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('leaks', {
    name: 'Leaks and shutoffs',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 500, 250, 500, 250, 500],
  });
  await Notifications.setNotificationChannelAsync('alerts', {
    name: 'Other alerts',
    // A lower importance shows no banner, and one of these warns of a coming shutoff.
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',

    async getPermission() {
      return toPushPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createAndroidChannels();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      await createAndroidChannels();
      const token = await Notifications.getDevicePushTokenAsync();
      return String(token.data);
    },

    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => {
          const data = getPushData(notification);
          const { title, body } = notification.request.content;
          if (data) handler({ title: title ?? '', body: body ?? '', data });
        },
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      function handleResponse(response: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this tap as the launch tap.
        Notifications.clearLastNotificationResponse();
        const data = getPushData(response.notification);
        if (data) handler(data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

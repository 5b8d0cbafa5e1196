import { client, requestServer } from './client';
import type { NotificationPreference } from './types';

export async function getNotificationPreferences(hubId: string) {
  const body = await requestServer((defaults) =>
    client.GET('/hubs/{hubId}/notification-preferences', {
      ...defaults,
      params: { path: { hubId } },
    }),
  );
  return body.preferences;
}

export async function updateNotificationPreferences(
  hubId: string,
  preferences: NotificationPreference[],
) {
  const body = await requestServer((defaults) =>
    client.PUT('/hubs/{hubId}/notification-preferences', {
      ...defaults,
      params: { path: { hubId } },
      body: { preferences },
    }),
  );
  return body.preferences;
}

import { useMutation } from '@tanstack/react-query';

import {
  getNotificationPreferences,
  updateNotificationPreferences,
} from '../api/notificationPreferences';
import { getHubQueryKey, queryClient } from '../api/queryClient';
import type { NotificationPreference } from '../api/types';
import { useCurrentHub } from './useHubs';
import { useScreenQuery } from './useScreenQuery';

const getPreferencesKey = (hubId: string) =>
  getHubQueryKey(hubId, 'notificationPreferences');

export function useNotificationPreferences() {
  const hubId = useCurrentHub().id;
  return useScreenQuery({
    queryKey: getPreferencesKey(hubId),
    queryFn: () => getNotificationPreferences(hubId),
  });
}

export function useUpdateNotificationPreference() {
  const hubId = useCurrentHub().id;
  const queryKey = getPreferencesKey(hubId);
  return useMutation({
    mutationFn: (update: NotificationPreference) =>
      updateNotificationPreferences(hubId, [update]),
    // Only `update` is cached: responses to concurrent updates can arrive out of order.
    onSuccess: async (_preferences, update) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<NotificationPreference[]>(queryKey, (cached) =>
        cached?.map((preference) =>
          preference.eventType === update.eventType ? update : preference,
        ),
      );
    },
  });
}

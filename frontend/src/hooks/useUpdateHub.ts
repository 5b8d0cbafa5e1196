import { useMutation } from '@tanstack/react-query';

import { updateHub } from '../api/hubs';
import { refreshHubQueries } from '../api/queryClient';
import type { HubUpdate } from '../api/types';
import { cacheHub } from '../connection/homes';
import { useCurrentHub } from './useHubs';

export function useUpdateHub() {
  const hubId = useCurrentHub().id;
  return useMutation({
    mutationFn: (update: HubUpdate) => updateHub(hubId, update),
    onSuccess: (hub) => {
      cacheHub(hub);
      // This also cancels a poll that began before the update. A new zone moves every day's bounds.
      void refreshHubQueries(hub.id);
    },
  });
}

import { useMutation } from '@tanstack/react-query';

import { acknowledgeAlert } from '../api/alerts';
import { refreshHubQueries } from '../api/queryClient';
import { getErrorText } from '../utils/errorText';
import { showToast } from '../utils/toast';

/** Stays pending until the list of alerts shows the change. */
export function useAcknowledgeAlert() {
  return useMutation({
    mutationFn: acknowledgeAlert,
    onSuccess: ({ hubId }) => {
      showToast('success', 'Alert acknowledged');
      return refreshHubQueries(hubId, 'alerts');
    },
    onError: (error) =>
      showToast('error', "Couldn't acknowledge", getErrorText(error)),
  });
}

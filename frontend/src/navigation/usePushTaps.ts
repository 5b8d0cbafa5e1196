import { useEffect } from 'react';

import { refreshHubQueries, refreshHubs } from '../api/queryClient';
import { useHubs } from '../hooks/useHubs';
import { getServices } from '../services';
import { selectHub } from '../stores/home';
import { usePendingNavigationStore } from '../stores/pendingNavigation';
import { navigationRef } from './navigationRef';

function clearTappedPush() {
  usePendingNavigationStore.setState({ tappedPush: undefined });
}

/** Selects the home of a tapped push and opens its alert. `currentHubId` is undefined without a home. */
export function usePushTaps(currentHubId: string | undefined): void {
  const push = usePendingNavigationStore((state) => state.tappedPush);
  const { hubs } = useHubs();
  const isHubListed = hubs?.some((hub) => hub.id === push?.hubId);

  useEffect(
    () =>
      getServices().push.onTap((tappedPush) =>
        usePendingNavigationStore.setState({ tappedPush }),
      ),
    [],
  );

  useEffect(() => {
    if (!push || !currentHubId) return;
    if (push.hubId === currentHubId) {
      clearTappedPush();
      void refreshHubQueries(push.hubId);
      navigationRef.navigate(
        'Alerts',
        { alertId: push.alertId },
        { pop: true },
      );
    } else if (isHubListed) {
      selectHub(push.hubId);
    } else {
      // The cached list lacks a home that was added on another phone.
      void refreshHubs();
    }
  }, [currentHubId, isHubListed, push]);
}

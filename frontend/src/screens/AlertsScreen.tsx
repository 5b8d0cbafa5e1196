import { useRoute } from '@react-navigation/native';

import { AlertList } from '../components/alerts/AlertList';
import { NoAlerts } from '../components/alerts/NoAlerts';
import { Banner, Screen, Skeleton } from '../components/common';
import { HubOfflineBanner } from '../components/connection/HubOfflineBanner';
import { QueryView } from '../components/connection/QueryView';
import { StaleDataBanner } from '../components/connection/StaleDataBanner';
import { PushStatusBanner } from '../components/push/PushStatusBanner';
import { useAlerts } from '../hooks/useAlerts';
import { useIsServerReachable } from '../hooks/useConnection';
import { useHubPolling } from '../hooks/useHubPolling';
import type { RouteOf } from '../navigation/types';

function Alerts({ openedAlertId }: { openedAlertId?: string }) {
  const refreshHub = useHubPolling();
  const isServerReachable = useIsServerReachable();
  const { alerts, query } = useAlerts();
  const hasOpenedAlertCleared =
    openedAlertId !== undefined &&
    query.isSuccess &&
    query.isFetchedAfterMount &&
    !alerts.some(({ id }) => id === openedAlertId);
  const hasCriticalAlert = alerts.some(
    ({ event }) => event.severity === 'critical',
  );

  return (
    <Screen
      width={alerts.length > 1 ? 'wide' : 'content'}
      onRefresh={refreshHub}
    >
      <PushStatusBanner />
      <StaleDataBanner query={query} />
      {hasCriticalAlert && isServerReachable && <HubOfflineBanner />}
      {hasOpenedAlertCleared && (
        <Banner
          tone="success"
          icon="check-circle"
          title="That alert has cleared"
          message="You can still find it in Events."
        />
      )}
      {alerts.length > 0 ? (
        <AlertList alerts={alerts} openedAlertId={openedAlertId} />
      ) : (
        <QueryView
          hideOfflineBanner
          query={query}
          skeleton={<Skeleton heights={[220, 132, 132]} />}
        >
          {() => <NoAlerts />}
        </QueryView>
      )}
    </Screen>
  );
}

export function AlertsScreen() {
  const alertId = useRoute<RouteOf<'Alerts'>>().params?.alertId;
  // The key scrolls back to the top when another push is tapped.
  return <Alerts key={alertId} openedAlertId={alertId} />;
}

import { useMemo } from 'react';

import { createPollInterval } from '../api/pollInterval';
import { getAlertsQuery } from '../connection/hubQueries';
import { useConnectionStore } from '../stores/connection';
import { deriveAlerts, mergeAlerts } from '../utils/derivedAlerts';
import { useHubRoute } from './useConnection';
import { useCurrentHub } from './useHubs';
import { useReportedState } from './useReportedState';
import { useScreenQuery } from './useScreenQuery';

export type { HomeAlert } from '../utils/derivedAlerts';

/** The interval on screens that do not call `useHubPolling`. */
const ALERT_POLL_INTERVAL_MS = 30_000;

/**
 * The home's uncleared alerts. While the server cannot tell the phone what the hub knows, alerts
 * derived from the hub's state complete the cached ones.
 */
export function useAlerts() {
  const hub = useCurrentHub();
  const isLocal = useHubRoute() === 'local';
  const query = useScreenQuery({
    ...getAlertsQuery(hub.id),
    refetchInterval: createPollInterval(ALERT_POLL_INTERVAL_MS),
  });
  const isServerCurrent = useConnectionStore(
    (state) =>
      state.serverStatus === 'reachable' && state.networkKind !== 'none',
  );
  const derivedAlerts = useReportedState((state) =>
    isServerCurrent && (!isLocal || (hub.online && state.internetOk))
      ? null
      : deriveAlerts(hub, state),
  );
  const serverAlerts = query.data;
  const isStateNewer = isLocal && !isServerCurrent;
  const alerts = useMemo(
    () => mergeAlerts(serverAlerts ?? [], derivedAlerts, isStateNewer),
    [serverAlerts, derivedAlerts, isStateNewer],
  );
  return { alerts, query };
}

export function useActiveAlertCount(): number {
  return useAlerts().alerts.filter(({ state }) => state === 'active').length;
}

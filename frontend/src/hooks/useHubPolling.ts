import { useCallback } from 'react';

import { createPollInterval } from '../api/pollInterval';
import { refreshHubQueries } from '../api/queryClient';
import {
  getAlertsQuery,
  getLocalStateQuery,
  getServerStateQuery,
} from '../connection/hubQueries';
import { chooseRoute, isLiveRoute } from '../connection/route';
import { useConnectionStore } from '../stores/connection';
import { useCurrentHub } from './useHubs';
import { useReportedState } from './useReportedState';
import { useScreenQuery } from './useScreenQuery';

const POLL_INTERVAL_MS = 5_000;
const MOVING_VALVE_POLL_INTERVAL_MS = 1_000;

/**
 * Polls both routes and the alerts while the calling screen is focused and the app is in the
 * foreground. The results are read with other hooks. Returns a function that refreshes the home.
 */
export function useHubPolling(): () => Promise<void> {
  const hub = useCurrentHub();
  const hubId = hub.id;
  const networkKind = useConnectionStore((state) => state.networkKind);
  const isValveMoving = useReportedState(
    (state) => state.valve?.position === 'moving',
  );
  const isValveMovingLive = useConnectionStore(
    (state) => !!isValveMoving && isLiveRoute(chooseRoute(state, hub)),
  );
  const pollOptions = {
    enabled: networkKind !== 'none',
    refetchInterval: createPollInterval(
      isValveMovingLive ? MOVING_VALVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    ),
    notifyOnChangeProps: [],
  };

  useScreenQuery({ ...getServerStateQuery(hubId), ...pollOptions });
  useScreenQuery({ ...getAlertsQuery(hubId), ...pollOptions });
  useScreenQuery({
    ...getLocalStateQuery(hubId),
    ...pollOptions,
    enabled: networkKind === 'wifi',
  });

  return useCallback(() => refreshHubQueries(hubId), [hubId]);
}

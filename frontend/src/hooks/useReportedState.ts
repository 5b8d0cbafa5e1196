import { useQuery } from '@tanstack/react-query';

import type { ReportedState } from '../api/types';
import {
  getLocalStateQuery,
  getServerStateQuery,
} from '../connection/hubQueries';
import { getReportedStateQuery } from '../connection/reportedState';
import { useCurrentHub } from './useHubs';

/**
 * Reads the newest known state, or undefined if there is none. The caller renders again only when
 * the result of `select` changes. `useIsHubReachable` tells whether the state is live.
 */
export function useReportedState<Selection = ReportedState>(
  select?: (state: ReportedState) => Selection,
): Selection | undefined {
  const hubId = useCurrentHub().id;
  return useQuery({ ...getReportedStateQuery(hubId), select }).data;
}

/** When the server or this phone last heard from the hub. It changes with every poll. */
export function useLastSeenAt(): string | null {
  const hub = useCurrentHub();
  const server = useQuery({ ...getServerStateQuery(hub.id), enabled: false });
  const local = useQuery({ ...getLocalStateQuery(hub.id), enabled: false });
  const times = [hub, server.data, local.data].flatMap((source) =>
    source?.lastSeenAt ? Date.parse(source.lastSeenAt) : [],
  );
  return times.length > 0 ? new Date(Math.max(...times)).toISOString() : null;
}

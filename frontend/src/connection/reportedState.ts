import { queryOptions, skipToken } from '@tanstack/react-query';

import { getHubQueryKey, queryClient } from '../api/queryClient';
import type { ReportedState } from '../api/types';

/** The newest state from either route. It is written by `recordReportedState`, never fetched. */
export function getReportedStateQuery(hubId: string) {
  return queryOptions<ReportedState>({
    queryKey: getHubQueryKey(hubId, 'reportedState'),
    queryFn: skipToken,
  });
}

function isOlderState(state: ReportedState, other: ReportedState): boolean {
  if (
    state.sequence !== undefined &&
    other.sequence !== undefined &&
    state.sequence !== other.sequence
  ) {
    return state.sequence < other.sequence;
  }
  return Date.parse(state.ts) < Date.parse(other.ts);
}

export function recordReportedState(hubId: string, state: ReportedState): void {
  queryClient.setQueryData(getReportedStateQuery(hubId).queryKey, (known) =>
    known && isOlderState(state, known) ? undefined : state,
  );
}

import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './errors';

export const HUBS_QUERY_KEY = ['hubs'];

export function getHubQueryKey(hubId: string, ...parts: unknown[]) {
  return ['hub', hubId, ...parts];
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    // The hub list decides whether a 404 means that the membership has ended.
    onError: (error) => {
      if (hasErrorCode(error, 'not_found')) void refreshHubs();
    },
  }),
  defaultOptions: {
    // The hub can answer on a network without internet, so requests are never paused.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 4_000,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function refreshHubs(): Promise<void> {
  return queryClient.invalidateQueries(
    { queryKey: HUBS_QUERY_KEY },
    { cancelRefetch: false },
  );
}

/** Refetches the visible queries under `getHubQueryKey(hubId, ...parts)` and marks the rest stale. */
export function refreshHubQueries(
  hubId: string,
  ...parts: unknown[]
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getHubQueryKey(hubId, ...parts),
  });
}

export function refetchFailedQueries(): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.state.status === 'error' },
    { cancelRefetch: false },
  );
}

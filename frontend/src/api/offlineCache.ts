import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { HUBS_QUERY_KEY, queryClient } from './queryClient';

const HUB_QUERY_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Increment when the shape of a persisted query changes. */
const CACHE_VERSION = '1';

/** Unlike the library's default, keeps the data of a query whose last fetch failed. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  if (state.data === undefined) return false;
  if (queryKey[0] === HUBS_QUERY_KEY[0]) return true;
  const ageMs = Date.now() - state.dataUpdatedAt;
  return queryKey[0] === 'hub' && ageMs < HUB_QUERY_MAX_AGE_MS;
}

function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data)) {
    return data;
  }
  const { pages, pageParams } = data as Record<string, unknown[]>;
  return { pages: pages?.slice(0, 1), pageParams: pageParams?.slice(0, 1) };
}

/** Errors are dropped, and every query is restored as stale. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

let persister: Persister | undefined;

/** Loads the cache, then saves it after each change until the returned function is called. */
export async function openOfflineCache(): Promise<() => void> {
  persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'offlineCache',
    serialize: serializeCache,
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  // The library discards a cache that it cannot read; the app then starts without one.
  await Promise.allSettled([persistQueryClientRestore(options)]);
  return persistQueryClientSubscribe(options);
}

export function clearOfflineCache(): void {
  queryClient.clear();
  void persister?.removeClient();
}

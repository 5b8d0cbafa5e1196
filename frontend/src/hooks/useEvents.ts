import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { listEvents } from '../api/events';
import { getHubQueryKey } from '../api/queryClient';
import type { EventType } from '../api/types';
import { useCurrentHub } from './useHubs';

/** A refetch reloads every loaded page in order, so the interval grows with their number. */
const POLL_INTERVAL_PER_PAGE_MS = 10_000;

/** Pages through the events of `types`, or through all events without it, newest first. */
export function useEvents(types?: EventType[]) {
  const hub = useCurrentHub();
  return useInfiniteQuery({
    queryKey: getHubQueryKey(hub.id, 'events', types?.join() ?? 'all'),
    queryFn: ({ pageParam }) =>
      listEvents(hub.id, { cursor: pageParam, types }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
    refetchInterval: ({ state }) =>
      POLL_INTERVAL_PER_PAGE_MS * (state.data?.pages.length ?? 1),
    subscribed: useIsFocused(),
  });
}

export type EventsQuery = ReturnType<typeof useEvents>;

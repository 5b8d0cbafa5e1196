import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { listEvents } from '../api/events';
import { createPollInterval } from '../api/pollInterval';
import { getHubQueryKey, queryClient } from '../api/queryClient';
import type { EventType } from '../api/types';
import { useCurrentHub } from './useHubs';

const POLL_INTERVAL_MS = 10_000;

type EventPage = Awaited<ReturnType<typeof listEvents>>;
type EventPages = InfiniteData<EventPage>;

function flattenPages({ pages }: EventPages) {
  return pages.flatMap((page) => page.events);
}

/** Extends `page` to the end of the cached first page, so that the later cursors stay the same. */
function alignFirstPage(page: EventPage, cached?: EventPages): EventPage {
  const [firstPage, secondPage] = cached?.pages ?? [];
  if (!firstPage || !secondPage) return page;
  const lastId = page.events.at(-1)?.id;
  const overlapIndex = firstPage.events.findIndex(({ id }) => id === lastId);
  if (overlapIndex === -1) return page;
  return {
    events: [...page.events, ...firstPage.events.slice(overlapIndex + 1)],
    nextCursor: firstPage.nextCursor,
  };
}

/**
 * Pages through the events of `types`, or through all events without it, newest first. A refetch
 * requests only the first page, unless a whole page of events is new.
 */
export function useEvents(types?: EventType[]) {
  const { id: hubId, timezone } = useCurrentHub();
  const queryKey = getHubQueryKey(
    hubId,
    'events',
    timezone,
    types?.join() ?? 'all',
  );

  async function loadPage(cursor: string | undefined): Promise<EventPage> {
    const cached = queryClient.getQueryData<EventPages>(queryKey);
    if (!cursor) {
      return alignFirstPage(await listEvents(hubId, { types }), cached);
    }
    const cachedPage = cached?.pages[cached.pageParams.indexOf(cursor)];
    return cachedPage ?? listEvents(hubId, { cursor, types });
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: createPollInterval(POLL_INTERVAL_MS),
    subscribed: useIsFocused(),
  });

  /** Discards the later pages, which lack any backdated event that a hub has uploaded since. */
  function reloadEvents() {
    queryClient.setQueryData<EventPages>(
      queryKey,
      (cached) =>
        cached && {
          pages: cached.pages.slice(0, 1),
          pageParams: cached.pageParams.slice(0, 1),
        },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
    return query.refetch();
  }

  return { query, reloadEvents };
}

export type EventsQuery = ReturnType<typeof useEvents>['query'];

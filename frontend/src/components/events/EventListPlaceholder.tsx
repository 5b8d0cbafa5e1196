import type { EventsQuery } from '../../hooks/useEvents';
import { ALL_EVENTS_FILTER, type EventFilter } from '../../utils/eventFilters';
import { EmptyState, Screen, Skeleton } from '../common';
import { QueryView } from '../connection/QueryView';

type Props = {
  query: EventsQuery;
  filter: EventFilter;
  onClearFilter: () => void;
};

/** The loading, error and empty states of the events list. */
export function EventListPlaceholder({ query, filter, onClearFilter }: Props) {
  const isFiltered = filter !== ALL_EVENTS_FILTER;
  return (
    <Screen width="wide" onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={<Skeleton heights={[64, 64, 64, 64, 64, 64]} />}
      >
        {() => (
          <EmptyState
            icon="history"
            title={filter.emptyTitle}
            message={
              isFiltered
                ? 'Events of this kind will be listed here.'
                : 'Add a device or work the valve, and it will be listed here.'
            }
            action={
              isFiltered
                ? { label: 'Show all events', onPress: onClearFilter }
                : undefined
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { HubEvent } from '../api/types';
import { ListDetail } from '../components/common';
import { EventDetail } from '../components/events/EventDetail';
import { EventFilterBar } from '../components/events/EventFilterBar';
import { EventList } from '../components/events/EventList';
import { EventListPlaceholder } from '../components/events/EventListPlaceholder';
import { useEvents } from '../hooks/useEvents';
import { useLayout } from '../theme';
import { ALL_EVENTS_FILTER } from '../utils/eventFilters';

export function EventsScreen() {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const [filter, setFilter] = useState(ALL_EVENTS_FILTER);
  const [selectedId, setSelectedId] = useState<string>();
  const { query, reloadEvents } = useEvents(filter.types);
  const events = query.data ?? [];
  const shownEvent = events.find(({ id }) => id === selectedId) ?? events[0];

  const selectEvent = useCallback(
    (event: HubEvent) => {
      if (isTablet) setSelectedId(event.id);
      else navigation.navigate('EventDetail', { event });
    },
    [isTablet, navigation],
  );

  return (
    <>
      <EventFilterBar filter={filter} onChange={setFilter} />
      {shownEvent ? (
        <ListDetail
          list={
            <EventList
              key={filter.label}
              query={query}
              events={events}
              selectedEventId={isTablet ? shownEvent.id : undefined}
              onSelect={selectEvent}
              onRefresh={reloadEvents}
            />
          }
          detail={<EventDetail key={shownEvent.id} event={shownEvent} />}
        />
      ) : (
        <EventListPlaceholder
          query={query}
          filter={filter}
          onClearFilter={() => setFilter(ALL_EVENTS_FILTER)}
        />
      )}
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HubEvent } from '../../api/types';
import type { EventsQuery } from '../../hooks/useEvents';
import { useHomeTime } from '../../hooks/useHomeTime';
import { spacing } from '../../theme';
import {
  buildEventListItems,
  type EventListItem,
} from '../../utils/eventListItems';
import { formatDay } from '../../utils/time';
import { SectionTitle, usePullToRefresh, useScreenPadding } from '../common';
import { StaleDataBanner } from '../connection/StaleDataBanner';
import { EventListFooter } from './EventListFooter';
import { EventRow } from './EventRow';

type Props = {
  query: EventsQuery;
  events: HubEvent[];
  selectedEventId: string | undefined;
  onSelect: (event: HubEvent) => void;
  onRefresh: () => Promise<unknown>;
};

export function EventList({
  query,
  events,
  selectedEventId,
  onSelect,
  onRefresh,
}: Props) {
  const { today } = useHomeTime();
  const padding = useScreenPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  const items = useMemo(() => buildEventListItems(events), [events]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderItem({ item }: { item: EventListItem }) {
    if (item.type === 'day') {
      return (
        <View style={styles.dayHeading}>
          <SectionTitle>{formatDay(item.date, today)}</SectionTitle>
        </View>
      );
    }
    return (
      <EventRow
        event={item.event}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        isSelected={item.event.id === selectedEventId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <FlashList
      testID="event-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      ListHeaderComponent={
        query.isFetchNextPageError ? null : <StaleDataBanner query={query} />
      }
      ListFooterComponent={
        <EventListFooter
          hasNextPage={query.hasNextPage}
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onLoad={loadNextPage}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

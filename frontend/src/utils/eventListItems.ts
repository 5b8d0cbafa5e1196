import type { HubEvent } from '../api/types';
import { toHomeDate } from './time';

export type EventListItem =
  | { type: 'day'; key: string; date: Date }
  | {
      type: 'event';
      key: string;
      event: HubEvent;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    };

/** Returns `yyyy-MM-dd` in the hub's zone, whose offset `createdAt` carries. */
function getEventDay(event: HubEvent | undefined): string | undefined {
  return event?.createdAt.slice(0, 10);
}

/**
 * The list keeps its first visible item in place when events arrive. A constant key for the first
 * heading keeps a list that is at the top there, so that a new day is not inserted out of view.
 */
function getHeadingKey(event: HubEvent, eventIndex: number): string {
  return eventIndex === 0 ? 'newest-day' : `day-${getEventDay(event)}`;
}

/** Puts a heading before each day of the hub's zone in newest-first `events`. */
export function buildEventListItems(events: HubEvent[]): EventListItem[] {
  return events.flatMap((event, index): EventListItem[] => {
    const day = getEventDay(event);
    const isFirstOfDay = getEventDay(events[index - 1]) !== day;
    const isLastOfDay = getEventDay(events[index + 1]) !== day;
    const row = { key: event.id, event, isFirstOfDay, isLastOfDay };
    return isFirstOfDay
      ? [
          {
            type: 'day',
            key: getHeadingKey(event, index),
            date: toHomeDate(event.createdAt),
          },
          { type: 'event', ...row },
        ]
      : [{ type: 'event', ...row }];
  });
}

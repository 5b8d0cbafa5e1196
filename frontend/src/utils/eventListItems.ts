import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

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

function isOnDay(event: HubEvent | undefined, date: Date): boolean {
  return !!event && isSameDay(toHomeDate(event.createdAt), date);
}

/**
 * The list keeps its first visible item in place when events arrive. A constant key for the first
 * heading keeps a list that is at the top there, so that a new day is not inserted out of view.
 */
function getHeadingKey(date: Date, eventIndex: number): string {
  return eventIndex === 0 ? 'newest-day' : format(date, 'yyyy-MM-dd');
}

/** Puts a heading before each day of the hub's zone in newest-first `events`. */
export function buildEventListItems(events: HubEvent[]): EventListItem[] {
  return events.flatMap((event, index): EventListItem[] => {
    const date = toHomeDate(event.createdAt);
    const isFirstOfDay = !isOnDay(events[index - 1], date);
    const isLastOfDay = !isOnDay(events[index + 1], date);
    const row = { key: event.id, event, isFirstOfDay, isLastOfDay };
    return isFirstOfDay
      ? [
          { type: 'day', key: getHeadingKey(date, index), date },
          { type: 'event', ...row },
        ]
      : [{ type: 'event', ...row }];
  });
}

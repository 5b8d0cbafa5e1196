import {
  formatDayAndTime,
  formatInlineDayAndTime,
  formatOccurrence,
  formatTime,
  toHomeDate,
  type Instant,
} from '../utils/time';
import { useCurrentHub } from './useHubs';
import { useNow } from './useNow';

/** Formats times that carry no offset of their own in the current home's zone. */
export function useHomeTime() {
  const { utcOffsetMinutes } = useCurrentHub();
  const toDate = (time: Instant) => toHomeDate(time, utcOffsetMinutes);
  const today = toDate(useNow(60_000));
  return {
    today,
    toDate,
    formatOccurrence: (time: Instant) => formatOccurrence(toDate(time), today),
    formatTime: (time: Instant) => formatTime(toDate(time)),
    formatDayAndTime: (time: Instant) => formatDayAndTime(toDate(time), today),
    formatInlineDayAndTime: (time: Instant) =>
      formatInlineDayAndTime(toDate(time), today),
  };
}

export type HomeTime = ReturnType<typeof useHomeTime>;

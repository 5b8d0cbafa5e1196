import type { IrrigationWindow } from '../api/types';
import { formatTimeOfDay } from './time';
import { addToTimeOfDay, getMinuteOfDay, MINUTES_PER_DAY } from './timeOfDay';

/** In display order. `index` is the API's weekday: 0 is Sunday. */
export const WEEKDAYS = [
  { index: 1, name: 'Monday', abbreviation: 'Mon' },
  { index: 2, name: 'Tuesday', abbreviation: 'Tue' },
  { index: 3, name: 'Wednesday', abbreviation: 'Wed' },
  { index: 4, name: 'Thursday', abbreviation: 'Thu' },
  { index: 5, name: 'Friday', abbreviation: 'Fri' },
  { index: 6, name: 'Saturday', abbreviation: 'Sat' },
  { index: 0, name: 'Sunday', abbreviation: 'Sun' },
];

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

export function formatWeekdays(weekdays: number[]) {
  const days = WEEKDAYS.filter(({ index }) => weekdays.includes(index));
  const setName = WEEKDAY_SET_NAMES[days.map(({ index }) => index).join('')];
  return (
    setName ??
    days
      .map((day) => (days.length === 1 ? `${day.name}s` : day.abbreviation))
      .join(', ')
  );
}

export function formatWindowTimes({
  startTime,
  durationMinutes,
}: Omit<IrrigationWindow, 'weekdays'>) {
  const endTime = addToTimeOfDay(startTime, durationMinutes);
  return `${formatTimeOfDay(startTime)} to ${formatTimeOfDay(endTime)}`;
}

/** Returns the minute ranges of `weekday` that windows cover, including those from the day before. */
export function getDaySegments(schedule: IrrigationWindow[], weekday: number) {
  const previousWeekday = (weekday + 6) % 7;
  return schedule.flatMap(({ weekdays, startTime, durationMinutes }) => {
    const start = getMinuteOfDay(startTime);
    const end = start + durationMinutes;
    const segments = [];
    if (weekdays.includes(previousWeekday) && end > MINUTES_PER_DAY) {
      segments.push({ start: 0, end: end - MINUTES_PER_DAY });
    }
    if (weekdays.includes(weekday)) {
      segments.push({ start, end: Math.min(end, MINUTES_PER_DAY) });
    }
    return segments;
  });
}

export function describeSchedule(schedule: IrrigationWindow[]) {
  const [first] = schedule;
  if (!first) return 'No watering times';
  if (schedule.length > 1) return `${schedule.length} watering times`;
  return `${formatWeekdays(first.weekdays)} at ${formatTimeOfDay(first.startTime)}`;
}

/** Equal windows have equal keys, and keys sort by start time. */
function getWindowKey(window: IrrigationWindow) {
  return `${window.startTime} ${window.durationMinutes} ${formatWeekdays(window.weekdays)}`;
}

/** Matches by value, since another member may have reordered `schedule`. */
export function removeWindow(
  schedule: IrrigationWindow[],
  removed: IrrigationWindow,
) {
  return schedule.filter(
    (window) => getWindowKey(window) !== getWindowKey(removed),
  );
}

/** Returns `schedule` with exactly one copy of `added`, sorted by start time. */
export function addWindow(
  schedule: IrrigationWindow[],
  added: IrrigationWindow,
) {
  return [...removeWindow(schedule, added), added].sort((first, second) =>
    getWindowKey(first) < getWindowKey(second) ? -1 : 1,
  );
}

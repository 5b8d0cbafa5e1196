import * as z from 'zod/mini';

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h]?(\d{2}))?(?:([ap])\.?(?:m\.?)?)?$/;

export const MINUTES_PER_DAY = 24 * 60;

function toTimeOfDay(minuteOfDay: number) {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns `HH:mm`, or null for invalid text. Text without AM or PM uses the 24-hour clock. */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const meridiem = match[3];
  if (minute > 59) return null;
  if (!meridiem) return hour > 23 ? null : toTimeOfDay(hour * 60 + minute);
  if (hour < 1 || hour > 12) return null;
  const hourOfDay = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return toTimeOfDay(hourOfDay * 60 + minute);
}

/** Returns the minutes since midnight of an `HH:mm` time. */
export function getMinuteOfDay(timeOfDay: string) {
  const [hour = 0, minute = 0] = timeOfDay.split(':').map(Number);
  return hour * 60 + minute;
}

/** Adds `minutes` to an `HH:mm` time, wrapping at midnight. */
export function addToTimeOfDay(timeOfDay: string, minutes: number) {
  return toTimeOfDay((getMinuteOfDay(timeOfDay) + minutes) % MINUTES_PER_DAY);
}

/** Converts typed text to `HH:mm`. */
export const timeOfDayRule = z.pipe(
  z.pipe(z.string(), z.transform(parseTimeOfDay)),
  z.string('Enter a time such as 2:30 AM or 14:30.'),
);

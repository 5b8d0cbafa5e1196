import { UTCDate } from '@date-fns/utc';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** An RFC 3339 string or Unix milliseconds. */
export type Instant = string | number;

function parseOffsetMinutes(time: Instant): number {
  const [, sign, hours, minutes] =
    /([+-])(\d\d):(\d\d)$/.exec(String(time)) ?? [];
  if (!sign) return 0;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Returns a date whose fields are the home's wall clock at `time`, whatever the phone's zone.
 * Use it to format and to compare days, not as an instant.
 */
export function toHomeDate(
  time: Instant,
  utcOffsetMinutes = parseOffsetMinutes(time),
): Date {
  return new UTCDate(
    new Date(time).getTime() + utcOffsetMinutes * millisecondsInMinute,
  );
}

export function formatTime(date: Date): string {
  return format(date, 'h:mm a');
}

function getRelativeDayName(date: Date, today: Date): string | undefined {
  const dayOffset = differenceInCalendarDays(date, today);
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1];
}

function formatMonthAndDay(date: Date, today: Date): string {
  const isSameYear = date.getFullYear() === today.getFullYear();
  return format(date, isSameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** `Today`, `Yesterday` or `Tuesday, May 18`. */
export function formatDay(date: Date, today: Date): string {
  return (
    getRelativeDayName(date, today) ??
    `${format(date, 'EEEE')}, ${formatMonthAndDay(date, today)}`
  );
}

/** `7:12 AM`, `Yesterday, 2:40 AM` or `May 2, 7:12 AM`. */
export function formatDayAndTime(date: Date, today: Date): string {
  const day = getRelativeDayName(date, today) ?? formatMonthAndDay(date, today);
  return day === 'Today' ? formatTime(date) : `${day}, ${formatTime(date)}`;
}

/** `formatDayAndTime` for the middle of a sentence: `7:12 AM`, `yesterday, 2:40 AM`. */
export function formatInlineDayAndTime(date: Date, today: Date): string {
  return formatDayAndTime(date, today).replace(/^(Yesterday|Tomorrow)/, (day) =>
    day.toLowerCase(),
  );
}

/** Follows a verb: `at 7:12 AM`, `yesterday at 2:40 AM` or `on May 2 at 7:12 AM`. */
export function formatOccurrence(date: Date, today: Date): string {
  const day =
    getRelativeDayName(date, today)?.toLowerCase() ??
    `on ${formatMonthAndDay(date, today)}`;
  return `${day === 'today' ? '' : `${day} `}at ${formatTime(date)}`;
}

/** Formats the API's `HH:mm`. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(toHomeDate(`2000-01-01T${timeOfDay}:00Z`));
}

/** `52 min`, `2 h` or `1 h 5 min`. */
export function formatDuration(minutes: number): string {
  const wholeMinutes = Math.max(Math.round(minutes), 0);
  const hourCount = Math.floor(wholeMinutes / 60);
  const minuteCount = wholeMinutes % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0
    ? `${hourCount} h`
    : `${hourCount} h ${minuteCount} min`;
}

/** `1:59` or `7:59:30`; never negative. */
export function formatCountdown(remainingMs: number): string {
  const date = new UTCDate(Math.max(Math.ceil(remainingMs / 1000), 0) * 1000);
  return format(date, date.getHours() > 0 ? 'H:mm:ss' : 'm:ss');
}

/** `just now` or `3 days ago`. */
export function formatAge(time: Instant, now: number): string {
  const isRecent = now - new Date(time).getTime() < millisecondsInMinute;
  return isRecent
    ? 'just now'
    : formatDistanceStrict(time, now, { addSuffix: true });
}

import type { Units, UsageBucket } from '../api/types';
import {
  convertFromGallons,
  formatFlow,
  formatNumber,
  formatVolume,
} from './units';
import { findHighestBucket, formatBucketStart, getDailyAverage } from './usage';

export const DAY_PATTERN = 'MMM d';
export const HOUR_PATTERN = 'h a';

/** For example "May 18 · 175 gal" or "7 AM · no data". */
export function describeBucket(
  bucket: UsageBucket | undefined,
  pattern: string,
  units: Units,
): string {
  if (!bucket) return '';
  const volume =
    bucket.gallons === null ? 'no data' : formatVolume(bucket.gallons, units);
  return `${formatBucketStart(bucket, pattern)} · ${volume}`;
}

export function describeDailyAverage(days: UsageBucket[], units: Units) {
  const average = getDailyAverage(days);
  if (average === undefined) return 'Your daily average starts tomorrow';
  return `Average ${formatNumber(convertFromGallons(average, units))} ${units} a day`;
}

export function summarizeDays(days: UsageBucket[], units: Units): string {
  const highestDay = findHighestBucket(days);
  const sentences = [
    `Daily usage for the last ${days.length} days`,
    describeDailyAverage(days, units),
    highestDay &&
      `Most on ${formatBucketStart(highestDay, 'MMMM d')}, ${formatVolume(highestDay.gallons, units)}`,
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

/** For example "175 gal · most at 7 AM". `hours` is empty until it has been loaded. */
export function describeDay(
  day: UsageBucket,
  hours: UsageBucket[],
  units: Units,
): string {
  if (day.gallons === null) return 'Nothing was recorded';
  const volume = formatVolume(day.gallons, units);
  const highestHour = findHighestBucket(hours);
  if (!highestHour) return volume;
  return `${volume} · most at ${formatBucketStart(highestHour, HOUR_PATTERN)}`;
}

/** For example "7 AM · 31 gal · peak 2.4 gpm". */
export function describeHour(hour: UsageBucket, units: Units): string {
  const text = describeBucket(hour, HOUR_PATTERN, units);
  return hour.peakGpm
    ? `${text} · peak ${formatFlow(hour.peakGpm, units)}`
    : text;
}

import { format } from 'date-fns/format';

import type { Units, UsageBucket } from '../api/types';
import { toHomeDate } from './time';
import { convertFromGallons } from './units';

type RecordedBucket = UsageBucket & { gallons: number };

export function isRecorded(bucket: UsageBucket): bucket is RecordedBucket {
  return bucket.gallons !== null;
}

/** Formats the start of `bucket` in the hub's zone with a date-fns `pattern`. */
export function formatBucketStart(bucket: UsageBucket, pattern: string) {
  return format(toHomeDate(bucket.bucketStart), pattern);
}

/** Returns `yyyy-MM-dd` in the hub's zone. */
export function getBucketDate(bucket: UsageBucket): string {
  return formatBucketStart(bucket, 'yyyy-MM-dd');
}

export function getBucketVolumes(buckets: UsageBucket[], units: Units) {
  return buckets.map(({ gallons }) =>
    gallons === null ? null : convertFromGallons(gallons, units),
  );
}

/** Returns the first bucket with the highest `field`, or undefined if no water was used. */
export function findHighestBucket(
  buckets: UsageBucket[],
  field: 'gallons' | 'peakGpm' = 'gallons',
) {
  const maxValue = Math.max(0, ...buckets.map((bucket) => bucket[field] ?? 0));
  if (maxValue === 0) return undefined;
  return buckets
    .filter(isRecorded)
    .find((bucket) => bucket[field] === maxValue);
}

/** Averages the recorded days except the last of `days`, which is incomplete. */
export function getDailyAverage(days: UsageBucket[]): number | undefined {
  const completeDays = days.slice(0, -1).filter(isRecorded);
  if (completeDays.length === 0) return undefined;
  const total = completeDays.reduce((sum, { gallons }) => sum + gallons, 0);
  return total / completeDays.length;
}

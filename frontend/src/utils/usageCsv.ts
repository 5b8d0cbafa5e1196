import { unparse } from 'papaparse';

import type { Units, UsageBucket } from '../api/types';
import { convertFromGallons, getFlowUnit } from './units';
import { formatBucketStart, getBucketDate, isRecorded } from './usage';

const FRACTION_DIGITS = 3;

function formatQuantity(gallons: number | null, units: Units) {
  if (gallons === null) return '';
  return Number(convertFromGallons(gallons, units).toFixed(FRACTION_DIGITS));
}

/** The offset tells apart the two rows of the hour that repeats when the clocks go back. */
function formatUtcOffset({ bucketStart }: UsageBucket): string {
  return `UTC${/[+-]\d\d:\d\d$/.exec(bucketStart)?.[0] ?? ''}`;
}

/** One row per hour from the first recorded to the last, with empty quantities in a gap. */
export function buildUsageCsv(hours: UsageBucket[], units: Units): string {
  const recordedFlags = hours.map(isRecorded);
  const exportedHours = hours.slice(
    recordedFlags.indexOf(true),
    recordedFlags.lastIndexOf(true) + 1,
  );
  return unparse({
    fields: [
      'Date',
      'Hour',
      'Time zone',
      `Usage (${units})`,
      `Peak flow (${getFlowUnit(units)})`,
    ],
    data: exportedHours.map((hour) => [
      getBucketDate(hour),
      formatBucketStart(hour, 'HH:mm'),
      formatUtcOffset(hour),
      formatQuantity(hour.gallons, units),
      formatQuantity(hour.peakGpm, units),
    ]),
  });
}

import type { UsageBucket } from '../src/api/types';
import { createFakeBackend, type FakeBackend } from './fakeBackend';

const DAY_MS = 86_400_000;

type Gallons = number | null;

function buildBucket(bucketStart: string, gallons: Gallons): UsageBucket {
  return { bucketStart, gallons, peakGpm: gallons && 2.4 };
}

/** 90 days that end on `lastDate`. `getGallons` receives each date. */
export function buildDays(
  getGallons: (date: string) => Gallons = () => 140,
  { lastDate = '2027-05-24', offset = '-05:00' } = {},
): UsageBucket[] {
  return Array.from({ length: 90 }, (_, index) => {
    const time = Date.parse(lastDate) - (89 - index) * DAY_MS;
    const date = new Date(time).toISOString().slice(0, 10);
    return buildBucket(`${date}T00:00:00${offset}`, getGallons(date));
  });
}

/** The hours of `date` from `firstHour` through `lastHour`, all at one UTC offset. */
export function buildHours(
  date: string,
  getGallons: (hour: number) => Gallons = (hour) => (hour === 7 ? 31 : 2),
  { firstHour = 0, lastHour = 23, offset = '-05:00' } = {},
): UsageBucket[] {
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const hour = firstHour + index;
    const hourText = String(hour).padStart(2, '0');
    return buildBucket(`${date}T${hourText}:00:00${offset}`, getGallons(hour));
  });
}

type UsageFixture = {
  days?: UsageBucket[];
  getHours?: (date: string) => UsageBucket[];
  dayTotal?: number;
};

export function createUsageBackend(
  {
    days = buildDays(),
    getHours = buildHours,
    dayTotal = 86,
  }: UsageFixture = {},
  fields: Partial<FakeBackend> = {},
): FakeBackend {
  const backend = createFakeBackend(fields);
  backend.on('GET /hubs/:hubId/usage', ({ query }) => ({
    timezone: backend.hubs[0]?.timezone,
    buckets:
      query.get('granularity') === 'hour'
        ? getHours(query.get('from') ?? '2027-05-24')
        : days,
    totals: { day: dayTotal, week: 912, month: 3406 },
  }));
  return backend;
}

import { getTimeFromNow, NOW } from '../../test/fixtures';
import {
  formatAge,
  formatCountdown,
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatOccurrence,
  formatTime,
  formatTimeOfDay,
  toHomeDate,
} from './time';

const today = toHomeDate(NOW, -300);

it('uses the offset that a time carries', () => {
  expect(formatTime(toHomeDate('2027-05-24T07:12:00+05:45'))).toBe('7:12 AM');
});

it("converts a UTC time to the home's offset", () => {
  expect(formatTime(toHomeDate('2027-05-24T00:10:00Z', -210))).toBe('8:40 PM');
});

it.each([
  ['2027-05-24T00:00:00-05:00', 'Today', '12:00 AM', 'at 12:00 AM'],
  [
    '2027-05-23T23:59:00-05:00',
    'Yesterday',
    'Yesterday, 11:59 PM',
    'yesterday at 11:59 PM',
  ],
  [
    '2027-05-18T07:12:00-05:00',
    'Tuesday, May 18',
    'May 18, 7:12 AM',
    'on May 18 at 7:12 AM',
  ],
  [
    '2026-12-31T07:12:00-06:00',
    'Thursday, Dec 31, 2026',
    'Dec 31, 2026, 7:12 AM',
    'on Dec 31, 2026 at 7:12 AM',
  ],
])('names the day of %s', (time, ...expected) => {
  const actual = [formatDay, formatDayAndTime, formatOccurrence].map((format) =>
    format(toHomeDate(time), today),
  );

  expect(actual).toEqual(expected);
});

it('formats a time of day', () => {
  expect(formatTimeOfDay('00:30')).toBe('12:30 AM');
});

it.each([
  [52, '52 min'],
  [119.7, '2 h'],
  [65, '1 h 5 min'],
])('formats %f minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [118_200, '1:59'],
  [28_770_000, '7:59:30'],
  [-1_500, '0:00'],
])('counts %i ms down as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [1, 'just now'],
  [-3 * 1440, '3 days ago'],
])('gives the age of a time %i minutes from now', (minutes, expected) => {
  expect(formatAge(getTimeFromNow(minutes), NOW)).toBe(expected);
});

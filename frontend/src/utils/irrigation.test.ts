import {
  addWindow,
  formatWeekdays,
  formatWindowTimes,
  getDaySegments,
} from './irrigation';

const MORNING = { weekdays: [1, 3], startTime: '06:00', durationMinutes: 45 };
const NIGHT = { weekdays: [6], startTime: '23:30', durationMinutes: 60 };

describe('formatWeekdays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[5, 4, 3, 2, 1], 'Weekdays'],
    [[0, 6], 'Weekends'],
    [[2], 'Tuesdays'],
    [[0, 1, 5], 'Mon, Fri, Sun'],
  ])('formats %j as %j', (weekdays, expected) => {
    expect(formatWeekdays(weekdays)).toBe(expected);
  });
});

describe('formatWindowTimes', () => {
  it('shows the start and the end', () => {
    expect(formatWindowTimes(MORNING)).toBe('6:00 AM to 6:45 AM');
  });

  it('shows an end after midnight', () => {
    expect(formatWindowTimes(NIGHT)).toBe('11:30 PM to 12:30 AM');
  });
});

describe('getDaySegments', () => {
  it.each([
    ['a window within its day', 1, [{ start: 360, end: 405 }]],
    ['a day without a window', 2, []],
    ['the part of a window before midnight', 6, [{ start: 1410, end: 1440 }]],
    ["the part of Saturday's window on Sunday", 0, [{ start: 0, end: 30 }]],
  ])('returns %s', (_description, weekday, expected) => {
    expect(getDaySegments([MORNING, NIGHT], weekday)).toEqual(expected);
  });
});

describe('addWindow', () => {
  it('sorts by start time', () => {
    expect(addWindow([NIGHT], MORNING)).toEqual([MORNING, NIGHT]);
  });

  it('keeps one copy of a repeated window', () => {
    const actual = addWindow([{ ...MORNING, weekdays: [3, 1] }], MORNING);
    expect(actual).toEqual([MORNING]);
  });
});

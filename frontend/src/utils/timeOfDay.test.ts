import { addToTimeOfDay, parseTimeOfDay } from './timeOfDay';

describe('parseTimeOfDay', () => {
  it.each([
    ['2:00 AM', '02:00'],
    ['2:00\u202fPM', '14:00'],
    [' 6am ', '06:00'],
    ['7.15 p.m.', '19:15'],
    ['9p', '21:00'],
    ['12:05 am', '00:05'],
    ['12 PM', '12:00'],
    ['14:30', '14:30'],
    ['14h30', '14:30'],
    ['630', '06:30'],
    ['0630', '06:30'],
    ['23', '23:00'],
    ['0', '00:00'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseTimeOfDay(text)).toBe(expected);
  });

  it.each(['', 'soon', '24:00', '2:60', '13 pm', '0 am', '2:5', '-1', '12345'])(
    'rejects %j',
    (text) => {
      expect(parseTimeOfDay(text)).toBeNull();
    },
  );
});

describe('addToTimeOfDay', () => {
  it('carries minutes into hours', () => {
    expect(addToTimeOfDay('05:45', 90)).toBe('07:15');
  });

  it('wraps at midnight', () => {
    expect(addToTimeOfDay('23:30', 45)).toBe('00:15');
  });
});

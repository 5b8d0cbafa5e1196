import {
  findTimeZone,
  formatTimeZone,
  listTimeZones,
  searchTimeZones,
} from './timeZones';

const searchNames = (query) => searchTimeZones(query).map(({ name }) => name);

describe('searchTimeZones', () => {
  it.each([
    ['Houston', 'America/Chicago'],
    ['  sao PAULO ', 'America/Sao_Paulo'],
    ['Zürich', 'Europe/Zurich'],
    ['Zu\u0308rich', 'Europe/Zurich'],
    ['lodz', 'Europe/Warsaw'],
    ['izmir', 'Europe/Istanbul'],
    ['Japan', 'Asia/Tokyo'],
    ['Scotland', 'Europe/London'],
    ['america/los_angeles', 'America/Los_Angeles'],
    ['Calcutta', 'Asia/Kolkata'],
    ['usa pacific time los', 'America/Los_Angeles'],
    ['new york', 'America/New_York'],
  ])('ranks first for %j the zone %s', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  it('lists every zone of a country', () => {
    expect(searchNames('australia')).toEqual(
      expect.arrayContaining(['Australia/Perth', 'Australia/Sydney']),
    );
  });

  it('lists every zone for a blank query', () => {
    expect(searchNames(' ').length).toBeGreaterThan(300);
  });

  it.each(['Atlantis', '東京', '.*['])('finds nothing for %j', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

it('lists the current zone first, then its country', () => {
  const [first, second] = listTimeZones(findTimeZone('America/Los_Angeles'));
  expect([first?.name, second?.country]).toEqual([
    'America/Los_Angeles',
    'United States',
  ]);
});

describe('formatTimeZone', () => {
  it('resolves an alias', () => {
    expect(formatTimeZone('America/Indiana/Knox')).toBe('Central Time');
  });

  it('keeps the name of a zone that is not listed', () => {
    expect(formatTimeZone('UTC')).toBe('UTC');
  });
});

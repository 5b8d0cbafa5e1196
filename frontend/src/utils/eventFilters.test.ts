import { EVENT_FILTERS } from './eventFilters';
import { EVENT_TYPES } from './eventTypes';

it('offers a filter for every event type', () => {
  const actual = new Set(EVENT_FILTERS.flatMap(({ types = [] }) => types));
  expect(actual).toEqual(new Set(Object.keys(EVENT_TYPES)));
});

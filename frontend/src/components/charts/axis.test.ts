import { getAxisMaximum } from './axis';

it.each([
  [[], 2],
  [[null, 0, 0.3], 2],
  [[2.1], 4],
  [[6], 6],
  [[31], 40],
  [[215, 90], 240],
  [[813.8], 1000],
  [[1700], 2000],
])('gives %j an axis up to %d', (values, expected) => {
  expect(getAxisMaximum(values)).toBe(expected);
});

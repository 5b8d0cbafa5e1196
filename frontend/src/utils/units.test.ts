import {
  formatFlow,
  formatFlowValue,
  formatTemperature,
  formatVolume,
  parseDecimal,
} from './units';

it.each([
  [67, 'L', '253.6 L'],
  [67, 'gal', '67 gal'],
  [7.2, 'gal', '7.2 gal'],
  [3406.4, 'gal', '3,406 gal'],
] as const)('formats %f gallons in %s as %s', (gallons, units, expected) => {
  expect(formatVolume(gallons, units)).toBe(expected);
});

it.each([
  [5, 'L', '18.9 L/min'],
  [8, 'gal', '8 gpm'],
  [0.005, 'gal', '0.005 gpm'],
] as const)('formats %f gpm in %s as %s', (gpm, units, expected) => {
  expect(formatFlow(gpm, units)).toBe(expected);
});

it.each([
  [0, '0.0'],
  [0.02, '0.02'],
  [12, '12.0'],
])('formats a live flow of %f as %s', (gpm, expected) => {
  expect(formatFlowValue(gpm, 'gal')).toBe(expected);
});

it('gives Celsius with liters', () => {
  expect(formatTemperature(38, 'L')).toBe('3 °C');
});

it.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['.5', 0.5],
  ['２．５', 2.5],
  ['', null],
  ['1e1', null],
  ['-2', null],
  ['1,2,3', null],
])('parses %j as %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

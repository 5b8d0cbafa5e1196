import { buildHours } from '../../test/usageFixtures';
import { buildUsageCsv } from './usageCsv';

function getRows(hours, units = 'gal') {
  return buildUsageCsv(hours, units).split('\r\n');
}

it('converts the header and the quantities to liters', () => {
  const hours = buildHours('2027-05-24', () => 67, { lastHour: 0 });
  expect(getRows(hours, 'L')).toEqual([
    'Date,Hour,Time zone,Usage (L),Peak flow (L/min)',
    '2027-05-24,00:00,UTC-05:00,253.595,9.084',
  ]);
});

it('leaves a gap empty and drops the hours outside the recording', () => {
  const gallonsByHour = { 1: 1200, 3: 0 };
  const hours = buildHours('2027-05-24', (hour) => gallonsByHour[hour] ?? null);
  expect(getRows(hours).slice(1)).toEqual([
    '2027-05-24,01:00,UTC-05:00,1200,2.4',
    '2027-05-24,02:00,UTC-05:00,,',
    '2027-05-24,03:00,UTC-05:00,0,0',
  ]);
});

it('tells apart the hour that repeats when the clocks go back', () => {
  const hours = ['-04:00', '-05:00'].flatMap((offset) =>
    buildHours('2026-11-01', () => 1, { firstHour: 1, lastHour: 1, offset }),
  );
  expect(getRows(hours).slice(1)).toEqual([
    '2026-11-01,01:00,UTC-04:00,1,2.4',
    '2026-11-01,01:00,UTC-05:00,1,2.4',
  ]);
});

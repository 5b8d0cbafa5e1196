import { buildStepPaths, splitAtGaps } from './flowCurve';

const buildPoints = (...seconds) =>
  seconds.map((second) => ({ time: second * 1000, value: second }));

it('breaks the curve where samples are missing', () => {
  const actual = splitAtGaps(buildPoints(0, 5, 10, 70, 75));
  expect(actual).toEqual([buildPoints(0, 5, 10), buildPoints(70, 75)]);
});

it('holds each value until the next sample', () => {
  const actual = buildStepPaths(
    buildPoints(0, 5),
    (time) => time / 1000,
    (value) => 10 - value,
  );
  expect(actual.line).toBe('M0.0 10.0H0.0V10.0H5.0V5.0');
});

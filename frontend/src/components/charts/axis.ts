/** Round tick intervals, in tenths of a power of ten. */
const INTERVAL_TENTHS = [10, 12, 15, 20, 25, 30, 40, 50, 60, 80];

/** Returns the smallest axis maximum that covers `values` and whose half is a round integer. */
export function getAxisMaximum(values: (number | null)[]): number {
  const minInterval = Math.max(2, ...values.map((value) => value ?? 0)) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval = INTERVAL_TENTHS.map(
    (tenths) => (tenths * magnitude) / 10,
  ).find(
    (candidate) => Number.isInteger(candidate) && candidate >= minInterval,
  );
  return 2 * (interval ?? 10 * magnitude);
}

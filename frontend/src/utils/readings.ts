export type Reading = { label: string; value: string };

/** Returns no reading for a `value` that was not reported. */
export function buildReading<Value>(
  label: string,
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): Reading[] {
  return value == null ? [] : [{ label, value: formatValue(value) }];
}

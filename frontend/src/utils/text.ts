export function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats a payload field that a hub may have left out. */
export function formatIfPresent<Value>(
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): string | undefined {
  return value == null ? undefined : formatValue(value);
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

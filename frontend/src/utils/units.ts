import type { Units } from '../api/types';

const LITERS_PER_GALLON = 3.785;

export function convertFromGallons(gallons: number, units: Units): number {
  return units === 'L' ? gallons * LITERS_PER_GALLON : gallons;
}

export function convertToGallons(value: number, units: Units): number {
  return units === 'L' ? value / LITERS_PER_GALLON : value;
}

export function formatNumber(
  value: number,
  maximumFractionDigits = 0,
  minimumFractionDigits = 0,
): string {
  return value.toLocaleString('en-US', {
    minimumFractionDigits,
    maximumFractionDigits,
  });
}

/** One decimal for liters below 1,000 and gallons below 10; otherwise none. */
export function formatVolumeValue(gallons: number, units: Units): string {
  const value = convertFromGallons(gallons, units);
  return formatNumber(value, value < (units === 'L' ? 1000 : 10) ? 1 : 0);
}

export function formatVolume(gallons: number, units: Units): string {
  return `${formatVolumeValue(gallons, units)} ${units}`;
}

export function getFlowUnit(units: Units): string {
  return units === 'L' ? 'L/min' : 'gpm';
}

/** A `value` below 0.1 gets more fraction digits, so that it does not round to zero. */
function getFlowDigitCount(value: number): number {
  if (value >= 0.1) return 1;
  return value >= 0.01 ? 2 : 3;
}

/** A live reading, always with a decimal so that its width is constant: `0.0`, `2.4`. */
export function formatFlowValue(gpm: number, units: Units): string {
  const value = convertFromGallons(gpm, units);
  return formatNumber(value, Math.min(getFlowDigitCount(value), 2), 1);
}

export function formatFlow(gpm: number, units: Units): string {
  const value = convertFromGallons(gpm, units);
  return `${formatNumber(value, getFlowDigitCount(value))} ${getFlowUnit(units)}`;
}

/** The text with which a flow field starts. */
export function formatFlowInput(gpm: number, units: Units): string {
  return formatNumber(convertFromGallons(gpm, units), units === 'L' ? 1 : 2);
}

/** Uses Celsius when `units` is liters. */
export function formatTemperature(fahrenheit: number, units: Units): string {
  return units === 'L'
    ? `${Math.round(((fahrenheit - 32) * 5) / 9)} °C`
    : `${Math.round(fahrenheit)} °F`;
}

/** Parses an unsigned number with a decimal point or comma; returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? Number(normalizedText)
    : null;
}

import { utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';

import type { Units } from '../api/types';
import { clamp } from './clamp';
import { CODE_LENGTH, normalizeCode } from './code';
import { LIMITS } from './limits';
import {
  convertToGallons,
  formatFlowInput,
  getFlowUnit,
  parseDecimal,
} from './units';

type Range = { min: number; max: number };

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const CODE_PATTERN = new RegExp(`^[0-9A-Z]{${CODE_LENGTH}}$`);

export const emailRule = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, EMAIL_MESSAGE),
    z.maxLength(LIMITS.maxEmailLength, EMAIL_MESSAGE),
  );

export const passwordRule = z.string().check(
  z.refine(
    (password) => [...password].length >= LIMITS.minPasswordLength,
    `Use at least ${LIMITS.minPasswordLength} characters.`,
  ),
  z.refine(
    (password) => utf8ToBytes(password).length <= LIMITS.maxPasswordBytes,
    'That password is too long.',
  ),
);

export const nameRule = z.string().check(
  z.trim(),
  z.minLength(1, 'Enter a name.'),
  z.refine(
    (name) => [...name].length <= LIMITS.maxNameLength,
    `Use ${LIMITS.maxNameLength} characters or fewer.`,
  ),
);

export const codeRule = z
  .string()
  .check(
    z.overwrite(normalizeCode),
    z.regex(CODE_PATTERN, `Enter the ${CODE_LENGTH}-character code.`),
  );

/** Text to number. `parse` returns null for text that the field refuses with `message`. */
function createNumberRule(
  parse: (text: string) => number | null,
  message: string,
) {
  return z.pipe(z.pipe(z.string(), z.transform(parse)), z.number(message));
}

function createIntegerRule({ min, max }: Range, unit: string) {
  return createNumberRule((text) => {
    const value = parseDecimal(text);
    const isValid =
      value !== null && Number.isInteger(value) && value >= min && value <= max;
    return isValid ? value : null;
  }, `Enter a whole number from ${min} to ${max} ${unit}.`);
}

export const maxDurationRule = createIntegerRule(
  LIMITS.maxDurationMin,
  'minutes',
);

export const hardnessRule = createIntegerRule(LIMITS.hardnessGrains, 'grains');

export const irrigationDurationRule = createIntegerRule(
  LIMITS.irrigationDurationMinutes,
  'minutes',
);

/** Text in the user's units to gpm. The text that shows `savedGpm` gives exactly `savedGpm`. */
export function createMaxFlowRule(units: Units, savedGpm: number) {
  const { min, max } = LIMITS.maxFlowGpm;
  const minText = formatFlowInput(min, units);
  const maxText = formatFlowInput(max, units);
  return createNumberRule(
    (text) => {
      const value = parseDecimal(text);
      if (value === Number(formatFlowInput(savedGpm, units))) return savedGpm;
      if (
        value === null ||
        value < Number(minText) ||
        value > Number(maxText)
      ) {
        return null;
      }
      // The bounds are rounded for display, so a converted value may lie just outside the range.
      return clamp(convertToGallons(value, units), min, max);
    },
    `Enter a rate from ${minText} to ${maxText} ${getFlowUnit(units)}.`,
  );
}

/** The length of claim, invitation and reset codes. */
export const CODE_LENGTH = 8;

/** Decodes typed text as Crockford base32 does: any case, no separators, O as 0, I and L as 1. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .slice(0, CODE_LENGTH);
}

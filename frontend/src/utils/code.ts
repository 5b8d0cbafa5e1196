/** The length of claim, invitation and reset codes. */
export const CODE_LENGTH = 8;

/** Drops separators and upper-cases `text`. The server maps I, L and O to digits. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .slice(0, CODE_LENGTH);
}

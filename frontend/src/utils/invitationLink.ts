import { normalizeCode } from './code';

const INVITATION_LINK = /^mainstay:\/\/join\/?\?(?:.*&)?code=([\w-]+)/i;

/** Returns the code of an invitation link, or undefined for any other URL. */
export function parseInvitationCode(url: string): string | undefined {
  const code = INVITATION_LINK.exec(url)?.[1];
  return code && normalizeCode(code);
}

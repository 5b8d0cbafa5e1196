import { ApiError, CommandError, type ApiErrorCode } from '../api/errors';
import { LIMITS } from './limits';

const UNKNOWN_ERROR_TEXT = 'Something went wrong. Try again.';
const UNTRUSTED_HUB_TEXT = "Couldn't connect to your hub. Try again.";

const ERROR_TEXT: Record<ApiErrorCode | CommandError['code'], string> = {
  timeout: 'This is taking too long. Check your connection and try again.',
  network: "Can't connect. Check your internet connection and try again.",
  unavailable: 'Mainstay is unavailable right now. Try again in a moment.',
  internal: UNKNOWN_ERROR_TEXT,
  method_not_allowed: UNKNOWN_ERROR_TEXT,
  command_id_conflict: UNKNOWN_ERROR_TEXT,
  signature_invalid: UNTRUSTED_HUB_TEXT,
  timestamp_out_of_range: UNTRUSTED_HUB_TEXT,
  invalid_argument: "That wasn't accepted. Check what you entered.",
  payload_too_large: "That's too long. Shorten it and try again.",
  invalid_credentials: "That e-mail and password don't match.",
  unauthenticated: 'Sign in again to continue.',
  permission_denied: "Only the home's owner can do that.",
  not_found: "That's no longer available.",
  rate_limited: 'Too many tries.',
  email_already_registered: 'There is already an account with this e-mail.',
  claim_code_rejected: 'Code not accepted',
  claim_locked: 'Too many wrong codes. This hub is locked for 15 minutes.',
  hub_already_claimed:
    'This hub is already set up. Ask its owner to invite you.',
  invitation_code_rejected:
    'That code is wrong or has expired. Ask for a new invitation.',
  reset_code_rejected: 'That code is wrong or has expired.',
  already_member: 'Already a member of this home.',
  member_limit_reached: `A home can have up to ${LIMITS.maxMemberCount} members.`,
  remote_disabled: 'Remote access is off. Join your home Wi-Fi and try again.',
  hub_offline: 'Your hub is offline. Check its power and Wi-Fi.',
  leak_alert_active: 'Clear the leak alert first',
  expired: "Hub didn't respond",
  no_valve: 'No valve is paired with this hub.',
  stale_close_count:
    'The water was shut off again just now. Check why before you reopen.',
  detector_wet: 'A leak detector is still wet.',
  valve_closed: 'Open the valve first.',
  device_not_found: 'That device is no longer paired.',
  device_offline: 'That device is offline. Check its power or battery.',
  device_fault: 'That device has a fault. Check it and try again.',
  device_limit_reached: `A hub holds up to ${LIMITS.maxDeviceCount} devices. Remove one first.`,
  cycle_in_progress: 'This device already has a cycle running or scheduled.',
  cycle_not_found: 'That cycle has already ended.',
  cycle_not_cancelable: "This device can't stop a cycle once it has started.",
};

function getRetryAdvice(retryAfterSeconds = 60): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount > 1
    ? `Try again in ${minuteCount} minutes.`
    : 'Try again in a minute.';
}

/** The user's text for any thrown value. An error's own `message` is never shown. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError || error instanceof CommandError)) {
    return UNKNOWN_ERROR_TEXT;
  }
  if (error.code === 'rate_limited') {
    return `${ERROR_TEXT.rate_limited} ${getRetryAdvice(error.details.retryAfterSeconds)}`;
  }
  // A newer server or hub may send a code that this version does not know.
  return ERROR_TEXT[error.code] ?? UNKNOWN_ERROR_TEXT;
}

import { ApiError } from '../../api/errors';
import { RequestError } from '../auth/RequestError';
import { Banner, InlineError } from '../common';

type Props = { error: Error | null; serial: string };

function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function describeRemainingAttempts(attemptCount: number | undefined) {
  if (attemptCount === undefined) return undefined;
  if (attemptCount === 0) return 'No tries left';
  return `${formatCount(attemptCount, 'try', 'tries')} left`;
}

const LOCKOUT_SECONDS = 15 * 60;

export function ClaimError({ error, serial }: Props) {
  if (!(error instanceof ApiError)) return <RequestError error={error} />;
  const { remainingAttempts, retryAfterSeconds = LOCKOUT_SECONDS } =
    error.details;

  switch (error.code) {
    case 'claim_code_rejected':
      return (
        <InlineError
          message="Code not accepted"
          detail={describeRemainingAttempts(remainingAttempts)}
        />
      );
    case 'claim_locked':
      return (
        <Banner
          tone="error"
          icon="lock-clock"
          title={`Locked for ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute', 'minutes')}`}
          message="Too many wrong codes were tried for this hub. Check its label and try again then."
        />
      );
    case 'not_found':
      return (
        <InlineError
          message={`No hub has the serial number ${serial}.`}
          detail="Go back and check it."
        />
      );
    case 'hub_already_claimed':
      return null;
    default:
      return <RequestError error={error} />;
  }
}

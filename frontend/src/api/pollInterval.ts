import { ApiError } from './errors';

/** Bounds how long a leak can stay off the screen. */
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns a `refetchInterval` of `intervalMs`, or of the last response's `Retry-After` if longer. */
export function createPollInterval(intervalMs: number) {
  return ({ state: { error } }: { state: { error: Error | null } }): number => {
    const retryAfterSeconds =
      error instanceof ApiError ? (error.details.retryAfterSeconds ?? 0) : 0;
    return Math.max(
      intervalMs,
      Math.min(retryAfterSeconds * 1000, MAX_RETRY_DELAY_MS),
    );
  };
}

import { ApiError } from './errors';

/**
 * Runs `exchange`, which sends a request and reads its body, with a signal that aborts after
 * `timeoutMs`. Any failure becomes an `ApiError` with the code `timeout` or `network`.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  exchange: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await exchange(controller.signal);
  } catch (error) {
    // Expo's fetch rejects with the same error type on abort and on a network failure.
    throw controller.signal.aborted
      ? new ApiError('timeout', `no response: timeoutMs=${timeoutMs}`)
      : new ApiError('network', `request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

import type { ErrorCode, ErrorDetails } from '../src/api/types';

export type Availability = 'up' | 'down' | 'hanging';

export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

export function createErrorReply(
  status: number,
  code: ErrorCode,
  details?: ErrorDetails,
): Reply {
  return new Reply(status, { code, message: `scripted ${code}`, details });
}

export function toReply(result: unknown): Reply {
  if (result instanceof Reply) return result;
  return new Reply(result === undefined ? 204 : 200, result);
}

/** Rejects as `fetch` does: at once when the host is down, on abort when it hangs. */
export function respondWhenAvailable(
  availability: Availability,
  signal: AbortSignal | null | undefined,
  respond: () => Promise<Response>,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new TypeError('Network request failed'));
    signal?.addEventListener('abort', fail);
    if (availability === 'down') fail();
    if (availability === 'up') respond().then(resolve, reject);
  });
}

/** Returns the values of the `:name` segments of `pattern`, or null if `route` does not match. */
export function matchRoute(
  pattern: string,
  route: string,
): Record<string, string> | null {
  const match = new RegExp(
    `^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(route);
  return match && { ...match.groups };
}

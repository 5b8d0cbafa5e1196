import type {
  CommandErrorCode,
  ErrorBody,
  ErrorCode,
  ErrorDetails,
} from './types';

export type ApiErrorCode = ErrorCode | 'timeout' | 'network';

/** A failed request to the server or the hub. `status` is absent when there was no response. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status?: number,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** A command that the hub refused or did not acknowledge before its deadline. */
export class CommandError extends Error {
  override name = 'CommandError';

  constructor(readonly code: CommandErrorCode | 'expired') {
    super(`command was not acknowledged: code=${code}`);
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** A body without a `code` comes from a proxy, so the server is treated as unavailable. */
export function createResponseError(
  { status, headers }: Response,
  body: unknown,
): ApiError {
  const { code, message, details }: ErrorBody = isErrorBody(body)
    ? body
    : { code: 'unavailable', message: `no error body: status=${status}` };
  const retryAfterSeconds = Number(headers.get('Retry-After'));
  return new ApiError(
    code,
    message,
    status,
    retryAfterSeconds > 0 ? { ...details, retryAfterSeconds } : details,
  );
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'network', 'unavailable');
}

import createClient from 'openapi-fetch';

import { getServices } from '../services';
import { setServerStatus } from '../stores/connection';
import { endSession, useSessionStore } from '../stores/session';
import { ApiError, createResponseError, isUnreachableError } from './errors';
import type { paths } from './generated/server';
import { runWithTimeout } from './timeout';

const SERVER_TIMEOUT_MS = 10_000;

export const client = createClient<paths>({
  fetch: (request) => fetch(request),
});

type RequestDefaults = {
  baseUrl: string;
  headers: { Authorization?: string };
  signal: AbortSignal;
};

type ClientResult<Data> = { data?: Data; error?: unknown; response: Response };

type RequestOptions = {
  timeoutMs?: number;
  /** Replaces the session's token; a 401 then leaves the session as it is. */
  token?: string;
  /** The text that Sign in shows when this request ends the session. */
  signOutNotice?: string;
};

/**
 * Runs one `client` call with the server's URL, the bearer header and a timeout. Returns the body
 * or throws an `ApiError`. Only a 401 ends the session.
 */
export async function requestServer<Data>(
  call: (defaults: RequestDefaults) => Promise<ClientResult<Data>>,
  options: RequestOptions = {},
): Promise<Data> {
  const { session, generation } = useSessionStore.getState();
  const token = options.token ?? session?.token;
  const usesSession = !options.token && session !== null;
  const hasSessionEnded = () =>
    usesSession && useSessionStore.getState().generation !== generation;

  try {
    const { data, error, response } = await runWithTimeout(
      options.timeoutMs ?? SERVER_TIMEOUT_MS,
      (signal) =>
        call({
          baseUrl: getServices().serverUrl,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          signal,
        }),
    );
    if (hasSessionEnded()) {
      throw new ApiError('unauthenticated', 'session ended before response');
    }
    if (response.status === 401 && usesSession) {
      endSession(options.signOutNotice ?? 'Sign in again to continue.');
    }
    if (!response.ok) throw createResponseError(response, error);
    setServerStatus('reachable');
    return data as Data;
  } catch (error) {
    setServerStatus(isUnreachableError(error) ? 'unreachable' : 'reachable');
    throw error;
  }
}

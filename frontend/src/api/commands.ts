import { client, requestServer } from './client';
import type { CommandRequest } from './types';

const COMMAND_NOT_SENT_NOTICE =
  'You were signed out, so the command was not sent. Sign in and try again.';

export function createCommand(
  hubId: string,
  request: CommandRequest,
  timeoutMs: number,
) {
  return requestServer(
    (defaults) =>
      client.POST('/hubs/{hubId}/commands', {
        ...defaults,
        params: { path: { hubId } },
        body: request,
      }),
    { timeoutMs, signOutNotice: COMMAND_NOT_SENT_NOTICE },
  );
}

export function getCommand(commandId: string, timeoutMs: number) {
  return requestServer(
    (defaults) =>
      client.GET('/commands/{commandId}', {
        ...defaults,
        params: { path: { commandId } },
      }),
    { timeoutMs },
  );
}

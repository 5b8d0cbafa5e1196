import { uuid } from 'expo-modules-core';

import { createCommand, getCommand } from '../api/commands';
import {
  ApiError,
  CommandError,
  hasErrorCode,
  isUnreachableError,
} from '../api/errors';
import { createLocalCommand } from '../api/localHub';
import type { Command, CommandArgs, CommandKind } from '../api/types';
import { getHubNow, getNow } from '../stores/clock';
import { useConnectionStore, type RouteName } from '../stores/connection';
import { getLocalHub } from '../stores/localAccess';
import { useSessionStore } from '../stores/session';

const COMMAND_LIFETIME_MS = 30_000;
const POLL_INTERVAL_MS = 1_000;
const RELAY_TIMEOUT_MS = 5_000;

/** One command on its way to the hub. Both routes share its `id` and `deadline`. */
type Delivery = {
  hubId: string;
  request: { id: string; kind: CommandKind; args: CommandArgs };
  /** On the phone's clock. */
  deadline: number;
  isSentLocally: boolean;
  isRelayed: boolean;
};

/** `now` is the time on the recipient's clock. */
function buildRequest({ request, deadline }: Delivery, now: number) {
  const expiresAt = new Date(now + deadline - Date.now()).toISOString();
  return { ...request, expiresAt };
}

function isFinished(command: Command | null): command is Command {
  return !!command && command.state !== 'queued' && command.state !== 'sent';
}

/** Returns null when there is no local result. The hub answers a repeat with its first result. */
async function tryLocalRoute(delivery: Delivery): Promise<Command | null> {
  const { hubId } = delivery;
  const { networkKind, checks } = useConnectionStore.getState();
  const hub = getLocalHub(hubId);
  if (!hub || networkKind !== 'wifi' || !checks[hubId]?.local?.isSuccessful) {
    return null;
  }
  delivery.isSentLocally = true;
  try {
    return await createLocalCommand(hub, () =>
      buildRequest(delivery, getHubNow(hubId)),
    );
  } catch (error) {
    if (hasErrorCode(error, 'invalid_argument', 'permission_denied')) {
      throw error;
    }
    return null;
  }
}

/** Returns null when the failure is temporary or the hub may have the command already. */
async function tryRelayRoute(delivery: Delivery): Promise<Command | null> {
  try {
    if (delivery.isRelayed) {
      return await getCommand(delivery.request.id, RELAY_TIMEOUT_MS);
    }
    if (Date.now() >= delivery.deadline) return null;
    const request = buildRequest(delivery, getNow());
    const command = await createCommand(
      delivery.hubId,
      request,
      RELAY_TIMEOUT_MS,
    );
    delivery.isRelayed = true;
    return command;
  } catch (error) {
    const isTemporary =
      isUnreachableError(error) ||
      hasErrorCode(error, 'rate_limited', 'internal');
    const isRelayClosed = hasErrorCode(error, 'remote_disabled', 'hub_offline');
    if (isTemporary || (isRelayClosed && delivery.isSentLocally)) return null;
    throw error;
  }
}

function getResult(command: Command, route: RouteName) {
  if (command.state === 'acked') return { command, route };
  throw new CommandError(command.errorCode ?? 'expired');
}

/**
 * Sends a command over the local route if it works, otherwise over the relay, and resolves when
 * the hub acknowledges it. Throws a `CommandError` for a refusal or expiry, or an `ApiError`.
 */
export async function deliverCommand(
  hubId: string,
  kind: CommandKind,
  args: CommandArgs = {},
): Promise<{ command: Command; route: RouteName }> {
  const delivery: Delivery = {
    hubId,
    request: { id: uuid.v4(), kind, args },
    deadline: Date.now() + COMMAND_LIFETIME_MS,
    isSentLocally: false,
    isRelayed: false,
  };
  const { generation } = useSessionStore.getState();
  for (;;) {
    if (useSessionStore.getState().generation !== generation) {
      throw new ApiError('unauthenticated', 'session ended before delivery');
    }
    // The relay is read once more after the deadline, which may have passed in the background.
    const isLastAttempt = Date.now() >= delivery.deadline;
    const localResult = isLastAttempt ? null : await tryLocalRoute(delivery);
    if (isFinished(localResult)) return getResult(localResult, 'local');

    const relayResult = await tryRelayRoute(delivery);
    if (isFinished(relayResult)) return getResult(relayResult, 'relay');

    if (isLastAttempt) throw new CommandError('expired');
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

import { useMutation } from '@tanstack/react-query';

import { ApiError, CommandError } from '../api/errors';
import {
  getHubQueryKey,
  queryClient,
  refreshHubQueries,
} from '../api/queryClient';
import type { Command, CommandArgs, CommandKind, Hub } from '../api/types';
import { deliverCommand } from '../connection/commands';
import {
  getLocalStateQuery,
  getServerStateQuery,
} from '../connection/hubQueries';
import type { RouteName } from '../stores/connection';
import { useHomeStore } from '../stores/home';
import { getErrorText } from '../utils/errorText';
import { showToast } from '../utils/toast';
import { useCurrentHub } from './useHubs';

export type CommandFailureCode = CommandError['code'] | ApiError['code'];

export type CommandInput = {
  kind: CommandKind;
  args?: CommandArgs;
  successMessage?: string;
  /** Replaces `successMessage` when the acknowledgement only starts the action. */
  progressMessage?: string;
  /** Failures that the caller presents itself; they get no toast. */
  handledErrorCodes?: CommandFailureCode[];
};

type CommandOutcome =
  | { isAcked: true; command: Command }
  | { isAcked: false; errorCode: CommandFailureCode };

/** Polls `route` anew: a poll that is already running may predate the command. */
async function refreshState(hubId: string, route: RouteName): Promise<void> {
  await queryClient.cancelQueries({
    queryKey: getHubQueryKey(
      hubId,
      route === 'local' ? 'localState' : 'serverState',
    ),
  });
  await (route === 'local'
    ? queryClient.prefetchQuery({ ...getLocalStateQuery(hubId), staleTime: 0 })
    : queryClient.prefetchQuery({
        ...getServerStateQuery(hubId),
        staleTime: 0,
      }));
}

async function runCommand(
  { id: hubId, name: homeName }: Hub,
  {
    kind,
    args,
    successMessage,
    progressMessage,
    handledErrorCodes,
  }: CommandInput,
): Promise<CommandOutcome> {
  const { selectedHubId } = useHomeStore.getState();
  // A result that arrives after a switch of homes names the home that it concerns.
  const getToastMessage = () =>
    useHomeStore.getState().selectedHubId === selectedHubId
      ? undefined
      : homeName;
  try {
    const { command, route } = await deliverCommand(hubId, kind, args);
    await refreshState(hubId, route);
    void refreshHubQueries(hubId, 'alerts');
    void refreshHubQueries(hubId, 'events');
    if (successMessage) showToast('success', successMessage, getToastMessage());
    if (progressMessage) showToast('info', progressMessage, getToastMessage());
    return { isAcked: true, command };
  } catch (error) {
    const isCoded = error instanceof CommandError || error instanceof ApiError;
    const errorCode = isCoded ? error.code : 'internal';
    // Sign in explains an ended session.
    const isExplained =
      errorCode === 'unauthenticated' || handledErrorCodes?.includes(errorCode);
    if (!isExplained)
      showToast('error', getErrorText(error), getToastMessage());
    void refreshHubQueries(hubId);
    return { isAcked: false, errorCode };
  }
}

/** `sendCommand` never throws. It toasts the result and resolves after the state is refreshed. */
export function useCommand() {
  const hub = useCurrentHub();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: CommandInput) => runCommand(hub, input),
  });
  return { sendCommand: mutateAsync, isPending };
}

import { useMutation } from '@tanstack/react-query';

import { createPollInterval } from '../api/pollInterval';
import { inviteMember, listMembers, removeMember } from '../api/members';
import { getHubQueryKey, queryClient } from '../api/queryClient';
import { useCurrentHub } from './useHubs';
import { useScreenQuery } from './useScreenQuery';

const INVITATION_POLL_INTERVAL_MS = 10_000;

const getMembersKey = (hubId: string) => getHubQueryKey(hubId, 'members');

const refreshMembers = (hubId: string) =>
  queryClient.invalidateQueries({ queryKey: getMembersKey(hubId) });

/** Owner only. Polls while an invitation is pending, so that its acceptance appears. */
export function useMembers() {
  const hubId = useCurrentHub().id;
  return useScreenQuery({
    queryKey: getMembersKey(hubId),
    queryFn: () => listMembers(hubId),
    refetchInterval: (query) =>
      !!query.state.data?.some(({ status }) => status === 'pending') &&
      createPollInterval(INVITATION_POLL_INTERVAL_MS)(query),
  });
}

/** Inviting a pending address again replaces its code. */
export function useInviteMember() {
  const hubId = useCurrentHub().id;
  return useMutation({
    mutationFn: (email: string) => inviteMember(hubId, email),
    onSettled: () => refreshMembers(hubId),
  });
}

export function useRemoveMember() {
  const hubId = useCurrentHub().id;
  return useMutation({
    mutationFn: (memberId: string) => removeMember(hubId, memberId),
    onSettled: () => refreshMembers(hubId),
  });
}

import { useMutation } from '@tanstack/react-query';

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
    refetchInterval: ({ state }) =>
      !!state.data?.some(({ status }) => status === 'pending') &&
      INVITATION_POLL_INTERVAL_MS,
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

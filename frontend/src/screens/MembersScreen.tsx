import { useState } from 'react';

import {
  EmptyState,
  FloatingAddButton,
  Screen,
  Skeleton,
} from '../components/common';
import { QueryView } from '../components/connection/QueryView';
import { InviteSheet } from '../components/settings/members/InviteSheet';
import { MemberList } from '../components/settings/members/MemberList';
import { useIsServerReachable } from '../hooks/useConnection';
import { useMembers } from '../hooks/useMembers';

export function MembersScreen() {
  const query = useMembers();
  const isServerReachable = useIsServerReachable();
  const [isInviting, setIsInviting] = useState(false);
  const isShared = (query.data?.length ?? 0) > 1;
  const inviteAction = {
    label: 'Invite someone',
    disabled: !isServerReachable,
    onPress: () => setIsInviting(true),
  };
  return (
    <Screen
      onRefresh={query.refetch}
      floatingButton={isShared && <FloatingAddButton {...inviteAction} />}
    >
      <QueryView query={query} skeleton={<Skeleton heights={[130]} />}>
        {(members) =>
          isShared ? (
            <MemberList members={members} />
          ) : (
            <EmptyState
              icon="account-multiple-plus"
              title="It's just you so far"
              message="Invite the people you live with, so they can hear about a leak and stop it too."
              action={inviteAction}
            />
          )
        }
      </QueryView>
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

import { useState } from 'react';

import type { Member } from '../../../api/types';
import { useIsServerReachable } from '../../../hooks/useConnection';
import { useRemoveMember } from '../../../hooks/useMembers';
import { showResultToast } from '../../../utils/showResultToast';
import { ConfirmSheet, IconButton, ListRow } from '../../common';

export function ActiveMemberRow({ member }: { member: Member }) {
  const isServerReachable = useIsServerReachable();
  const removal = useRemoveMember();
  const [isConfirming, setIsConfirming] = useState(false);
  if (member.role === 'owner') {
    return <ListRow icon="crown" title={member.email} subtitle="Owner (you)" />;
  }
  return (
    <>
      <ListRow
        icon="account"
        title={member.email}
        subtitle="Member"
        trailing={
          <IconButton
            icon="account-remove-outline"
            color="muted"
            label={`Remove ${member.email}`}
            disabled={!isServerReachable}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        icon="account-remove"
        title="Remove this member?"
        message={`${member.email} will no longer see this home, get its alerts or work its valve.`}
        confirmLabel="Remove member"
        destructive
        loading={removal.isPending}
        onConfirm={() =>
          showResultToast(removal.mutateAsync(member.id), 'Member removed')
        }
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

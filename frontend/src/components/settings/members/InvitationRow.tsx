import { useState } from 'react';

import type { Member } from '../../../api/types';
import { useIsServerReachable } from '../../../hooks/useConnection';
import { useHomeTime } from '../../../hooks/useHomeTime';
import { useInviteMember, useRemoveMember } from '../../../hooks/useMembers';
import { useNow } from '../../../hooks/useNow';
import { showResultToast } from '../../../utils/showResultToast';
import { Button, ListRow, Sheet } from '../../common';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function InvitationRow({ member }: { member: Member }) {
  const { id, email, expiresAt } = member;
  const isServerReachable = useIsServerReachable();
  const { formatInlineDayAndTime } = useHomeTime();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const invitation = useInviteMember();
  const removal = useRemoveMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isValid = !!expiresAt && Date.parse(expiresAt) > now;

  const closeSheet = () => setIsSheetOpen(false);
  async function resendInvitation() {
    const request = invitation.mutateAsync(email);
    if (await showResultToast(request, 'Invitation sent again')) closeSheet();
  }

  return (
    <>
      <ListRow
        icon={isValid ? 'email-fast-outline' : 'email-alert-outline'}
        tone={isValid ? 'neutral' : 'warning'}
        title={email}
        subtitle={
          isValid
            ? `Pending until ${formatInlineDayAndTime(expiresAt)}`
            : 'Expired. Send it again.'
        }
        disabled={!isServerReachable}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        icon="email-fast-outline"
        title="Invitation"
        message={`${email} hasn't joined yet. Sending it again gives them a new code and cancels the old one.`}
        onDismiss={closeSheet}
      >
        <Button
          label="Resend invitation"
          loading={invitation.isPending}
          disabled={removal.isPending}
          onPress={resendInvitation}
        />
        <Button
          label="Revoke invitation"
          variant="dangerOutlined"
          loading={removal.isPending}
          disabled={invitation.isPending}
          onPress={() =>
            showResultToast(removal.mutateAsync(id), 'Invitation revoked')
          }
        />
        <Button label="Cancel" variant="outlined" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

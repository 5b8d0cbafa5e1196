import { useInviteMember } from '../../../hooks/useMembers';
import { getErrorText } from '../../../utils/errorText';
import { emailRule } from '../../../utils/fieldRules';
import { showToast } from '../../../utils/toast';
import { TextEditSheet } from '../../common';

type Props = { visible: boolean; onClose: () => void };

export function InviteSheet({ visible, onClose }: Props) {
  const invitation = useInviteMember();

  function closeSheet() {
    invitation.reset();
    onClose();
  }

  function sendInvitation(email: string) {
    invitation.mutate(email, {
      onSuccess: () => {
        showToast('success', 'Invitation sent', email);
        closeSheet();
      },
    });
  }

  return (
    <TextEditSheet
      visible={visible}
      title="Invite someone"
      message="We'll e-mail them a code to join this home. It works once and lasts 7 days."
      label="E-mail"
      initialValue=""
      schema={emailRule}
      inputProps={{
        icon: 'email-outline',
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      saveLabel="Send invitation"
      loading={invitation.isPending}
      error={invitation.error ? getErrorText(invitation.error) : undefined}
      onSave={sendInvitation}
      onDismiss={closeSheet}
    />
  );
}

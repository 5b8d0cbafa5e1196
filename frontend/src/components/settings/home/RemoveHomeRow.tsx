import { useState } from 'react';

import { useIsServerReachable } from '../../../hooks/useConnection';
import { useCurrentHub } from '../../../hooks/useHubs';
import { useRemoveHome } from '../../../hooks/useRemoveHome';
import { getErrorText } from '../../../utils/errorText';
import { ConfirmSheet, ListRow } from '../../common';
import { ReleaseEffects } from './ReleaseEffects';

const CONTENT = {
  owner: {
    icon: 'home-remove',
    verb: 'Remove',
    subtitle: 'Erases its history and frees the hub',
    message: "This can't be undone.",
  },
  member: {
    icon: 'home-export-outline',
    verb: 'Leave',
    subtitle: 'Stops its alerts on all your phones',
    message:
      "You'll stop getting its alerts and can't work its valve. To come back, you'll need a new invitation.",
  },
} as const;

export function RemoveHomeRow() {
  const { name, role } = useCurrentHub();
  const isServerReachable = useIsServerReachable();
  const removal = useRemoveHome();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, verb, subtitle, message } = CONTENT[role];

  function closeSheet() {
    removal.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone="error"
        title={`${verb} this home`}
        titleColor="error"
        subtitle={subtitle}
        disabled={!isServerReachable}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon={icon}
        title={`${verb} ${name}?`}
        message={message}
        confirmLabel={`${verb} this home`}
        destructive
        loading={removal.isPending}
        error={removal.error ? getErrorText(removal.error) : undefined}
        onConfirm={() => removal.mutate()}
        onDismiss={closeSheet}
      >
        {role === 'owner' && <ReleaseEffects />}
      </ConfirmSheet>
    </>
  );
}

import { useState } from 'react';

import { signOut } from '../../../connection/session';
import { ConfirmSheet, ListRow } from '../../common';

export function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        chevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        icon="logout"
        title="Sign out?"
        message="This phone won't tell you about a leak until you sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

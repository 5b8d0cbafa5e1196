import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the enclosing screen is closed while it has unsaved edits. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function discardEdits() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      visible={!!blockedAction}
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="They haven't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardEdits}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}

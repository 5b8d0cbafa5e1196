import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { DISCARD_QUESTION } from './discardQuestion';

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
      {...DISCARD_QUESTION}
      destructive
      onConfirm={discardEdits}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}

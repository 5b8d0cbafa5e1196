import { useState } from 'react';

import { useIsServerReachable } from '../../../hooks/useConnection';
import { useCurrentHub } from '../../../hooks/useHubs';
import { useUpdateHub } from '../../../hooks/useUpdateHub';
import { nameRule } from '../../../utils/fieldRules';
import { showResultToast } from '../../../utils/showResultToast';
import { ListRow, TextEditSheet } from '../../common';

export function HomeNameRow() {
  const hub = useCurrentHub();
  const isServerReachable = useIsServerReachable();
  const { mutateAsync: updateHub, isPending } = useUpdateHub();
  const [isEditing, setIsEditing] = useState(false);

  async function renameHome(name: string) {
    const isSaved = await showResultToast(updateHub({ name }), 'Home renamed');
    if (isSaved) setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon="pencil-outline"
        title="Rename"
        disabled={!isServerReachable}
        onPress={() => setIsEditing(true)}
      />
      <TextEditSheet
        visible={isEditing}
        title="Rename this home"
        message="Everyone in the home sees this name, in the app and in alerts."
        label="Home name"
        initialValue={hub.name}
        schema={nameRule}
        inputProps={{ autoCapitalize: 'words' }}
        loading={isPending}
        onSave={renameHome}
        onDismiss={() => setIsEditing(false)}
      />
    </>
  );
}

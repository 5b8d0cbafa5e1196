import { useState } from 'react';

import type { Device } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useDeviceRename } from '../../hooks/useDeviceRename';
import { nameRule } from '../../utils/fieldRules';
import { ListRow, TextEditSheet } from '../common';

export function RenameDeviceRow({ device }: { device: Device }) {
  const isHubReachable = useIsHubReachable();
  const { renameDevice, isPending } = useDeviceRename(device);
  const [isEditing, setIsEditing] = useState(false);

  async function saveName(name: string) {
    if (await renameDevice(name, 'Device renamed')) setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon="pencil-outline"
        title="Rename"
        disabled={!isHubReachable}
        onPress={() => setIsEditing(true)}
      />
      <TextEditSheet
        visible={isEditing}
        title="Rename device"
        message="Alerts use this name, so say where it is."
        label="Name"
        initialValue={device.name}
        schema={nameRule}
        inputProps={{ autoCapitalize: 'sentences' }}
        loading={isPending}
        onSave={saveName}
        onDismiss={() => setIsEditing(false)}
      />
    </>
  );
}

import type { Device } from '../api/types';
import { useCommand } from './useCommand';

export function useDeviceRename(device: Device) {
  const { sendCommand, isPending } = useCommand();

  /** Resolves with whether the device has `name`. An unchanged name sends no command. */
  async function renameDevice(name: string, successMessage?: string) {
    if (name === device.name) return true;
    const { isAcked } = await sendCommand({
      kind: 'rename_device',
      args: { deviceId: device.id, name },
      successMessage,
    });
    return isAcked;
  }

  return { renameDevice, isPending };
}

import type { SettingsUpdate } from '../api/types';
import { useCommand } from './useCommand';
import { useIsHubReachable } from './useConnection';
import { useReportedState } from './useReportedState';

/** The settings that the hub last reported, or undefined if it has reported none. */
export function useHubSettings() {
  return useReportedState((state) => state.settings) ?? undefined;
}

export function useSaveSettings() {
  const { sendCommand, isPending } = useCommand();
  const canSave = useIsHubReachable();

  /** Shows a toast with the result. Resolves with true once the hub acknowledges. */
  async function saveSettings(args: SettingsUpdate, successMessage: string) {
    const { isAcked } = await sendCommand({
      kind: 'update_settings',
      args,
      successMessage,
    });
    return isAcked;
  }

  return { saveSettings, isSaving: isPending, canSave };
}

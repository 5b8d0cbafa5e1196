import { useState } from 'react';

import { useSaveSettings } from '../../../hooks/useHubSettings';
import { ConfirmSheet, SwitchRow } from '../../common';

export function ProtectModeRow({ isEnabled }: { isEnabled: boolean }) {
  const { saveSettings, isSaving, canSave } = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function saveProtectMode(protectMode: boolean) {
    setIsConfirming(false);
    return saveSettings(
      { protectMode },
      `Protect Mode is ${protectMode ? 'on' : 'off'}`,
    );
  }

  return (
    <>
      <SwitchRow
        icon={isEnabled ? 'shield-check' : 'shield-off'}
        tone={isEnabled ? 'success' : 'warning'}
        title="Protect Mode"
        subtitle={
          isEnabled
            ? 'Shuts off the water on a leak or unusual flow'
            : "A leak won't shut off the water"
        }
        value={isEnabled}
        loading={isSaving}
        disabled={!canSave}
        onValueChange={(protectMode) =>
          protectMode ? saveProtectMode(true) : setIsConfirming(true)
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        icon="shield-off"
        title="Turn off Protect Mode?"
        message="You'll still get leak alerts, but the water won't shut off by itself. To fill a pool or water the garden, pause the flow limits instead."
        confirmLabel="Turn off"
        cancelLabel="Keep it on"
        destructive
        disabled={!canSave}
        onConfirm={() => saveProtectMode(false)}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

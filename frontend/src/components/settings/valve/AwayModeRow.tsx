import { useState } from 'react';

import type { Settings, SettingsUpdate } from '../../../api/types';
import { useSaveSettings } from '../../../hooks/useHubSettings';
import { describeSchedule } from '../../../utils/irrigation';
import { getDurationLimitMin } from '../../../utils/limits';
import { Button, RowContent, Sheet, SwitchRow } from '../../common';

export function AwayModeRow({ settings }: { settings: Settings }) {
  const { awayMode, protectMode, irrigationSchedule } = settings;
  const { saveSettings, isSaving, canSave } = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);
  const limitMinutes = getDurationLimitMin({ ...settings, awayMode: true });

  function enableAwayMode(update?: SettingsUpdate) {
    setIsConfirming(false);
    return saveSettings({ awayMode: true, ...update }, 'Away Mode is on');
  }

  function toggleAwayMode() {
    if (awayMode) return saveSettings({ awayMode: false }, 'Away Mode is off');
    if (irrigationSchedule.length > 0) return setIsConfirming(true);
    return enableAwayMode();
  }

  return (
    <>
      <SwitchRow
        icon="bag-suitcase"
        title="Away Mode"
        subtitle={
          protectMode
            ? `Shuts off after ${limitMinutes} minutes of flow`
            : 'Needs Protect Mode on'
        }
        value={awayMode}
        loading={isSaving}
        disabled={!canSave || (!protectMode && !awayMode)}
        onValueChange={toggleAwayMode}
      />
      <Sheet
        visible={isConfirming}
        icon="bag-suitcase"
        title="Keep watering while you're away?"
        message="The flow limits are off during your watering times. If the sprinklers won't run, clear the schedule to keep the limits on all day."
        onDismiss={() => setIsConfirming(false)}
      >
        <RowContent
          icon="sprinkler-variant"
          tone="neutral"
          title="Irrigation schedule"
          subtitle={describeSchedule(irrigationSchedule)}
        />
        <Button
          label="Keep the schedule"
          disabled={!canSave}
          onPress={enableAwayMode}
        />
        <Button
          label="Clear the schedule"
          variant="dangerOutlined"
          disabled={!canSave}
          onPress={() => enableAwayMode({ irrigationSchedule: [] })}
        />
        <Button
          label="Cancel"
          variant="outlined"
          onPress={() => setIsConfirming(false)}
        />
      </Sheet>
    </>
  );
}

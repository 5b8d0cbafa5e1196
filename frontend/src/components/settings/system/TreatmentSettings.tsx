import { useState } from 'react';

import type { Settings, SettingsUpdate } from '../../../api/types';
import { useSaveSettings } from '../../../hooks/useHubSettings';
import { hardnessRule } from '../../../utils/fieldRules';
import { formatTimeOfDay } from '../../../utils/time';
import { timeOfDayRule } from '../../../utils/timeOfDay';
import { ListRow, RowGroup, TextEditSheet } from '../../common';

export function TreatmentSettings({ settings }: { settings: Settings }) {
  const { saveSettings, isSaving, canSave } = useSaveSettings();
  const [editedSetting, setEditedSetting] = useState<keyof Settings>();
  const cycleTimeText = formatTimeOfDay(settings.nightlyCycleTime);
  const { hardnessGrains } = settings;

  const closeSheet = () => setEditedSetting(undefined);
  async function saveAndClose(update: SettingsUpdate, successMessage: string) {
    if (await saveSettings(update, successMessage)) closeSheet();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="weather-night"
          title="Nightly cycle time"
          subtitle={cycleTimeText}
          disabled={!canSave}
          onPress={() => setEditedSetting('nightlyCycleTime')}
        />
        <ListRow
          icon="water-opacity"
          title="Water hardness"
          subtitle={`${hardnessGrains} ${hardnessGrains === 1 ? 'grain' : 'grains'} per gallon`}
          disabled={!canSave}
          onPress={() => setEditedSetting('hardnessGrains')}
        />
      </RowGroup>
      <TextEditSheet
        visible={editedSetting === 'nightlyCycleTime'}
        title="Nightly cycle time"
        message="Cycles set for tonight start then. Pick a time when nobody uses water."
        label="Start time"
        initialValue={cycleTimeText}
        schema={timeOfDayRule}
        inputProps={{
          autoCapitalize: 'characters',
          autoCorrect: false,
          hint: 'Such as 2:30 AM or 14:30.',
        }}
        loading={isSaving}
        onSave={(nightlyCycleTime) =>
          saveAndClose(
            { nightlyCycleTime },
            `Nightly cycles start at ${formatTimeOfDay(nightlyCycleTime)}`,
          )
        }
        onDismiss={closeSheet}
      />
      <TextEditSheet
        visible={editedSetting === 'hardnessGrains'}
        title="Water hardness"
        message="Your water utility's report or a test strip will tell you."
        label="Hardness"
        initialValue={String(hardnessGrains)}
        schema={hardnessRule}
        inputProps={{
          inputMode: 'numeric',
          suffix: 'grains',
          hint: 'Have it in ppm or mg/L? Divide by 17.1.',
        }}
        loading={isSaving}
        onSave={(grains) =>
          saveAndClose({ hardnessGrains: grains }, 'Water hardness saved')
        }
        onDismiss={closeSheet}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import type { IrrigationWindow } from '../../../api/types';
import { useSaveSettings } from '../../../hooks/useHubSettings';
import { irrigationDurationRule } from '../../../utils/fieldRules';
import {
  addWindow,
  formatWindowTimes,
  removeWindow,
} from '../../../utils/irrigation';
import { formatTimeOfDay } from '../../../utils/time';
import { timeOfDayRule } from '../../../utils/timeOfDay';
import {
  Button,
  ButtonRow,
  FormTextField,
  useSheetDiscardGuard,
} from '../../common';
import { WeekdayPicker } from './WeekdayPicker';

const timesSchema = z.object({
  startTime: timeOfDayRule,
  durationMinutes: irrigationDurationRule,
});

const windowSchema = z.extend(timesSchema, {
  weekdays: z.array(z.number()).check(z.minLength(1, 'Pick at least one day.')),
});

const DEFAULT_WINDOW: IrrigationWindow = {
  weekdays: [],
  startTime: '06:00',
  durationMinutes: 30,
};

type Props = {
  schedule: IrrigationWindow[];
  /** Undefined when the form adds a window. */
  editedWindow?: IrrigationWindow;
  onClose: () => void;
};

export function WindowForm({ schedule, editedWindow, onClose }: Props) {
  const update = useSaveSettings();
  const removal = useSaveSettings();
  const initialWindow = editedWindow ?? DEFAULT_WINDOW;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(windowSchema),
    defaultValues: {
      weekdays: initialWindow.weekdays,
      startTime: formatTimeOfDay(initialWindow.startTime),
      durationMinutes: String(initialWindow.durationMinutes),
    },
  });
  useSheetDiscardGuard(formState.isDirty && !update.isSaving);
  const times = timesSchema.safeParse(useWatch({ control })).data;
  const otherWindows = editedWindow
    ? removeWindow(schedule, editedWindow)
    : schedule;

  const saveWindow = handleSubmit(async (window) => {
    const args = { irrigationSchedule: addWindow(otherWindows, window) };
    if (await update.saveSettings(args, 'Watering time saved')) onClose();
  });

  async function deleteWindow() {
    const args = { irrigationSchedule: otherWindows };
    if (await removal.saveSettings(args, 'Watering time removed')) onClose();
  }

  return (
    <>
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayPicker
            weekdays={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="startTime"
        label="Start time"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="durationMinutes"
        label="Duration"
        inputMode="numeric"
        suffix="min"
        hint={times && `Limits off from ${formatWindowTimes(times)}.`}
      />
      <Button
        label="Save"
        loading={update.isSaving}
        disabled={!update.canSave || removal.isSaving}
        onPress={saveWindow}
      />
      <ButtonRow>
        {editedWindow && (
          <Button
            label="Remove"
            variant="dangerOutlined"
            loading={removal.isSaving}
            disabled={!removal.canSave || update.isSaving}
            onPress={deleteWindow}
          />
        )}
        <Button label="Cancel" variant="outlined" onPress={onClose} />
      </ButtonRow>
    </>
  );
}

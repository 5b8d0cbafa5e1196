import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import type { Settings, Units } from '../../../api/types';
import { useSaveSettings } from '../../../hooks/useHubSettings';
import { createMaxFlowRule, maxDurationRule } from '../../../utils/fieldRules';
import { LIMITS } from '../../../utils/limits';
import { formatFlow, formatFlowInput, getFlowUnit } from '../../../utils/units';
import { Button, Card, DiscardGuard, FormTextField } from '../../common';

type Limits = Pick<Settings, 'maxFlowGpm' | 'maxDurationMin'>;

type Props = { settings: Settings; units: Units };

const LIMIT_NAMES = ['maxFlowGpm', 'maxDurationMin'] as const;

function formatLimits({ maxFlowGpm, maxDurationMin }: Limits, units: Units) {
  return {
    maxFlowGpm: formatFlowInput(maxFlowGpm, units),
    maxDurationMin: String(maxDurationMin),
  };
}

export function LimitsCard({ settings, units }: Props) {
  const { saveSettings, isSaving, canSave } = useSaveSettings();
  const reportedTexts = formatLimits(settings, units);
  const { control, handleSubmit, reset, formState } = useForm({
    mode: 'onTouched',
    values: reportedTexts,
    // A newly reported limit replaces only a field that the user has not edited.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(
      z.object({
        maxFlowGpm: createMaxFlowRule(units, settings.maxFlowGpm),
        maxDurationMin: maxDurationRule,
      }),
    ),
  });
  const texts = useWatch({ control });
  const editedNames = LIMIT_NAMES.filter(
    (name) => texts[name] !== reportedTexts[name],
  );
  const isEdited = editedNames.length > 0;
  const hasErrors = LIMIT_NAMES.some((name) => formState.errors[name]);

  // Only edited limits are sent, so another member's change to the other one is kept.
  const saveLimits = handleSubmit(async (newLimits) => {
    const update = Object.fromEntries(
      editedNames.map((name) => [name, newLimits[name]]),
    );
    if (await saveSettings(update, 'Limits saved')) {
      reset(formatLimits(newLimits, units), { keepDirtyValues: false });
    }
  });

  const { maxFlowGpm: flowRange, maxDurationMin: durationRange } = LIMITS;
  const awayNote = settings.awayMode
    ? ` Away Mode allows ${LIMITS.awayMaxDurationMin} at most.`
    : '';
  return (
    <Card>
      <FormTextField
        control={control}
        name="maxFlowGpm"
        label="Maximum flow rate"
        inputMode="decimal"
        suffix={getFlowUnit(units)}
        hint={`From ${formatFlowInput(flowRange.min, units)} to ${formatFlow(flowRange.max, units)}.`}
        disabled={!canSave || isSaving}
      />
      <FormTextField
        control={control}
        name="maxDurationMin"
        label="Maximum continuous flow time"
        inputMode="numeric"
        suffix="min"
        hint={`From ${durationRange.min} to ${durationRange.max} minutes.${awayNote}`}
        disabled={!canSave || isSaving}
      />
      <Button
        label="Save"
        loading={isSaving}
        disabled={!canSave || !isEdited || hasErrors}
        onPress={saveLimits}
      />
      <DiscardGuard isDirty={isEdited && !isSaving} />
    </Card>
  );
}

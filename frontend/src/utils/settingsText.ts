import type { EventPayload, Settings, Units } from '../api/types';
import { formatDuration, formatTimeOfDay } from './time';
import { formatFlowInput, getFlowUnit } from './units';

/** `label 6 → 8 unit`, or `label 8 unit` when the previous value is unknown. */
function describeChange<Value>(
  label: string,
  [previous, current]: (Value | undefined)[],
  formatValue: (value: Value) => string,
  unit = '',
): string | undefined {
  if (current === undefined) return undefined;
  const prefix =
    previous === undefined || previous === current
      ? ''
      : `${formatValue(previous)} → `;
  return `${label} ${prefix}${formatValue(current)} ${unit}`.trim();
}

function describeSwitch(label: string, isOn?: boolean): string | undefined {
  if (isOn === undefined) return undefined;
  return `${label} ${isOn ? 'on' : 'off'}`;
}

function describePause(pauseMinutes?: number): string | undefined {
  if (pauseMinutes === undefined) return undefined;
  return pauseMinutes > 0
    ? `Flow limits paused for ${formatDuration(pauseMinutes)}`
    : 'Flow limits resumed';
}

/** One line for each value in the payload of a `settings_changed` event. */
export function describeSettingsChanges(
  { settings = {}, previousSettings = {}, pauseMinutes }: EventPayload,
  units: Units,
): string[] {
  const getValues = <Key extends keyof Settings>(key: Key) => [
    previousSettings[key],
    settings[key],
  ];
  const { irrigationSchedule } = settings;
  return [
    describeSwitch('Protect Mode', settings.protectMode),
    describeSwitch('Away Mode', settings.awayMode),
    describeChange(
      'Maximum flow',
      getValues('maxFlowGpm'),
      (gpm) => formatFlowInput(gpm, units),
      getFlowUnit(units),
    ),
    describeChange(
      'Maximum flow time',
      getValues('maxDurationMin'),
      String,
      'min',
    ),
    describeChange(
      'Nightly cycle',
      getValues('nightlyCycleTime'),
      formatTimeOfDay,
    ),
    describeChange('Hardness', getValues('hardnessGrains'), String, 'grains'),
    irrigationSchedule &&
      `Irrigation schedule ${irrigationSchedule.length > 0 ? 'updated' : 'cleared'}`,
    describePause(pauseMinutes),
  ].filter((line) => line !== undefined);
}

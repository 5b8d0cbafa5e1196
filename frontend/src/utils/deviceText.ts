import type { Cycle, Device, DeviceType, ValvePosition } from '../api/types';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';
import { CYCLE_KIND_LABELS } from './cycleText';
import { getDeviceProblem } from './deviceProblems';
import { EVENT_TYPES } from './eventTypes';
import { ALERT_THRESHOLDS } from './limits';

type LabeledIcon = { label: string; icon: IconName };

export type DeviceStatusText = { text: string; tone: Tone };

export const DEVICE_TYPES: Record<DeviceType, LabeledIcon> = {
  valve: { label: 'Valve', icon: 'pipe-valve' },
  leak_detector: { label: 'Leak detector', icon: 'water-alert' },
  softener: { label: 'Softener', icon: 'shaker' },
  filter: { label: 'Filter', icon: 'air-filter' },
  pump_controller: { label: 'Pump controller', icon: 'water-pump' },
};

const VALVE_STATUSES: Record<ValvePosition, DeviceStatusText> = {
  open: { text: 'Open', tone: 'primary' },
  closed: { text: 'Closed', tone: 'primary' },
  moving: { text: 'Moving', tone: 'primary' },
  fault: { text: 'Fault', tone: 'error' },
};

function getNormalStatusText(device: Device, cycle?: Cycle): string {
  if (cycle?.state === 'running') {
    return cycle.kind === 'regeneration' ? 'Regenerating' : 'Backwashing';
  }
  if (cycle?.state === 'scheduled') {
    return `${CYCLE_KIND_LABELS[cycle.kind]} tonight`;
  }
  switch (device.type) {
    case 'leak_detector':
      return device.alarmIgnoredUntil ? 'Dry · alarm ignored' : 'Dry';
    case 'softener':
      return device.saltPercent === undefined ? 'Ready' : 'Salt OK';
    case 'filter':
      return 'Ready';
    default:
      return 'Online';
  }
}

/** A problem takes precedence, so an offline detector is never called dry. */
export function describeDeviceStatus(
  device: Device,
  {
    valvePosition,
    cycle,
  }: { valvePosition?: ValvePosition; cycle?: Cycle } = {},
): DeviceStatusText {
  const problem = getDeviceProblem(device);
  if (problem) {
    const suffix = device.alarmIgnoredUntil ? ' · alarm ignored' : '';
    return {
      text: problem.label + suffix,
      tone: EVENT_TYPES[problem.type].tone,
    };
  }
  if (device.type === 'valve' && valvePosition) {
    return VALVE_STATUSES[valvePosition];
  }
  return { text: getNormalStatusText(device, cycle), tone: 'primary' };
}

export function describeSignal(rssi: number): LabeledIcon {
  if (rssi >= -67) return { label: 'Strong', icon: 'signal-cellular-3' };
  if (rssi >= -80) return { label: 'Fair', icon: 'signal-cellular-2' };
  return { label: 'Weak', icon: 'signal-cellular-1' };
}

export function getBatteryIcon(percent: number): IconName {
  if (percent > 90) return 'battery';
  if (percent > 65) return 'battery-80';
  if (percent > 40) return 'battery-50';
  return percent > ALERT_THRESHOLDS.battery ? 'battery-30' : 'battery-10';
}

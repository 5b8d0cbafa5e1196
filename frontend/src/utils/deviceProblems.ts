import type { Device, EventType } from '../api/types';
import { ALERT_THRESHOLDS } from './limits';

type DeviceProblem = {
  type: EventType;
  /** Stands alone: "Battery low". */
  label: string;
  /** Follows the device's name: "has a low battery". */
  predicate: string;
};

type ProblemRule = DeviceProblem & { matches: (device: Device) => boolean };

export function isWetDetector({ type, status }: Device): boolean {
  return type === 'leak_detector' && status === 'alarm';
}

export function isBatteryLow({ battery }: Device): boolean {
  return battery != null && battery <= ALERT_THRESHOLDS.battery;
}

/** Most urgent first. */
const PROBLEM_RULES: ProblemRule[] = [
  {
    type: 'leak_detected',
    label: 'Wet',
    predicate: 'is wet',
    matches: isWetDetector,
  },
  {
    type: 'device_fault',
    label: 'Fault',
    predicate: 'has a fault',
    matches: ({ status }) => status === 'fault' || status === 'alarm',
  },
  {
    type: 'device_offline',
    label: 'Offline',
    predicate: 'is offline',
    matches: ({ status }) => status === 'offline',
  },
  {
    type: 'freeze_risk',
    label: 'Freeze risk',
    predicate: 'is near freezing',
    matches: ({ temperatureF = Infinity }) =>
      temperatureF <= ALERT_THRESHOLDS.temperatureF,
  },
  {
    type: 'low_battery',
    label: 'Battery low',
    predicate: 'has a low battery',
    matches: isBatteryLow,
  },
  {
    type: 'salt_low',
    label: 'Salt low',
    predicate: 'is low on salt',
    matches: ({ saltPercent = Infinity }) =>
      saltPercent <= ALERT_THRESHOLDS.saltPercent,
  },
];

/** The device's most urgent problem, if it has one. */
export function getDeviceProblem(device: Device): DeviceProblem | undefined {
  return PROBLEM_RULES.find((rule) => rule.matches(device));
}

/** Devices with a problem first, most urgent first; otherwise in the given order. */
export function sortByUrgency(devices: Device[]): Device[] {
  const getRank = (device: Device) => {
    const index = PROBLEM_RULES.findIndex((rule) => rule.matches(device));
    return index === -1 ? PROBLEM_RULES.length : index;
  };
  return [...devices].sort((first, second) => getRank(first) - getRank(second));
}

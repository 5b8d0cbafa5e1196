import type { Cycle, CycleKind, Device } from '../api/types';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';
import { CYCLE_KIND_LABELS } from './cycleText';
import { formatAge } from './time';

type CycleStatus = { label: string; tone: Tone; icon?: IconName };

const RECENT_CYCLE_AGE_MS = 3_600_000;

/** A device that is offline or faulty cannot start a cycle. */
export function isOperational({ status }: Device): boolean {
  return status === 'ok';
}

/** `isLive` is false when `device` and `cycle` are only the last known state. */
export function getCycleStatus(
  device: Device,
  cycle: Cycle | undefined,
  isLive: boolean,
): CycleStatus {
  const status = getReportedStatus(device, cycle);
  if (isLive || cycle?.state === 'failed') return status;
  return { label: `Was ${status.label.toLowerCase()}`, tone: 'neutral' };
}

function getReportedStatus(device: Device, cycle?: Cycle): CycleStatus {
  if (device.status === 'offline') return { label: 'Offline', tone: 'warning' };
  if (!isOperational(device)) return { label: 'Faulty', tone: 'warning' };
  switch (cycle?.state) {
    case 'running':
      return { label: 'Running', tone: 'primary', icon: 'autorenew' };
    case 'scheduled':
      return { label: 'Scheduled', tone: 'primary' };
    case 'failed':
      return { label: 'Failed', tone: 'warning' };
    default:
      return { label: 'Ready', tone: 'success' };
  }
}

/** For example "Last backwash 3 days ago". */
export function describeLastCycle(
  device: Device,
  kind: CycleKind,
  cycle: Cycle | undefined,
  now: number,
): string {
  const kindLabel = CYCLE_KIND_LABELS[kind];
  const doneAt = cycle?.state === 'done' ? cycle.endedAt : undefined;
  if (doneAt && now - Date.parse(doneAt) < RECENT_CYCLE_AGE_MS) {
    return `${kindLabel} done ${formatAge(doneAt, now)}`;
  }
  const lastCycleAt = doneAt ?? device.lastCycleAt;
  return lastCycleAt
    ? `Last ${kindLabel.toLowerCase()} ${formatAge(lastCycleAt, now)}`
    : 'No cycle yet';
}

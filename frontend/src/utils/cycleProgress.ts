import { millisecondsInMinute } from 'date-fns/constants';

import type { Cycle, CycleKind, Device } from '../api/types';
import { clamp } from './clamp';

export type StepProgress = {
  label: string;
  state: 'done' | 'current' | 'pending';
  durationMinutes: number;
  elapsedMinutes: number;
};

const CYCLE_KINDS: Partial<Record<Device['type'], CycleKind>> = {
  softener: 'regeneration',
  filter: 'backwash',
};

/** Returns undefined for a device that does not treat water. */
export function getCycleKind(device: Device): CycleKind | undefined {
  return CYCLE_KINDS[device.type];
}

/** Turns a step name such as `brine_draw` into "Brine draw". */
export function formatStepName(name: string): string {
  const words = name.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns undefined when the hub reported no times for `cycle`. */
export function getCycleProgress({ startedAt, estEndAt }: Cycle, now: number) {
  if (!startedAt || !estEndAt) return undefined;
  const startTime = Date.parse(startedAt);
  const endTime = Date.parse(estEndAt);
  const time = clamp(now, startTime, endTime);
  return {
    estEndAt,
    fraction: (time - startTime) / Math.max(endTime - startTime, 1),
    remainingMinutes: Math.ceil((endTime - time) / millisecondsInMinute),
  };
}

/** The hub reports the current step; `now` only measures the time within that step. */
export function getStepProgress(cycle: Cycle, now: number): StepProgress[] {
  const steps = cycle.steps ?? [];
  const currentIndex = steps.findIndex(({ name }) => name === cycle.step);
  const startTime = cycle.startedAt ? Date.parse(cycle.startedAt) : now;
  let remainingElapsedMinutes = Math.floor(
    (now - startTime) / millisecondsInMinute,
  );
  return steps.map(({ name, durationMinutes }, index) => {
    const elapsedMinutes = clamp(remainingElapsedMinutes, 0, durationMinutes);
    remainingElapsedMinutes -= durationMinutes;
    return {
      label: formatStepName(name),
      state: getStepState(index, currentIndex),
      durationMinutes,
      elapsedMinutes,
    };
  });
}

function getStepState(index: number, currentIndex: number) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'pending';
}

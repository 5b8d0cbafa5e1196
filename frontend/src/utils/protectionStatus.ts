import type { ReportedState, Units } from '../api/types';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';
import { getDurationLimitMin } from './limits';
import { formatTime, toHomeDate } from './time';
import { formatFlow } from './units';

export type ProtectionStatus = {
  label: string;
  /** The limit in force, or why there is none. */
  detail: string;
  icon: IconName;
  tone: Tone;
};

type Context = { now: number; units: Units; utcOffsetMinutes: number };

function createWarning(label: string, detail: string): ProtectionStatus {
  return { label, detail, icon: 'shield-off', tone: 'warning' };
}

/** What Protect Mode does at `now`. It never reads as on unless a valve can close. */
export function getProtectionStatus(
  { valve, settings, flowLimits, devices }: ReportedState,
  { now, units, utcOffsetMinutes }: Context,
): ProtectionStatus {
  if (!valve) return createWarning('Off', 'No valve to close');
  if (!valve.protectMode) return createWarning('Off', 'No automatic shutoff');

  const hasOfflineValve = devices.some(
    ({ type, status }) => type === 'valve' && status === 'offline',
  );
  if (hasOfflineValve || valve.position === 'fault') {
    const problem = hasOfflineValve ? 'is offline' : 'has a fault';
    return createWarning('At risk', `The valve ${problem}`);
  }

  const suspensions = [
    { label: 'Paused', until: flowLimits?.pausedUntil, icon: 'pause-circle' },
    {
      label: 'Watering',
      until: flowLimits?.irrigationUntil,
      icon: 'sprinkler-variant',
    },
  ] as const;
  for (const { label, until, icon } of suspensions) {
    if (!until || Date.parse(until) <= now) continue;
    const endTime = formatTime(toHomeDate(until, utcOffsetMinutes));
    return {
      label,
      detail: `No flow limits until ${endTime}`,
      icon,
      tone: 'warning',
    };
  }

  return {
    label: settings?.awayMode ? 'Away' : 'On',
    detail: settings
      ? `Up to ${formatFlow(settings.maxFlowGpm, units)}, ${getDurationLimitMin(settings)} min`
      : 'Watching for leaks',
    icon: settings?.awayMode ? 'shield-airplane' : 'shield-check',
    tone: 'success',
  };
}

import type { EventPayload, LikelyCause, Units } from '../api/types';
import type { IconName } from '../components/common';
import { formatIfPresent } from './text';
import { formatFlow, formatVolume } from './units';

const CAUSES: Record<LikelyCause, { sentence: string; icon: IconName }> = {
  running_toilet: {
    sentence: 'A running toilet is a common cause.',
    icon: 'toilet',
  },
  dripping_fixture: {
    sentence: 'A dripping tap or fixture is a common cause.',
    icon: 'faucet',
  },
  open_tap_or_pipe: {
    sentence: 'Look for an open tap, a hose or a leaking pipe.',
    icon: 'pipe-leak',
  },
};

/** What the detector saw, the daily loss and the likely cause. `sinceText` formats `payload.since`. */
export function describeAbnormalUsage(
  { pattern, flowGpm, gallonsPerDay, likelyCause }: EventPayload,
  units: Units,
  sinceText: string | undefined,
) {
  const isPeriodic = pattern === 'periodic_flow';
  const cause = likelyCause && CAUSES[likelyCause];
  const steadyFlow = formatIfPresent(
    flowGpm,
    (gpm) => `About ${formatFlow(gpm, units)}`,
  );
  const observation = isPeriodic
    ? 'Short, regular bursts'
    : (steadyFlow ?? 'A steady flow');
  const since = sinceText ? ` since ${sinceText}` : '';
  const dailyVolume = formatIfPresent(
    gallonsPerDay,
    (gallons) => `${formatVolume(gallons, units)} a day`,
  );
  const loss = dailyVolume ? `, or ${dailyVolume}` : '';
  return {
    title: isPeriodic
      ? 'Water keeps starting and stopping'
      : "Water hasn't stopped running",
    summary: dailyVolume && `About ${dailyVolume}`,
    explanation:
      `${observation}${since}${loss}. ${cause?.sentence ?? ''}`.trim(),
    icon: cause?.icon,
  };
}

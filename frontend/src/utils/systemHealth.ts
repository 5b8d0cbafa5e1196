import type { ReportedState } from '../api/types';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';
import { getDeviceProblem, sortByUrgency } from './deviceProblems';
import { EVENT_TYPES } from './eventTypes';

type SystemHealth = {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
};

function formatDeviceCount(count: number): string {
  return count === 1 ? '1 device' : `${count} devices`;
}

export function getSystemHealth({
  devices,
  valve,
  internetOk,
}: ReportedState): SystemHealth {
  const problems = sortByUrgency(devices).flatMap((device) => {
    const problem = getDeviceProblem(device);
    return problem ? { ...problem, deviceName: device.name } : [];
  });
  const [problem] = problems;
  if (problem) {
    const otherCount = problems.length - 1;
    return {
      title: `${formatDeviceCount(problems.length)} ${otherCount > 0 ? 'need' : 'needs'} attention`,
      subtitle: `${problem.deviceName} ${problem.predicate}${otherCount > 0 ? `, and ${otherCount} more` : ''}`,
      icon: 'alert-circle',
      tone: EVENT_TYPES[problem.type].tone,
    };
  }
  if (valve?.position === 'fault') {
    return {
      title: 'The valve needs attention',
      subtitle: "It didn't finish moving",
      icon: 'alert-circle',
      tone: 'error',
    };
  }
  if (!internetOk) {
    return {
      title: 'Your hub has no internet',
      subtitle: "It still watches for leaks, but can't notify you",
      icon: 'web-off',
      tone: 'warning',
    };
  }
  return devices.length > 0
    ? {
        title: 'Everything is working',
        subtitle: `${formatDeviceCount(devices.length)} online`,
        icon: 'check',
        tone: 'success',
      }
    : {
        title: 'Your hub is online',
        subtitle: 'Ready for its first device',
        icon: 'check',
        tone: 'success',
      };
}

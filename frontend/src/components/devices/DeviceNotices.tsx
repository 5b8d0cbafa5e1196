import type { Device, EventType } from '../../api/types';
import { useHomeTime } from '../../hooks/useHomeTime';
import { getDeviceProblem } from '../../utils/deviceProblems';
import { EVENT_TYPES } from '../../utils/eventTypes';
import { Banner } from '../common';

const PROBLEM_ADVICE: Partial<Record<EventType, string>> = {
  leak_detected: 'Find the source of the water, then dry the detector.',
  device_fault: 'Check it for damage, then turn it off and on again.',
  device_offline: 'Check its power or battery, or move it closer to the hub.',
  freeze_risk: 'Warm the area before a pipe freezes.',
  low_battery: 'Replace the battery soon.',
  salt_low: 'Add salt to the tank before the next regeneration.',
};

/** The device's most urgent problem with the next step, and an ignored alarm. */
export function DeviceNotices({ device }: { device: Device }) {
  const { formatInlineDayAndTime } = useHomeTime();
  const problem = getDeviceProblem(device);
  return (
    <>
      {problem && (
        <Banner
          tone={EVENT_TYPES[problem.type].tone}
          icon={EVENT_TYPES[problem.type].icon}
          title={`This device ${problem.predicate}`}
          message={PROBLEM_ADVICE[problem.type]}
        />
      )}
      {!!device.alarmIgnoredUntil && (
        <Banner
          tone="warning"
          icon="bell-sleep-outline"
          title="Its alarm is ignored"
          message={`It won't shut off the water until ${formatInlineDayAndTime(device.alarmIgnoredUntil)}.`}
        />
      )}
    </>
  );
}

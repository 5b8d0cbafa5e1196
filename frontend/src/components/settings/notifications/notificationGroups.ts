import type { EventType } from '../../../api/types';

type NotificationGroup = {
  title: string;
  descriptions: Partial<Record<EventType, string>>;
};

/** Every event type that raises an alert, in display order. */
export const NOTIFICATION_GROUPS: NotificationGroup[] = [
  {
    title: 'Leaks',
    descriptions: {
      leak_detected: 'Always on',
      shutoff_failed: 'Always on',
    },
  },
  {
    title: 'Water use',
    descriptions: {
      high_flow: 'Shut off at your flow limit',
      long_flow: 'Shut off at your time limit',
      long_flow_warning: 'A warning before a shutoff',
      abnormal_usage: 'A running toilet or a slow drip',
    },
  },
  {
    title: 'Devices',
    descriptions: {
      freeze_risk: 'Pipes near a device could freeze',
      device_offline: 'The hub or a device goes silent',
      device_fault: 'A device reports a problem',
      low_battery: 'A battery needs replacing',
      salt_low: 'The softener needs more salt',
      cycle_failed: "A cycle didn't finish",
    },
  },
];

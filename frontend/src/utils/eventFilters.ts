import type { EventType } from '../api/types';

export type EventFilter = {
  label: string;
  /** Undefined selects every type. */
  types?: EventType[];
  emptyTitle: string;
};

export const ALL_EVENTS_FILTER: EventFilter = {
  label: 'All',
  emptyTitle: 'No events yet',
};

export const EVENT_FILTERS: EventFilter[] = [
  ALL_EVENTS_FILTER,
  {
    label: 'Leaks',
    emptyTitle: 'No leaks so far',
    types: [
      'leak_detected',
      'high_flow',
      'long_flow',
      'long_flow_warning',
      'abnormal_usage',
      'shutoff_failed',
    ],
  },
  {
    label: 'Valve',
    emptyTitle: "The valve hasn't moved yet",
    types: ['valve_closed', 'valve_opened', 'shutoff_failed'],
  },
  {
    label: 'Cycles',
    emptyTitle: 'No cycles yet',
    types: [
      'cycle_started',
      'cycle_finished',
      'cycle_failed',
      'cycle_canceled',
    ],
  },
  {
    label: 'Devices',
    emptyTitle: 'No device events yet',
    types: [
      'device_added',
      'device_removed',
      'device_offline',
      'device_fault',
      'low_battery',
      'salt_low',
      'freeze_risk',
    ],
  },
  {
    label: 'Settings',
    emptyTitle: 'No settings changed yet',
    types: ['settings_changed'],
  },
];

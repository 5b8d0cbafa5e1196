import type { EventType, HubEvent } from '../api/types';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';

type EventTypeStyle = { label: string; icon: IconName; tone: Tone };

export const EVENT_TYPES: Record<EventType, EventTypeStyle> = {
  leak_detected: { label: 'Leak detected', icon: 'water-alert', tone: 'error' },
  high_flow: { label: 'Flow too high', icon: 'speedometer', tone: 'error' },
  long_flow: {
    label: 'Water ran too long',
    icon: 'timer-alert-outline',
    tone: 'error',
  },
  shutoff_failed: {
    label: "Valve didn't close",
    icon: 'alert-octagon',
    tone: 'error',
  },
  long_flow_warning: {
    label: 'Water still running',
    icon: 'timer-sand',
    tone: 'warning',
  },
  abnormal_usage: {
    label: 'Unusual water use',
    icon: 'chart-timeline-variant',
    tone: 'warning',
  },
  freeze_risk: { label: 'Freeze risk', icon: 'snowflake', tone: 'warning' },
  device_offline: {
    label: 'Device offline',
    icon: 'lan-disconnect',
    tone: 'warning',
  },
  device_fault: {
    label: 'Device fault',
    icon: 'alert-circle-outline',
    tone: 'warning',
  },
  low_battery: { label: 'Battery low', icon: 'battery-10', tone: 'warning' },
  salt_low: { label: 'Salt low', icon: 'shaker', tone: 'warning' },
  cycle_failed: { label: 'Cycle failed', icon: 'sync-alert', tone: 'warning' },
  valve_opened: { label: 'Valve opened', icon: 'valve-open', tone: 'success' },
  valve_closed: {
    label: 'Valve closed',
    icon: 'valve-closed',
    tone: 'primary',
  },
  cycle_started: { label: 'Cycle started', icon: 'autorenew', tone: 'primary' },
  cycle_finished: { label: 'Cycle finished', icon: 'check', tone: 'success' },
  cycle_canceled: { label: 'Cycle canceled', icon: 'close', tone: 'neutral' },
  device_added: { label: 'Device added', icon: 'plus', tone: 'primary' },
  device_removed: { label: 'Device removed', icon: 'minus', tone: 'neutral' },
  settings_changed: {
    label: 'Settings changed',
    icon: 'tune',
    tone: 'neutral',
  },
};

const UNKNOWN_TYPE_STYLES: Record<HubEvent['severity'], EventTypeStyle> = {
  critical: { label: 'Urgent alert', icon: 'alert-octagon', tone: 'error' },
  warning: { label: 'Alert', icon: 'bell-alert', tone: 'warning' },
  info: { label: 'Activity', icon: 'history', tone: 'neutral' },
};

/** A newer server may send a type that this version does not know. */
export function getEventStyle({
  type,
  severity,
}: Pick<HubEvent, 'type' | 'severity'>): EventTypeStyle {
  return EVENT_TYPES[type] ?? UNKNOWN_TYPE_STYLES[severity];
}

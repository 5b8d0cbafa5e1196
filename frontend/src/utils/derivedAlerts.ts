import type {
  Alert,
  Device,
  EventPayload,
  EventType,
  Hub,
  ReportedState,
} from '../api/types';
import { getDeviceProblem } from './deviceProblems';
import { EVENT_TYPES } from './eventTypes';

/** An alert read from the hub's state. It has no server record and no time. */
type DerivedAlert = {
  id: string;
  state: 'active';
  isDerived: true;
  event: Pick<
    Alert['event'],
    'type' | 'severity' | 'deviceId' | 'deviceName' | 'deviceType' | 'payload'
  >;
};

export type HomeAlert = DerivedAlert | (Alert & { isDerived?: false });

function createAlert(
  hub: Hub,
  type: EventType,
  device?: Device,
  payload: EventPayload = {},
): DerivedAlert {
  return {
    id: [hub.id, type, device?.id].join(':'),
    state: 'active',
    isDerived: true,
    event: {
      type,
      severity: EVENT_TYPES[type].tone === 'error' ? 'critical' : 'warning',
      deviceId: device?.id ?? null,
      deviceName: device?.name ?? null,
      deviceType: device?.type,
      payload,
    },
  };
}

function deriveValveAlerts(hub: Hub, { valve, devices }: ReportedState) {
  const reason = valve?.closeReason;
  if (!reason) return [];
  const alerts =
    valve.position === 'fault' ? [createAlert(hub, 'shutoff_failed')] : [];
  if (reason === 'manual') return alerts;
  const detector = devices.find(({ id }) => id === valve.closeDeviceId);
  return [...alerts, createAlert(hub, reason, detector)];
}

function deriveDeviceAlerts(hub: Hub, { devices }: ReportedState) {
  return devices.flatMap((device) => {
    const problem = getDeviceProblem(device);
    const isIgnored =
      problem?.type === 'leak_detected' && !!device.alarmIgnoredUntil;
    if (!problem || isIgnored) return [];
    const { battery, saltPercent, temperatureF } = device;
    const payload = {
      battery: battery ?? undefined,
      saltPercent,
      temperatureF,
    };
    return createAlert(hub, problem.type, device, payload);
  });
}

/** Flow and shutoff alerts concern the whole home, whichever device their event names. */
function isSameCondition({ event }: HomeAlert, { event: other }: HomeAlert) {
  const isHomeWide =
    event.severity === 'critical' && event.type !== 'leak_detected';
  return (
    event.type === other.type &&
    (isHomeWide || event.deviceId === other.deviceId)
  );
}

function excludeConditions(alerts: HomeAlert[], excluded: HomeAlert[]) {
  return alerts.filter(
    (alert) => !excluded.some((other) => isSameCondition(alert, other)),
  );
}

export function deriveAlerts(hub: Hub, state: ReportedState): HomeAlert[] {
  const valveAlerts = deriveValveAlerts(hub, state);
  const deviceAlerts = deriveDeviceAlerts(hub, state);
  return [...valveAlerts, ...excludeConditions(deviceAlerts, valveAlerts)];
}

/** Lower is listed first: active before acknowledged, a failed shutoff, critical, warning. */
function getRank({ state, event }: HomeAlert): number {
  const stateRank = state === 'active' ? 0 : 3;
  if (event.type === 'shutoff_failed') return stateRank;
  return stateRank + (event.severity === 'critical' ? 1 : 2);
}

/**
 * Adds each derived alert that the server has not raised. With `isStateNewer`, also drops each
 * critical server alert whose condition the hub no longer reports.
 */
export function mergeAlerts(
  serverAlerts: Alert[],
  derivedAlerts: HomeAlert[] | null | undefined,
  isStateNewer: boolean,
): HomeAlert[] {
  const isResolved = (alert: Alert) =>
    isStateNewer &&
    alert.event.severity === 'critical' &&
    derivedAlerts?.every((derived) => !isSameCondition(alert, derived));
  return [
    ...excludeConditions(derivedAlerts ?? [], serverAlerts),
    ...serverAlerts.filter((alert) => !isResolved(alert)),
  ].sort((first, second) => getRank(first) - getRank(second));
}

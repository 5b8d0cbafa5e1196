import type {
  Alert,
  Cycle,
  Device,
  EventType,
  Hub,
  HubEvent,
  Member,
  ReportedState,
  Settings,
  Snapshot,
  User,
  Valve,
} from '../src/api/types';
import { EVENT_TYPES } from '../src/utils/eventTypes';

/** Monday, 9:41 AM in the default home. */
export const NOW = Date.parse('2027-05-24T09:41:00-05:00');

export const HUB_ID = 'hub-1';
export const USER_ID = 'user-1';
const VALVE_ID = 'valve-1';
export const DETECTOR_ID = 'detector-1';
export const SOFTENER_ID = 'softener-1';
export const FILTER_ID = 'filter-1';

let lastIndex = 0;

function createId(prefix: string): string {
  lastIndex += 1;
  return `${prefix}-generated-${lastIndex}`;
}

export function getTimeFromNow(minutes: number): string {
  return new Date(NOW + minutes * 60_000).toISOString();
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'owner@example.com',
    units: 'gal',
    ...overrides,
  };
}

export function buildHub(overrides: Partial<Hub> = {}): Hub {
  return {
    id: HUB_ID,
    serial: 'MS-204817',
    name: 'Maple Street',
    ownerId: USER_ID,
    memberId: `member-of-${overrides.id ?? HUB_ID}`,
    role: 'owner',
    remoteEnabled: true,
    online: true,
    lastSeenAt: getTimeFromNow(0),
    firmware: '1.4.2',
    timezone: 'America/Chicago',
    utcOffsetMinutes: -300,
    internetOk: true,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId('member'),
    email: 'member@example.com',
    role: 'member',
    status: 'active',
    createdAt: getTimeFromNow(-1440),
    ...overrides,
  };
}

/** A dry leak detector, unless overridden. */
export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: createId('device'),
    type: 'leak_detector',
    name: 'Laundry room',
    status: 'ok',
    rssi: -58,
    firmware: '2.1.0',
    ...overrides,
  };
}

export function buildValve(overrides: Partial<Valve> = {}): Valve {
  return { position: 'open', protectMode: true, closeCount: 0, ...overrides };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    protectMode: true,
    awayMode: false,
    maxFlowGpm: 8,
    maxDurationMin: 60,
    nightlyCycleTime: '02:00',
    hardnessGrains: 15,
    irrigationSchedule: [],
    ...overrides,
  };
}

/** A regeneration that began 26 of its 78 minutes ago. */
export function buildCycle(overrides: Partial<Cycle> = {}): Cycle {
  return {
    id: createId('cycle'),
    deviceId: SOFTENER_ID,
    kind: 'regeneration',
    state: 'running',
    step: 'brine_draw',
    steps: [
      { name: 'backwash', durationMinutes: 10 },
      { name: 'brine_draw', durationMinutes: 50 },
      { name: 'rapid_rinse', durationMinutes: 10 },
      { name: 'brine_refill', durationMinutes: 8 },
    ],
    startedAt: getTimeFromNow(-26),
    estEndAt: getTimeFromNow(52),
    ...overrides,
  };
}

export function buildReportedState(
  overrides: Partial<ReportedState> = {},
): ReportedState {
  return {
    sequence: 1,
    ts: getTimeFromNow(0),
    flowGpm: 2.4,
    valve: buildValve(),
    devices: [
      buildDevice({ id: VALVE_ID, type: 'valve', name: 'Main valve' }),
      buildDevice({ id: DETECTOR_ID, battery: 86 }),
      buildDevice({
        id: SOFTENER_ID,
        type: 'softener',
        name: 'Softener',
        saltPercent: 70,
        canCancelCycle: true,
      }),
      buildDevice({ id: FILTER_ID, type: 'filter', name: 'Iron filter' }),
    ],
    cycles: [],
    settings: buildSettings(),
    pairing: null,
    internetOk: true,
    ...overrides,
  };
}

function getSeverity(type: EventType): HubEvent['severity'] {
  const { tone } = EVENT_TYPES[type];
  if (tone === 'error') return 'critical';
  return tone === 'warning' ? 'warning' : 'info';
}

/** A leak in the laundry room at 7:12 AM, unless overridden. */
export function buildEvent(overrides: Partial<HubEvent> = {}): HubEvent {
  const type = overrides.type ?? 'leak_detected';
  return {
    id: createId('event'),
    hubId: HUB_ID,
    deviceId: DETECTOR_ID,
    deviceName: 'Laundry room',
    deviceType: 'leak_detector',
    type,
    severity: overrides.severity ?? getSeverity(type),
    payload: {},
    createdAt: '2027-05-24T07:12:00-05:00',
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const event = overrides.event ?? buildEvent();
  return {
    id: createId('alert'),
    hubId: HUB_ID,
    eventId: event.id,
    state: 'active',
    ackBy: null,
    ackAt: null,
    event,
    ...overrides,
  };
}

/** Thirty minutes that end with five at 6 gpm and a shutoff at 7:12 AM. */
export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  const triggeredAt = overrides.triggeredAt ?? '2027-05-24T07:12:00-05:00';
  const samples = Array.from({ length: 360 }, (_, index) => ({
    t: new Date(Date.parse(triggeredAt) - (359 - index) * 5000).toISOString(),
    gpm: index >= 300 ? 6 : 0,
  }));
  return {
    id: 'snapshot-1',
    hubId: HUB_ID,
    triggeredAt,
    reason: 'leak_detected',
    samples,
    ...overrides,
  };
}

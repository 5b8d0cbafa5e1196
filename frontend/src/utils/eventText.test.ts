import { buildAlert, buildEvent, USER_ID } from '../../test/fixtures';
import type { EventType, HubEvent } from '../api/types';
import { describeAlert } from './alertText';
import { describeEvent } from './eventText';
import { EVENT_TYPES } from './eventTypes';

const viewer = { units: 'gal', userId: USER_ID } as const;

it.each<[string, string, Partial<HubEvent>]>([
  [
    'Valve opened',
    'Main valve · by you',
    {
      type: 'valve_opened',
      deviceName: 'Main valve',
      payload: { userId: USER_ID },
    },
  ],
  [
    'Valve closed',
    'By Protect Mode',
    {
      type: 'valve_closed',
      deviceName: null,
      payload: { reason: 'high_flow' },
    },
  ],
  [
    'Valve closed',
    'By member',
    {
      type: 'valve_closed',
      deviceName: null,
      actorEmail: 'member@example.com',
      payload: { userId: 'user-2' },
    },
  ],
  [
    'Alert',
    'Laundry room',
    { type: 'pressure_low' as EventType, severity: 'warning' },
  ],
  [
    'Hub offline',
    '',
    { type: 'device_offline', deviceId: null, deviceName: null },
  ],
  [
    'Regeneration finished',
    'Softener · used 48 gal',
    {
      type: 'cycle_finished',
      deviceName: 'Softener',
      payload: { cycleKind: 'regeneration', gallons: 48 },
    },
  ],
  [
    'Settings changed',
    'Maximum flow 6 → 8 gpm',
    {
      type: 'settings_changed',
      deviceName: null,
      payload: {
        settings: { maxFlowGpm: 8 },
        previousSettings: { maxFlowGpm: 6 },
      },
    },
  ],
])('describes an event as "%s", "%s"', (title, subtitle, event) => {
  expect(describeEvent(buildEvent(event), viewer)).toMatchObject({
    title,
    subtitle,
  });
});

it.each(Object.keys(EVENT_TYPES) as EventType[])(
  'has plain words for %s with an empty payload and no device',
  (type) => {
    const event = buildEvent({ type, deviceId: null, deviceName: null });
    const context = {
      ...viewer,
      deviceStatus: undefined,
      formatInstant: String,
    };

    const actual = [
      describeEvent(event, viewer),
      describeAlert(buildAlert({ event }), context),
    ]
      .flatMap(Object.values)
      .join(' ');

    expect(actual).not.toMatch(/undefined|null|NaN|_/);
  },
);

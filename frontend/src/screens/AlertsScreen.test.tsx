import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import {
  buildAlert,
  buildEvent,
  buildValve,
  getTimeFromNow,
  HUB_ID,
  SOFTENER_ID,
} from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { closeValveForLeak, createLeakBackend } from '../../test/scenarios';
import { getButton, pressButton } from '../../test/userActions';

const route = { name: 'Alerts' } as const;

function renderAlerts(...events: Parameters<typeof buildEvent>[0][]) {
  const alerts = events.map((event) =>
    buildAlert({ event: buildEvent(event) }),
  );
  return renderApp({ backend: createFakeBackend({ alerts }), route });
}

function getCardTitles() {
  return screen
    .getAllByLabelText(/^(Leak in|Softener is)/)
    .map(({ props }) => props['aria-label']);
}

const SALT_EVENT = {
  type: 'salt_low',
  deviceId: SOFTENER_ID,
  deviceName: 'Softener',
} as const;

describe('a leak', () => {
  it('shows when it happened, the state of the detector and the flow curve', async () => {
    await renderApp({
      backend: createLeakBackend({ isStillWet: false }),
      route,
    });

    expect(
      screen.getByText('7:12 AM · detector is dry again'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/before the shutoff at 7:12 AM/),
    ).toBeOnTheScreen();
  });

  it('offers to reopen the valve', async () => {
    const { backend } = await renderApp({
      backend: createLeakBackend({ isStillWet: false }),
      route,
    });
    expect(screen.getByText('Valve is closed – reopen?')).toBeOnTheScreen();

    await pressButton('Reopen valve');
    await pressButton('Open valve');

    expect(backend.state.valve?.position).toBe('open');
  });

  it('disappears when the valve is reopened while the server is unreachable', async () => {
    const { backend } = await renderApp({
      backend: createLeakBackend({ isStillWet: false }),
      route,
    });

    backend.server = 'down';
    backend.updateState({ valve: buildValve() });
    await advanceTime(5_000);

    expect(screen.queryByText('Leak in Laundry room')).toBeNull();
  });

  it('offers to shut off water that is still on', async () => {
    const { backend } = await renderAlerts({});

    await pressButton('Shut off now');
    await pressButton('Close valve');

    expect(backend.state.valve?.position).toBe('closed');
  });

  it('is listed once when both the cache and the hub know it', async () => {
    const { backend } = await renderApp({
      backend: createLeakBackend(),
      route,
    });

    backend.server = 'down';
    await advanceTime(5_000);

    expect(getCardTitles()).toEqual(['Leak in Laundry room']);
  });

  it('cannot be acknowledged while only the hub knows it', async () => {
    const { backend } = await renderApp({ route });

    backend.server = 'down';
    closeValveForLeak(backend);
    await advanceTime(5_000);

    expect(getButton('Reopen valve')).toBeEnabled();
    expect(screen.queryByText('Acknowledge')).toBeNull();
  });
});

describe('acknowledging', () => {
  it('keeps the alert, below the active ones', async () => {
    const backend = createLeakBackend();
    await renderApp({ backend, route });

    backend.alerts.push(buildAlert({ event: buildEvent(SALT_EVENT) }));
    await pressButton('Acknowledge');

    expect(getCardTitles()).toEqual([
      'Softener is low on salt',
      'Leak in Laundry room',
    ]);
    expect(
      screen.getByText('You acknowledged this at 9:41 AM'),
    ).toBeOnTheScreen();
  });

  it('says so when it fails, and keeps the alert active', async () => {
    const { backend } = await renderAlerts(SALT_EVENT);
    backend.on('POST /alerts/:alertId/ack', () =>
      createErrorReply(500, 'internal'),
    );

    await pressButton('Acknowledge');

    expect(screen.getByText("Couldn't acknowledge")).toBeOnTheScreen();
    expect(getButton('Acknowledge')).toBeEnabled();
  });
});

describe('warnings', () => {
  const LONG_FLOW_WARNING = {
    type: 'long_flow_warning',
    payload: { maxDurationMin: 60, shutoffAt: getTimeFromNow(12) },
  } as const;

  it('says when a long flow will be shut off', async () => {
    await renderAlerts(LONG_FLOW_WARNING);

    expect(
      screen.getByText(/60 min limit and will be shut off at 9:53 AM/),
    ).toBeOnTheScreen();
  });

  it('resets the flow timer with "It\'s me"', async () => {
    const { backend } = await renderAlerts(LONG_FLOW_WARNING);

    await pressButton("It's me");

    expect(backend.commands.map(({ kind }) => kind)).toEqual([
      'reset_flow_timer',
    ]);
  });

  it('explains abnormal usage', async () => {
    await renderAlerts({
      type: 'abnormal_usage',
      payload: {
        pattern: 'continuous_flow',
        likelyCause: 'running_toilet',
        flowGpm: 0.2,
        gallonsPerDay: 288,
        since: '2027-05-24T04:00:00Z',
      },
    });

    expect(
      screen.getByText(
        'About 0.2 gpm since yesterday, 11:00 PM, or 288 gal a day. A running toilet is a common cause.',
      ),
    ).toBeOnTheScreen();
  });

  it('gives the temperature of a freeze warning', async () => {
    await renderAlerts({ type: 'freeze_risk', payload: { temperatureF: 36 } });

    expect(screen.getByText('Laundry room is near freezing')).toBeOnTheScreen();
    expect(screen.getByText('7:12 AM · 36 °F')).toBeOnTheScreen();
  });
});

describe('a tapped push', () => {
  it('puts its alert first', async () => {
    const backend = createLeakBackend();
    const { services } = await renderApp({ backend });
    const alert = buildAlert({ event: buildEvent(SALT_EVENT) });
    backend.alerts.push(alert);

    services.tapPush({ hubId: HUB_ID, alertId: alert.id });
    await advanceTime();

    expect(getCardTitles()).toEqual([
      'Softener is low on salt',
      'Leak in Laundry room',
    ]);
  });

  it('says so when its alert has cleared', async () => {
    const { services } = await renderApp();

    services.tapPush({ hubId: HUB_ID, alertId: 'cleared-alert' });
    await advanceTime();

    expect(screen.getByText('That alert has cleared')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says when there are no alerts', async () => {
    await renderAlerts();

    expect(screen.getByText('No active alerts')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderApp({
      backend: createFakeBackend({ server: 'hanging' }),
      route,
    });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const backend = createFakeBackend();
    backend.on('GET /hubs/:hubId/alerts', () =>
      createErrorReply(500, 'internal'),
    );
    await renderApp({ backend, route });

    backend.on('GET /hubs/:hubId/alerts', () => ({ alerts: [] }));
    await pressButton('Retry');

    expect(screen.getByText('No active alerts')).toBeOnTheScreen();
  });

  it('keeps the error on screen while a poll tries again', async () => {
    const { backend } = await renderApp({
      backend: createFakeBackend({ server: 'down' }),
      route,
    });

    backend.server = 'hanging';
    await advanceTime(6_000);

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  });

  it('shows cached alerts with their age and no usable control when offline', async () => {
    const { services } = await renderApp({
      backend: createLeakBackend(),
      route,
    });

    services.setNetwork('none');
    await advanceTime();

    expect(screen.getByText('Last updated 9:41 AM')).toBeOnTheScreen();
    expect(getButton('Acknowledge')).toBeDisabled();
    expect(getButton('Reopen valve')).toBeDisabled();
  });

  it('says when push permission is denied', async () => {
    await renderApp({ route, pushPermission: 'denied' });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

it('lists an alert of a type that this version does not know', async () => {
  const event = buildEvent({ type: 'pressure_low', severity: 'warning' });
  const backend = createFakeBackend({ alerts: [buildAlert({ event })] });

  await renderApp({ backend, route: { name: 'Alerts' } });

  expect(screen.getByText('Something needs your attention')).toBeOnTheScreen();
});

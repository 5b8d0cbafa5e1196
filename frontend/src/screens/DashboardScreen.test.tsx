import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import {
  buildAlert,
  buildDevice,
  buildEvent,
  buildHub,
  buildReportedState,
  buildSettings,
  buildUser,
  buildValve,
  DETECTOR_ID,
  getTimeFromNow,
  HUB_ID,
} from '../../test/fixtures';
import { advanceTime, renderApp, TABLET_WIDTH } from '../../test/renderApp';
import { createLeakBackend, updateDevice } from '../../test/scenarios';
import { getButton, pressButton } from '../../test/userActions';

function renderWithState(
  changes: Parameters<typeof buildReportedState>[0],
  fields = {},
) {
  return renderApp({
    backend: createFakeBackend({
      state: buildReportedState(changes),
      ...fields,
    }),
  });
}

const AS_MEMBER = { hubs: [buildHub({ role: 'member' })] };

describe('readings', () => {
  it('shows the valve, the flow and the route', async () => {
    await renderApp();

    expect(screen.getByText('Valve open')).toBeOnTheScreen();
    expect(screen.getByLabelText('2.4 gallons per minute')).toBeOnTheScreen();
    expect(screen.getByText('Local')).toBeOnTheScreen();
  });

  it('updates the flow after 5 seconds', async () => {
    const { backend } = await renderApp();

    backend.updateState({ flowGpm: 4.1 });
    await advanceTime(5_000);

    expect(screen.getByLabelText('4.1 gallons per minute')).toBeOnTheScreen();
  });

  it('compares today with the usual', async () => {
    await renderApp();

    expect(
      screen.getByLabelText('Used today: 86 gal. Usually 94 by now'),
    ).toBeOnTheScreen();
  });

  it('shows every quantity in liters', async () => {
    await renderWithState({}, { user: buildUser({ units: 'L' }) });

    expect(screen.getByLabelText('9.1 liters per minute')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Used today: 325.5 L. Usually 356 by now'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Up to 30.3 L/min, 60 min')).toBeOnTheScreen();
  });

  it('adds the usage cards on a tablet', async () => {
    const { backend } = await renderApp({ width: TABLET_WIDTH });

    expect(backend.requests.map(({ path }) => path)).toContain(
      `/hubs/${HUB_ID}/usage`,
    );
  });
});

describe('protection', () => {
  it.each([
    ['On. Up to 8 gpm, 60 min', {}],
    [
      'Away. Up to 8 gpm, 15 min',
      { settings: buildSettings({ awayMode: true }) },
    ],
    [
      'Off. No automatic shutoff',
      { valve: buildValve({ protectMode: false }) },
    ],
    [
      'Paused. No flow limits until 10:41 AM',
      { flowLimits: { pausedUntil: getTimeFromNow(60) } },
    ],
    [
      'Watering. No flow limits until 10:01 AM',
      { flowLimits: { irrigationUntil: getTimeFromNow(20) } },
    ],
    [
      'At risk. The valve is offline',
      { devices: [buildDevice({ type: 'valve', status: 'offline' })] },
    ],
  ])('says Protect Mode is %s', async (expected, changes) => {
    await renderWithState(changes);

    expect(
      screen.getByLabelText(`Protect Mode: ${expected}`),
    ).toBeOnTheScreen();
  });

  it("counts a pause down on the server's clock", async () => {
    await renderWithState(
      { flowLimits: { pausedUntil: getTimeFromNow(60) } },
      { clockOffsetMs: 20 * 60_000 },
    );

    expect(screen.getByText('40:00')).toBeOnTheScreen();
  });

  it('resumes the limits', async () => {
    await renderWithState({ flowLimits: { pausedUntil: getTimeFromNow(60) } });

    await pressButton('Resume now');

    expect(screen.getByLabelText(/^Protect Mode: On/)).toBeOnTheScreen();
  });

  it('offers the owner a valve when there is none', async () => {
    await renderWithState({ valve: null, devices: [] });

    expect(screen.getByText('Not protected yet')).toBeOnTheScreen();
    expect(getButton('Add a valve')).toBeEnabled();
  });

  it('offers a member no way to add a device', async () => {
    await renderWithState({ valve: null, devices: [] }, AS_MEMBER);

    expect(screen.getByText('Not protected yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });
});

describe('devices', () => {
  const devices = Array.from({ length: 64 }, (_, index) =>
    buildDevice({
      name: `Room ${index + 1}`,
      status: index === 63 ? 'offline' : 'ok',
    }),
  );

  it('shows battery and signal on a card', async () => {
    await renderApp();

    expect(
      screen.getByLabelText(
        'Laundry room, Leak detector, Dry, battery 86%, Strong signal',
      ),
    ).toBeOnTheScreen();
  });

  it('shows no battery for a device without one', async () => {
    await renderApp();

    expect(
      screen.getByLabelText('Iron filter, Filter, Ready, Strong signal'),
    ).toBeOnTheScreen();
  });

  it('calls an offline detector offline and degrades the health', async () => {
    const { backend } = await renderApp();

    updateDevice(backend, DETECTOR_ID, { status: 'offline' });
    await advanceTime(5_000);

    expect(screen.queryByText('Dry')).toBeNull();
    expect(screen.getByText('1 device needs attention')).toBeOnTheScreen();
    expect(screen.getByText('Laundry room is offline')).toBeOnTheScreen();
  });

  it('opens the device list from the health card', async () => {
    await renderApp();

    await pressButton(/Everything is working/);

    expect(screen.getByRole('heading', { name: 'Devices' })).toBeOnTheScreen();
    expect(screen.queryByText('Valve open')).toBeNull();
  });

  it('lists the last of 64 devices first when it needs attention', async () => {
    await renderWithState({ devices });

    expect(screen.getAllByText(/^Room \d+$/)[0]).toHaveTextContent('Room 64');
  });

  it('shows all 64 devices on request', async () => {
    await renderWithState({ devices });

    await pressButton('Show all 64 devices');

    expect(screen.getAllByText(/^Room \d+$/)).toHaveLength(64);
  });
});

describe('the alert banner', () => {
  it('names the leak and when the water was shut off', async () => {
    await renderApp({ backend: createLeakBackend() });

    expect(screen.getByText('Leak in Laundry room')).toBeOnTheScreen();
    expect(screen.getByText('Water was shut off at 7:12 AM')).toBeOnTheScreen();
  });

  it('says so when a leak has not shut off the water', async () => {
    await renderWithState({}, { alerts: [buildAlert()] });

    expect(screen.getByText('The water is on')).toBeOnTheScreen();
  });

  it('leaves an offline hub to the offline banner', async () => {
    const alerts = [
      buildAlert({
        event: buildEvent({ type: 'device_offline', deviceId: null }),
      }),
    ];

    await renderWithState(
      {},
      { alerts, hub: 'down', hubs: [buildHub({ online: false })] },
    );

    expect(screen.getByText("Can't reach your hub")).toBeOnTheScreen();
    expect(screen.queryByText('Your hub went offline')).toBeNull();
  });

  it('shows the critical alert and counts the others', async () => {
    const backend = createLeakBackend();
    backend.alerts.unshift(
      buildAlert({ event: buildEvent({ type: 'low_battery' }) }),
    );

    await renderApp({ backend });

    expect(
      screen.getByText('Water was shut off at 7:12 AM · 1 more alert'),
    ).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import {
  buildDevice,
  buildHub,
  buildReportedState,
  buildUser,
  getTimeFromNow,
} from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { enterText, getButton, pressButton } from '../../test/userActions';

const detector = buildDevice({ battery: 86, temperatureF: 68 });
const valve = buildDevice({ type: 'valve', name: 'Main valve' });

/** Opens the first of `devices`. */
function renderDevice(devices, backendFields = {}) {
  const state = buildReportedState({ devices });
  return renderApp({
    backend: createFakeBackend({ state, ...backendFields }),
    route: { name: 'DeviceDetail', params: { deviceId: devices[0].id } },
  });
}

function getReadings() {
  return screen
    .getAllByLabelText(/^[\w ]+: /)
    .map(({ props }) => props['aria-label']);
}

describe('readings', () => {
  it('shows the type, name, status and what a detector reports', async () => {
    await renderDevice([detector]);
    expect(
      screen.getByRole('heading', { name: 'Laundry room' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Leak detector')).toBeOnTheScreen();
    expect(screen.getByText('Dry')).toBeOnTheScreen();
    expect(getReadings()).toEqual([
      'Battery: 86%',
      'Signal: Strong (-58 dBm)',
      'Temperature: 68 °F',
      'Firmware: 2.1.0',
    ]);
  });

  it("shows salt and capacity in the user's units", async () => {
    await renderDevice(
      [buildDevice({ type: 'softener', saltPercent: 70, capacityGallons: 67 })],
      { user: buildUser({ units: 'L' }) },
    );
    expect(getReadings()).toEqual(
      expect.arrayContaining(['Salt: 70%', 'Capacity left: 253.6 L']),
    );
  });

  it('shows no battery, salt or warning for a filter without them', async () => {
    await renderDevice([buildDevice({ type: 'filter', battery: null })]);
    expect(getReadings()).toEqual([
      'Signal: Strong (-58 dBm)',
      'Firmware: 2.1.0',
    ]);
    expect(screen.queryByText(/^This device/)).toBeNull();
  });

  it('calls an offline detector offline and its readings the last ones', async () => {
    await renderDevice([{ ...detector, status: 'offline' }]);
    expect(screen.getByText('This device is offline')).toBeOnTheScreen();
    expect(screen.getByText('Last readings')).toBeOnTheScreen();
    expect(screen.queryByText('Dry')).toBeNull();
  });

  it('says until when an alarm is ignored', async () => {
    await renderDevice([
      { ...detector, alarmIgnoredUntil: getTimeFromNow(1440) },
    ]);
    expect(screen.getByText(/until tomorrow, 9:41 AM/)).toBeOnTheScreen();
  });

  it('says so when someone else removes the device', async () => {
    const { backend } = await renderDevice([detector]);
    backend.updateState({ devices: [] });
    await advanceTime(5_000);
    expect(screen.getByText('This device was removed')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  async function saveName(name) {
    await pressButton('Rename');
    await enterText('Name', name);
    await pressButton('Save');
  }

  it('saves a trimmed name with accents and emoji', async () => {
    await renderDevice([detector]);
    await saveName('  Évier 🚰 ');
    expect(screen.getByRole('heading', { name: 'Évier 🚰' })).toBeOnTheScreen();
  });

  it('rejects a blank name inline', async () => {
    const { backend } = await renderDevice([detector]);
    await saveName('  ');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(backend.commands).toEqual([]);
  });

  it('keeps the typed name when the hub does not respond', async () => {
    await renderDevice([detector], { commandOutcome: 'ignored' });
    await saveName('Kitchen');
    await advanceTime(31_000);
    expect(screen.getByText("Hub didn't respond")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Kitchen')).toBeOnTheScreen();
  });
});

describe('removing', () => {
  it('removes the device after a confirmation and goes back', async () => {
    const { backend } = await renderDevice([detector, valve]);
    await pressButton('Remove');
    expect(backend.commands).toEqual([]);
    await pressButton('Remove');
    expect(backend.state.devices).toEqual([valve]);
    expect(
      screen.getByRole('heading', { name: 'Maple Street' }),
    ).toBeOnTheScreen();
  });

  it('warns before the last valve is removed', async () => {
    await renderDevice([valve, detector]);
    await pressButton('Remove');
    expect(screen.getByText('This is your last valve')).toBeOnTheScreen();
  });

  it('does not warn while another valve remains', async () => {
    await renderDevice([valve, buildDevice({ type: 'valve' })]);
    await pressButton('Remove');
    expect(screen.getByText('Remove Main valve?')).toBeOnTheScreen();
    expect(screen.queryByText('This is your last valve')).toBeNull();
  });

  it('hides Remove from a member', async () => {
    await renderDevice([detector], { hubs: [buildHub({ role: 'member' })] });
    expect(getButton('Rename')).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });
});

it('disables Rename and Remove while offline', async () => {
  const { services } = await renderDevice([detector]);
  services.setNetwork('none');
  await advanceTime();
  expect(getButton('Rename')).toBeDisabled();
  expect(getButton('Remove')).toBeDisabled();
});

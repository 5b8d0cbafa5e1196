import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import {
  buildDevice,
  buildReportedState,
  DETECTOR_ID,
  getTimeFromNow,
} from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import {
  enterText,
  getButton,
  pressButton,
  pressRole,
} from '../../test/userActions';

const POLL_INTERVAL_MS = 5_000;

function renderAddDevice(backendFields = {}, params?: object) {
  const backend = createFakeBackend(backendFields);
  return renderApp({ backend, route: { name: 'AddDevice', params } });
}

async function startPairing(backendFields = {}) {
  const { backend } = await renderAddDevice(backendFields);
  await pressRole('radio', /Leak detector/);
  await pressButton('Start pairing');
  return backend;
}

async function reportPairing(backend, pairing, newDevices = []) {
  backend.updateState({
    devices: [...backend.state.devices, ...newDevices],
    pairing: {
      commandId: backend.commands.at(-1).id,
      deviceType: 'leak_detector',
      state: 'listening',
      expiresAt: getTimeFromNow(2),
      ...pairing,
    },
  });
  await advanceTime(POLL_INTERVAL_MS);
}

function reportFoundDevice(backend) {
  const device = buildDevice({ name: 'Leak detector 2' });
  return reportPairing(backend, { state: 'found', deviceId: device.id }, [
    device,
  ]);
}

const getCommandKinds = (backend) => backend.commands.map(({ kind }) => kind);

it.each([
  ['valve', /^Valve/, 'Plug the valve in'],
  ['leak_detector', /^Leak detector/, 'Bring it near the hub'],
  ['softener', /^Softener/, 'Turn the softener on'],
  ['filter', /^Filter/, 'Turn the filter on'],
  ['pump_controller', /^Pump controller/, 'Turn the controller on'],
])(
  'pairs a %s with its own instructions',
  async (deviceType, name, instruction) => {
    const { backend } = await renderAddDevice();
    await pressRole('radio', name);
    await pressButton('Start pairing');
    expect(backend.commands).toMatchObject([
      { kind: 'start_pairing', args: { deviceType } },
    ]);
    expect(screen.getByText(instruction)).toBeOnTheScreen();
  },
);

it('preselects the type that the caller names', async () => {
  await renderAddDevice({}, { deviceType: 'valve' });
  expect(screen.getByRole('radio', { name: /^Valve/ })).toBeChecked();
});

it("counts down on the hub's clock", async () => {
  const backend = await startPairing({ clockOffsetMs: 3_600_000 });
  expect(screen.getByText('2:00')).toBeOnTheScreen();
  await reportPairing(backend, { expiresAt: getTimeFromNow(61) });
  expect(screen.getByText(/^0:5[56]$/)).toBeOnTheScreen();
});

it('does not take the result of an earlier pairing for its own', async () => {
  const backend = await startPairing();
  await reportPairing(backend, {
    commandId: 'earlier-command',
    state: 'found',
    deviceId: DETECTOR_ID,
  });
  expect(screen.getByText('Pair your leak detector')).toBeOnTheScreen();
});

it('names the device that was found and goes back', async () => {
  const backend = await startPairing();
  await reportFoundDevice(backend);
  await enterText('Name', ' Under the sink ');
  await pressButton('Save');
  expect(backend.state.devices.at(-1).name).toBe('Under the sink');
  expect(
    screen.getByRole('heading', { name: 'Maple Street' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Under the sink added')).toBeOnTheScreen();
  expect(getCommandKinds(backend)).toEqual(['start_pairing', 'rename_device']);
});

it('asks before a typed name is discarded', async () => {
  await reportFoundDevice(await startPairing());
  await enterText('Name', 'Under the sink');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('fills in a suggested name', async () => {
  await reportFoundDevice(await startPairing());
  await pressRole('radio', 'Water heater');
  expect(screen.getByDisplayValue('Water heater')).toBeOnTheScreen();
});

it('says "No device found" after 120 seconds without a report', async () => {
  await startPairing();
  await advanceTime(118_000);
  expect(screen.queryByText('No device found')).toBeNull();
  await advanceTime(3_000);
  expect(screen.getByText('No device found')).toBeOnTheScreen();
});

it('listens again on Retry', async () => {
  const backend = await startPairing();
  await reportPairing(backend, { state: 'timed_out' });
  await pressButton('Retry');
  expect(getCommandKinds(backend)).toEqual(['start_pairing', 'start_pairing']);
  expect(screen.getByText('Pair your leak detector')).toBeOnTheScreen();
});

it.each(['Cancel', 'Back'])('stops pairing on %s', async (buttonName) => {
  const backend = await startPairing();
  await pressButton(buttonName);
  expect(getCommandKinds(backend)).toEqual(['start_pairing', 'stop_pairing']);
});

it('stays on the choice of type when the hub does not respond', async () => {
  await startPairing({ commandOutcome: 'ignored' });
  await advanceTime(31_000);
  expect(screen.getByText("Hub didn't respond")).toBeOnTheScreen();
  expect(getButton('Start pairing')).toBeEnabled();
});

it('refuses a 65th device', async () => {
  const devices = Array.from({ length: 64 }, () => buildDevice());
  await renderAddDevice({ state: buildReportedState({ devices }) });
  expect(screen.getByText(/A hub holds up to 64 devices/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start pairing' })).toBeNull();
});

it('lets the 64th device be named', async () => {
  const devices = Array.from({ length: 63 }, () => buildDevice());
  await reportFoundDevice(
    await startPairing({ state: buildReportedState({ devices }) }),
  );
  expect(screen.getByText('Leak detector found')).toBeOnTheScreen();
});

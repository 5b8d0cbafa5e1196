import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildDevice, buildHub, buildReportedState } from '../../test/fixtures';
import { advanceTime, renderApp, TABLET_WIDTH } from '../../test/renderApp';
import { getButton, pressButton } from '../../test/userActions';

const attic = buildDevice({ name: 'Room in the attic' });
const cellar = buildDevice({ name: 'Room in the cellar' });

function renderDevices(devices, { width = 390, role = 'owner' } = {}) {
  const backend = createFakeBackend({
    state: buildReportedState({ devices }),
    hubs: [buildHub({ role })],
  });
  return renderApp({ backend, route: { name: 'Devices' }, width });
}

it('lists the most urgent problem first', async () => {
  const wet = buildDevice({ name: 'Room with water', status: 'alarm' });
  await renderDevices([attic, { ...cellar, battery: 9 }, wet]);
  const actual = screen
    .getAllByText(/^Room /)
    .map(({ props }) => props.children);
  expect(actual).toEqual([wet.name, cellar.name, attic.name]);
});

it('shows a detector that goes offline as offline, not dry', async () => {
  const { backend } = await renderDevices([attic]);
  backend.updateState({ devices: [{ ...attic, status: 'offline' }] });
  await advanceTime(5_000);
  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  expect(screen.getByText('Leak detector · Offline')).toBeOnTheScreen();
});

it('marks each status as last known while the hub is out of reach', async () => {
  const { services } = await renderDevices([attic]);
  services.setNetwork('none');
  await advanceTime();
  expect(screen.getByText(/Last known: Dry/)).toBeOnTheScreen();
  expect(getButton('Add device')).toBeDisabled();
});

it('opens the detail of a tapped device', async () => {
  await renderDevices([attic]);
  await pressButton(/Room in the attic/);
  expect(screen.getByRole('heading', { name: attic.name })).toBeOnTheScreen();
});

it('keeps the device beside the list on a tablet when the order changes', async () => {
  const { backend } = await renderDevices([attic, cellar], {
    width: TABLET_WIDTH,
  });
  backend.updateState({ devices: [attic, { ...cellar, status: 'offline' }] });
  await advanceTime(5_000);
  expect(screen.getByRole('heading', { name: attic.name })).toBeOnTheScreen();
});

it('says that there are no devices', async () => {
  await renderDevices([]);
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});

it('hides Add device from a member', async () => {
  await renderDevices([attic], { role: 'member' });
  expect(screen.getByText(attic.name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add device' })).toBeNull();
});

import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildHub, getTimeFromNow } from '../../test/fixtures';
import { pressRole } from '../../test/userActions';
import { advanceTime, renderApp } from '../../test/renderApp';

const route = { name: 'RemoteAccess' } as const;
const POWER_FIX = 'Check that the hub has power';

it('turns on away from home', async () => {
  const hubs = [buildHub({ remoteEnabled: false })];
  const backend = createFakeBackend({ hubs });
  await renderApp({ backend, route, network: 'cellular' });
  await pressRole('switch', /Remote access/);
  expect(backend.hubs[0]?.remoteEnabled).toBe(true);
  expect(screen.getByRole('switch')).toBeChecked();
});

it('offers no fix for a connected hub', async () => {
  await renderApp({ route });
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText('What to try')).toBeNull();
});

it('says when an offline hub was last seen and what to check', async () => {
  const hubs = [buildHub({ online: false, lastSeenAt: getTimeFromNow(-47) })];
  await renderApp({ backend: createFakeBackend({ hubs, hub: 'down' }), route });
  expect(screen.getByText('Last seen 8:54 AM')).toBeOnTheScreen();
  expect(screen.getByText(POWER_FIX)).toBeOnTheScreen();
});

it('omits the power check for a hub that responds locally without internet', async () => {
  const backend = createFakeBackend();
  backend.updateState({ internetOk: false });
  await renderApp({ backend, route });
  expect(screen.getByText('No internet')).toBeOnTheScreen();
  expect(screen.queryByText(POWER_FIX)).toBeNull();
});

it('claims no status while the phone is offline', async () => {
  const { services } = await renderApp({ route });
  act(() => services.setNetwork('none'));
  await advanceTime();
  expect(screen.getByText("Can't check right now")).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

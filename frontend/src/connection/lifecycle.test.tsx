import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { SIGNING_KEY } from '../../test/fakeLocalHub';
import { buildHub, NOW } from '../../test/fixtures';
import { advanceTime, renderApp, restartApp } from '../../test/renderApp';
import { closeValveForLeak } from '../../test/scenarios';
import { pressButton } from '../../test/userActions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { signOut } from './session';

async function readAsyncStorage() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

describe('a cold start', () => {
  it('shows the cached Dashboard, not as live, while every request hangs', async () => {
    const { backend } = await renderApp();

    await restartApp(() =>
      Object.assign(backend, { server: 'hanging', hub: 'hanging' }),
    );

    expect(screen.getByText('Was open')).toBeOnTheScreen();
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    expect(screen.getByLabelText('No live flow')).toBeOnTheScreen();
    expect(screen.getByText('Laundry room')).toBeOnTheScreen();
  });

  it('keeps the cache through a launch in which every request failed', async () => {
    const { backend } = await renderApp();
    await restartApp(() =>
      Object.assign(backend, { server: 'down', hub: 'down' }),
    );

    await restartApp();

    expect(
      screen.getByLabelText('Used today: 86 gal. As of 9:41 AM'),
    ).toBeOnTheScreen();
  });

  it("does not show yesterday's total as today's", async () => {
    const { services } = await renderApp();

    await restartApp(() => {
      services.networkKind = 'none';
      jest.setSystemTime(NOW + 86_400_000);
    });

    expect(
      screen.getByLabelText('Used today: –. No reading yet'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Offline · last seen yesterday, 9:41 AM'),
    ).toBeOnTheScreen();
  });

  it('renews the token', async () => {
    const backend = createFakeBackend();
    backend.on('POST /auth/refresh', () => ({
      token: 'renewed-token',
      user: backend.user,
    }));

    const { services } = await renderApp({ backend });

    expect(services.keystoreItems.get('session')).toContain('renewed-token');
  });
});

describe('with the server unreachable on the home network', () => {
  async function startColdAndLeak() {
    const { backend } = await renderApp();
    await restartApp(() => (backend.server = 'down'));
    closeValveForLeak(backend);
    await advanceTime(5_000);
  }

  it("shows the leak from the hub's state", async () => {
    await startColdAndLeak();

    expect(screen.getByText('Local')).toBeOnTheScreen();
    expect(screen.getByText('Leak in Laundry room')).toBeOnTheScreen();
  });

  it('reopens the valve', async () => {
    await startColdAndLeak();

    await pressButton('Open valve');
    await pressButton('Open valve');
    await pressButton('Open anyway');

    expect(screen.getByText('Valve open')).toBeOnTheScreen();
    expect(screen.queryByText('Leak in Laundry room')).toBeNull();
  });
});

describe('what the phone keeps', () => {
  it('keeps the token and the signing key out of AsyncStorage', async () => {
    await renderApp();
    await advanceTime(1_000);

    const actual = await readAsyncStorage();

    expect(actual).toContain('Maple Street');
    expect(actual).not.toMatch(new RegExp(`session-token|${SIGNING_KEY}`));
  });

  it('is erased by signing out', async () => {
    const { services } = await renderApp();

    await act(signOut);
    await advanceTime(2_000);

    expect([...services.keystoreItems.keys()]).toEqual([]);
    expect(await readAsyncStorage()).not.toMatch(/Maple Street|Laundry room/);
  });

  it('revokes at the next launch a session that was signed out offline', async () => {
    const { backend, services } = await renderApp();
    backend.server = 'down';
    await act(signOut);

    await restartApp(() =>
      Object.assign(backend, { server: 'up', requests: [] }),
    );

    expect(backend.requests.map(({ path }) => path)).toEqual(['/auth/logout']);
    expect([...services.keystoreItems.keys()]).toEqual([]);
  });

  it('forgets a home and its key when the member is removed', async () => {
    const { backend, services } = await renderApp();

    backend.hubs = [];
    await advanceTime(7_000);

    expect(
      screen.getByText('You no longer have access to Maple Street'),
    ).toBeOnTheScreen();
    expect(services.keystoreItems.has('localAccess')).toBe(false);
    expect(await readAsyncStorage()).not.toMatch(/Maple Street|Laundry room/);
  });

  it('shows the remaining home when the member is removed from the current one', async () => {
    const cabin = buildHub({ id: 'hub-2', name: 'Lake cabin' });
    const { backend } = await renderApp({
      backend: createFakeBackend({ hubs: [buildHub(), cabin] }),
    });

    backend.hubs = [cabin];
    await advanceTime(5_000);

    expect(
      screen.getByRole('heading', { name: 'Lake cabin' }),
    ).toBeOnTheScreen();
  });
});

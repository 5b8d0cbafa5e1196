import { act, screen } from '@testing-library/react-native';

import { buildAlert, HUB_ID } from '../../test/fixtures';
import { advanceTime, renderApp, restartApp } from '../../test/renderApp';

function getRegistrations(backend) {
  return backend.listRequests('/me/push-tokens');
}

it('registers the push token at launch', async () => {
  const { backend } = await renderApp();
  expect(getRegistrations(backend)).toMatchObject([
    { body: { token: 'push-token', platform: 'ios' } },
  ]);
});

it('registers nothing while signed out', async () => {
  const { backend } = await renderApp({ signedIn: false });
  expect(getRegistrations(backend)).toEqual([]);
});

it('registers once an unreachable server is back', async () => {
  const { backend } = await renderApp();
  await restartApp(() => (backend.server = 'down'));
  backend.requests = [];
  backend.server = 'up';
  await advanceTime(6_000);
  expect(getRegistrations(backend)).toHaveLength(1);
});

it('does not ask for permission at launch', async () => {
  const { services } = await renderApp({ pushPermission: 'undetermined' });
  expect(
    screen.queryByRole('button', { name: 'Turn on notifications' }),
  ).toBeNull();
  expect(services.pushPermission).toBe('undetermined');
});

it('says that notifications are off when the phone has no token', async () => {
  await renderApp({
    route: { name: 'Alerts' },
    beforeLaunch: (services) => {
      services.push.register = () =>
        Promise.reject(new Error('no credentials'));
    },
  });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it('refreshes the alerts as soon as a push arrives', async () => {
  const { backend, services } = await renderApp();
  backend.alerts = [buildAlert()];
  act(() =>
    services.receivePush({ title: 'Leak', body: '', data: { hubId: HUB_ID } }),
  );
  await advanceTime();
  expect(
    screen.getByRole('button', { name: 'Alerts, 1 active' }),
  ).toBeOnTheScreen();
});

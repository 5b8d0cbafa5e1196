import { act } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildHub, HUB_ID } from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { useHomeStore } from '../stores/home';
import { navigationRef } from './navigationRef';

const SECOND_HUB = buildHub({ id: 'hub-2', name: 'Lake house' });
const EXPECTED_ROUTE = { name: 'Alerts', params: { alertId: 'alert-7' } };

async function tapPush(services, hubId) {
  act(() => services.tapPush({ hubId, alertId: 'alert-7' }));
  await advanceTime();
}

it('opens the alert of a tapped push', async () => {
  const { services } = await renderApp();
  await tapPush(services, HUB_ID);
  expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTE);
});

it('opens the alert of the push that launched the app', async () => {
  await renderApp({
    beforeLaunch: (services) =>
      services.tapPush({ hubId: HUB_ID, alertId: 'alert-7' }),
  });
  expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTE);
});

it("switches to the push's home", async () => {
  const backend = createFakeBackend({ hubs: [buildHub(), SECOND_HUB] });
  const { services } = await renderApp({ backend, route: { name: 'Alerts' } });
  await tapPush(services, SECOND_HUB.id);
  expect(useHomeStore.getState().selectedHubId).toBe(SECOND_HUB.id);
  expect(navigationRef.getCurrentRoute()).toMatchObject(EXPECTED_ROUTE);
});

it('opens a home that was added on another phone', async () => {
  const { backend, services } = await renderApp();
  backend.hubs = [buildHub(), SECOND_HUB];
  await tapPush(services, SECOND_HUB.id);
  expect(useHomeStore.getState().selectedHubId).toBe(SECOND_HUB.id);
});

it('stays on the Dashboard for a home that the user has left', async () => {
  const { services } = await renderApp();
  await tapPush(services, 'hub-9');
  expect(navigationRef.getCurrentRoute().name).toBe('Dashboard');
});

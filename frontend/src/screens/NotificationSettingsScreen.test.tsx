import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { pressButton, pressRole } from '../../test/userActions';
import { renderApp } from '../../test/renderApp';
import { NOTIFICATION_GROUPS } from '../components/settings/notifications/notificationGroups';
import { EVENT_TYPES } from '../utils/eventTypes';

const route = { name: 'NotificationSettings' } as const;
const PATH = '/hubs/:hubId/notification-preferences';
const preferences = [
  { eventType: 'leak_detected', enabled: true, locked: true },
  { eventType: 'salt_low', enabled: true },
];

function createBackend() {
  const backend = createFakeBackend();
  backend.on(`GET ${PATH}`, () => ({ preferences }));
  backend.on(`PUT ${PATH}`, ({ body }) => body);
  return backend;
}

const getSaltSwitch = () => screen.getByRole('switch', { name: /Salt low/ });

it('has a row for every warning and critical event type', () => {
  const actual = NOTIFICATION_GROUPS.flatMap(({ descriptions }) =>
    Object.keys(descriptions),
  );
  const expected = Object.entries(EVENT_TYPES)
    .filter(([, { tone }]) => tone === 'error' || tone === 'warning')
    .map(([eventType]) => eventType);
  expect(actual.sort()).toEqual(expected.sort());
});

it('turns off one type', async () => {
  const { backend } = await renderApp({ backend: createBackend(), route });
  await pressRole('switch', /Salt low/);
  expect(backend.requests.find(({ method }) => method === 'PUT')?.body).toEqual(
    { preferences: [{ eventType: 'salt_low', enabled: false }] },
  );
  expect(getSaltSwitch()).not.toBeChecked();
});

it('leaves the switch on when the save fails', async () => {
  const { backend } = await renderApp({ backend: createBackend(), route });
  backend.on(`PUT ${PATH}`, () => createErrorReply(500, 'internal'));
  await pressRole('switch', /Salt low/);
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(getSaltSwitch()).toBeChecked();
});

it('offers no switch for leaks', async () => {
  await renderApp({ backend: createBackend(), route });
  expect(screen.getByText('Always on')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /Leak/ })).toBeNull();
});

it.each([
  ['granted', 'Notifications are on'],
  ['denied', 'Notifications are off'],
] as const)('shows a %s permission', async (pushPermission, expected) => {
  await renderApp({ backend: createBackend(), route, pushPermission });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('loads the switches on Retry', async () => {
  const backend = createBackend();
  backend.on(`GET ${PATH}`, () => createErrorReply(500, 'internal'));
  await renderApp({ backend, route });
  backend.on(`GET ${PATH}`, () => ({ preferences }));
  await pressButton('Retry');
  expect(getSaltSwitch()).toBeChecked();
});

import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildHub, HUB_ID, NOW } from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { selectHub } from '../stores/home';
import { endSession } from '../stores/session';
import { deliverCommand } from './commands';

type Backend = ReturnType<typeof createFakeBackend>;

function getCommandPosts(backend: Backend) {
  return backend.requests.filter(
    ({ method, path }) => method === 'POST' && path.endsWith('/commands'),
  );
}

/** Resolves with the route that acknowledged the command, or with the error's code. */
async function closeValve(durationMs: number) {
  const outcome = deliverCommand(HUB_ID, 'close_valve').then(
    ({ route }) => route,
    ({ code }) => code,
  );
  await advanceTime(durationMs);
  return outcome;
}

it('uses only the local route while it works', async () => {
  const { backend } = await renderApp();

  await closeValve(0);

  expect(getCommandPosts(backend).map(({ target }) => target)).toEqual(['hub']);
});

it('relays the same id and deadline after 3 seconds of local silence', async () => {
  const { backend } = await renderApp();
  backend.hub = 'hanging';

  const actual = await closeValve(3_000);

  const [local, relayed] = getCommandPosts(backend);
  expect(actual).toBe('relay');
  expect(relayed?.body.id).toBe(local?.body.id);
  expect(Date.parse(relayed?.body.expiresAt)).toBeCloseTo(
    Date.parse(local?.body.expiresAt),
    -2,
  );
});

it("sets the deadline on the hub's clock after that clock has jumped", async () => {
  const { backend } = await renderApp();
  backend.clockOffsetMs = 3_600_000;

  await closeValve(0);

  expect(
    Date.parse(backend.commands[0]!.expiresAt) - backend.getNow(),
  ).toBeCloseTo(30_000, -2);
});

it('sends nothing after the deadline', async () => {
  const { backend } = await renderApp({ network: 'cellular' });
  backend.server = 'down';
  expect(await closeValve(31_000)).toBe('expired');

  backend.server = 'up';
  await advanceTime(10_000);

  expect(backend.commands).toEqual([]);
});

it('reads a result that arrived while the app was suspended past the deadline', async () => {
  const { backend } = await renderApp({
    backend: createFakeBackend({ commandOutcome: 'ignored' }),
    network: 'cellular',
  });
  const delivery = deliverCommand(HUB_ID, 'close_valve');
  await advanceTime();

  backend.commands[0]!.state = 'acked';
  jest.setSystemTime(NOW + 120_000);
  await advanceTime(1_000);

  await expect(delivery).resolves.toMatchObject({ route: 'relay' });
});

it("throws the hub's reason for a refusal", async () => {
  await renderApp({
    backend: createFakeBackend({ commandOutcome: 'no_valve' }),
  });

  expect(await closeValve(0)).toBe('no_valve');
});

it('fails at once when the only route is a relay that refuses', async () => {
  const { backend } = await renderApp({ network: 'cellular' });
  backend.hubs = [buildHub({ remoteEnabled: false })];

  expect(await closeValve(0)).toBe('remote_disabled');
});

it('tries the hub again when the relay is off and one local request is lost', async () => {
  const { backend } = await renderApp({
    backend: createFakeBackend({ hubs: [buildHub({ remoteEnabled: false })] }),
  });
  backend.hub = 'down';
  setTimeout(() => (backend.hub = 'up'), 500);

  expect(await closeValve(1_500)).toBe('local');
});

it('stops sending a command after sign-out', async () => {
  const { backend } = await renderApp({ network: 'cellular' });
  backend.server = 'down';
  const outcome = deliverCommand(HUB_ID, 'close_valve').catch(
    ({ code }) => code,
  );
  await advanceTime();

  act(() => endSession());
  backend.server = 'up';
  await advanceTime(2_000);

  expect(await outcome).toBe('unauthenticated');
  expect(backend.commands).toEqual([]);
});

it('names the home of a result that arrives after a switch of homes', async () => {
  const hubs = [buildHub(), buildHub({ id: 'hub-2', name: 'Cabin' })];
  const backend = createFakeBackend({ hubs, commandOutcome: 'ignored' });
  await renderApp({ backend, network: 'cellular' });
  await pressButton('Close valve');
  await pressButton('Close valve');

  act(() => selectHub('hub-2'));
  await advanceTime(31_000);

  expect(screen.getByText("Hub didn't respond")).toBeOnTheScreen();
  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
});

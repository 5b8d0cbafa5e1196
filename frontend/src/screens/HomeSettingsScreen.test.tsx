import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { buildHub } from '../../test/fixtures';
import { enterText, pressButton } from '../../test/userActions';
import { renderApp } from '../../test/renderApp';

const route = { name: 'HomeSettings' } as const;
const OTHER_HUB = buildHub({ id: 'hub-2', name: 'Lake cabin' });

it("shows the hub's serial and firmware", async () => {
  await renderApp({ route });
  expect(screen.getByText('MS-204817')).toBeOnTheScreen();
  expect(screen.getByText('1.4.2')).toBeOnTheScreen();
});

it('saves a trimmed name with accents and emoji', async () => {
  const { backend } = await renderApp({ route });
  await pressButton('Rename');
  await enterText('Home name', ' Château 🏡 ');
  await pressButton('Save');
  expect(backend.hubs[0]?.name).toBe('Château 🏡');
  expect(screen.getByRole('heading', { name: 'Château 🏡' })).toBeOnTheScreen();
});

it('tells the owner what removal erases', async () => {
  await renderApp({ route });
  await pressButton(/Remove this home/);
  expect(screen.getByText(/history are erased/)).toBeOnTheScreen();
});

it('opens the remaining home after a removal', async () => {
  const backend = createFakeBackend({ hubs: [buildHub(), OTHER_HUB] });
  await renderApp({ backend, route });
  await pressButton(/Remove this home/);
  await pressButton('Remove this home');
  expect(backend.hubs).toEqual([OTHER_HUB]);
  expect(screen.getByText('Lake cabin')).toBeOnTheScreen();
});

it('keeps the home when its removal fails', async () => {
  const { backend } = await renderApp({ route });
  backend.on('DELETE /hubs/:hubId', () => createErrorReply(500, 'internal'));
  await pressButton(/Remove this home/);
  await pressButton('Remove this home');
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('Remove Maple Street?')).toBeOnTheScreen();
});

it('lets a member leave', async () => {
  const hub = buildHub({ role: 'member' });
  const backend = createFakeBackend({ hubs: [hub] });
  backend.on(`DELETE /hubs/${hub.id}/members/${hub.memberId}`, () => {
    backend.hubs = [];
  });
  await renderApp({ backend, route });
  await pressButton(/Leave this home/);
  await pressButton('Leave this home');
  expect(screen.getByText('You left Maple Street')).toBeOnTheScreen();
  expect(screen.getByText('Set up your hub')).toBeOnTheScreen();
});

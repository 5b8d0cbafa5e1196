import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { buildHub } from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { enterText, pressButton } from '../../test/userActions';

const INVITATION_LINK = 'mainstay://join?code=7K4M92QD';
const INVITING_HUB = buildHub({
  id: 'hub-2',
  name: 'Lake house',
  role: 'member',
});

function createInvitingBackend(hubs = []) {
  const backend = createFakeBackend({ hubs });
  backend.on('POST /invitations/accept', ({ body }) => {
    if (body.code !== '7K4M92QD')
      return createErrorReply(403, 'invitation_code_rejected');
    backend.hubs = [...hubs, INVITING_HUB];
    return INVITING_HUB;
  });
  return backend;
}

async function joinWithCode(code) {
  await renderApp({ backend: createInvitingBackend() });
  await pressButton('Join a home');
  await enterText('Invitation code', code);
  await pressButton('Join home');
}

it('opens the joined home', async () => {
  await joinWithCode('7k4m 92qd');
  expect(screen.getByRole('heading', { name: 'Lake house' })).toBeOnTheScreen();
});

it('explains a rejected code', async () => {
  await joinWithCode('22222222');
  expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
});

it('fills in the code of a link that was opened before signing in', async () => {
  await renderApp({
    backend: createInvitingBackend(),
    signedIn: false,
    beforeLaunch: (services) => services.openLink(INVITATION_LINK),
  });
  await enterText('E-mail', 'member@example.com');
  await enterText('Password', 'correct horse');
  await pressButton('Sign in');
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(
    '7K4M92QD',
  );
});

it('joins a second home from a link only after a confirmation', async () => {
  const { backend, services } = await renderApp({
    backend: createInvitingBackend([buildHub()]),
  });
  act(() => services.openLink(INVITATION_LINK));
  await advanceTime();
  expect(backend.hubs).toHaveLength(1);

  await pressButton('Join home');
  expect(screen.getByRole('heading', { name: 'Lake house' })).toBeOnTheScreen();
});

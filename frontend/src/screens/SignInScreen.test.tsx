import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { advanceTime, renderApp } from '../../test/renderApp';
import { enterText, pressButton, pressRole } from '../../test/userActions';

async function submitCredentials(buttonName = 'Sign in') {
  await enterText('E-mail', ' Owner@Example.com ');
  await enterText('Password', 'correct horse');
  await pressButton(buttonName);
}

function getAuthRequests(backend) {
  return backend.requests.filter(({ path }) =>
    /^\/auth\/(login|register)/.test(path),
  );
}

it('opens the Dashboard for a user with a home', async () => {
  await renderApp({ backend: createFakeBackend(), signedIn: false });
  await submitCredentials();
  expect(
    screen.getByRole('heading', { name: 'Maple Street' }),
  ).toBeOnTheScreen();
});

it('opens Hub Setup for a new account', async () => {
  const backend = createFakeBackend();
  backend.hubs = [];
  await renderApp({ backend, signedIn: false });
  await pressRole('radio', 'Create account');
  await submitCredentials('Create account');
  expect(getAuthRequests(backend)).toMatchObject([
    {
      path: '/auth/register',
      body: { email: 'owner@example.com', password: 'correct horse' },
    },
  ]);
  expect(screen.getByText("Let's find your hub")).toBeOnTheScreen();
});

it('shows an error beside each invalid field and sends nothing', async () => {
  const backend = createFakeBackend();
  await renderApp({ backend, signedIn: false });
  await enterText('E-mail', 'owner');
  await pressButton('Sign in');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(getAuthRequests(backend)).toEqual([]);
});

it('keeps what was typed after wrong credentials', async () => {
  const backend = createFakeBackend();
  backend.on('POST /auth/login', () =>
    createErrorReply(400, 'invalid_credentials'),
  );
  await renderApp({ backend, signedIn: false });
  await submitCredentials();
  expect(
    screen.getByText("That e-mail and password don't match."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

it('offers a retry after 10 s without a response', async () => {
  const backend = createFakeBackend();
  backend.server = 'hanging';
  await renderApp({ backend, signedIn: false });
  await submitCredentials();
  await advanceTime(9_000);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await advanceTime(1_000);
  backend.server = 'up';
  await pressButton('Retry');
  expect(
    screen.getByRole('heading', { name: 'Maple Street' }),
  ).toBeOnTheScreen();
});

it('reveals the password on request', async () => {
  await renderApp({ backend: createFakeBackend(), signedIn: false });
  await pressButton('Show characters');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it('returns with a notice after a 401', async () => {
  const backend = createFakeBackend();
  await renderApp({ backend });
  backend.on('GET /hubs/:hubId/state', () =>
    createErrorReply(401, 'unauthenticated'),
  );
  await advanceTime(6_000);
  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
});

it('offers Retry when the homes fail to load', async () => {
  const backend = createFakeBackend();
  backend.on('GET /hubs', () => createErrorReply(500, 'internal'));
  await renderApp({ backend, signedIn: false });
  await submitCredentials();
  backend.on('GET /hubs', () => ({ hubs: backend.hubs }));
  await pressButton('Retry');
  expect(
    screen.getByRole('heading', { name: 'Maple Street' }),
  ).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { renderApp } from '../../test/renderApp';
import { enterText, pressButton } from '../../test/userActions';

const VALID_CODE = '7K4M92QD';

async function requestResetCode() {
  const backend = createFakeBackend();
  backend.on('POST /auth/password-reset', () => undefined);
  backend.on('POST /auth/password-reset/confirm', ({ body }) =>
    body.code === VALID_CODE && body.email === 'owner@example.com'
      ? { token: 'session-token', user: backend.user }
      : createErrorReply(403, 'reset_code_rejected'),
  );
  await renderApp({ backend, signedIn: false });
  await enterText('E-mail', 'Owner@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');
  return backend;
}

async function submitReset(code) {
  await enterText('Reset code', code);
  await enterText('New password', 'battery staple');
  await pressButton('Set new password');
}

function getCodeRequests(backend) {
  return backend.listRequests('/auth/password-reset');
}

it('requests a code for the address typed on Sign in', async () => {
  const backend = await requestResetCode();
  expect(getCodeRequests(backend)).toMatchObject([
    { body: { email: 'owner@example.com' } },
  ]);
});

it('signs in after a valid code and a new password', async () => {
  await requestResetCode();
  await submitReset('7k4m-92qd');
  expect(
    screen.getByRole('heading', { name: 'Maple Street' }),
  ).toBeOnTheScreen();
});

it('keeps the new password after a rejected code', async () => {
  await requestResetCode();
  await submitReset('22222222');
  expect(
    screen.getByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'battery staple',
  );
});

it('requests another code', async () => {
  const backend = await requestResetCode();
  await pressButton('Send a new code');
  expect(getCodeRequests(backend)).toHaveLength(2);
});

import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { buildHub } from '../../test/fixtures';
import { enterText, pressButton } from '../../test/userActions';
import { advanceTime, renderApp } from '../../test/renderApp';

const PASSWORD = 'correct password';
const WRONG_PASSWORD_TEXT = "That isn't your password.";

function renderAccount(hubs = [buildHub()]) {
  const backend = createFakeBackend({ hubs });
  const checkPassword = (password) =>
    password === PASSWORD
      ? undefined
      : createErrorReply(400, 'invalid_credentials');
  backend.on('PUT /me/password', ({ body }) =>
    checkPassword(body.currentPassword),
  );
  backend.on('DELETE /me', ({ body }) => checkPassword(body.password));
  return renderApp({ backend, route: { name: 'Account' } });
}

const findSignInLink = () => screen.queryByText('Forgot password?');

it('signs out and empties the keystore', async () => {
  const { services } = await renderAccount();
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(findSignInLink()).toBeOnTheScreen();
  expect([...services.keystoreItems.keys()]).toEqual([]);
});

describe('changing the password', () => {
  async function changePassword(currentPassword, newPassword) {
    await pressButton('Change password');
    await enterText('Current password', currentPassword);
    await enterText('New password', newPassword);
    await pressButton('Change password');
  }

  it('sends both passwords and returns to Account', async () => {
    const { backend } = await renderAccount();
    await changePassword(PASSWORD, ' new password ');
    const request = backend.requests.find(({ method }) => method === 'PUT');
    expect(request?.body).toEqual({
      currentPassword: PASSWORD,
      newPassword: ' new password ',
    });
    expect(screen.getByText('owner@example.com')).toBeOnTheScreen();
  });

  it('reports a wrong current password', async () => {
    await renderAccount();
    await changePassword('wrong password', 'new password');
    expect(screen.getByText(WRONG_PASSWORD_TEXT)).toBeOnTheScreen();
  });

  it('rejects a short new password', async () => {
    await renderAccount();
    await changePassword(PASSWORD, 'short');
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('can be retried after a 10 s timeout', async () => {
    const { backend } = await renderAccount();
    backend.server = 'hanging';
    await changePassword(PASSWORD, 'new password');
    await advanceTime(10_000);
    expect(screen.getByText(/^This is taking too long/)).toBeOnTheScreen();
    backend.server = 'up';
    await pressButton('Retry');
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function deleteAccount(password) {
    await pressButton(/Delete account/);
    await enterText('Your password', password);
    await pressButton('Delete my account');
  }

  it('names the homes that are removed and left', async () => {
    const otherHub = buildHub({ id: 'hub-2', name: 'Cabin', role: 'member' });
    await renderAccount([buildHub(), otherHub]);
    await pressButton(/Delete account/);
    expect(screen.getByText('Maple Street')).toBeOnTheScreen();
    expect(screen.getByText(/^You leave Cabin/)).toBeOnTheScreen();
  });

  it.each([
    ['a home', [buildHub()]],
    ['no home', []],
  ])('opens Sign in for a user with %s', async (_description, hubs) => {
    await renderAccount(hubs);
    await deleteAccount(PASSWORD);
    expect(findSignInLink()).toBeOnTheScreen();
  });

  it('stays signed in after a wrong password', async () => {
    await renderAccount();
    await deleteAccount('wrong password');
    expect(screen.getByText(WRONG_PASSWORD_TEXT)).toBeOnTheScreen();
    expect(findSignInLink()).toBeNull();
  });
});

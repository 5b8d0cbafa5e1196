import { expect, OWNER_EMAIL, PASSWORD, test } from '../support/fixtures';
import { WRONG_CODE } from '../support/steps/setup';

test('shows Sign in and its errors', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await phone.launch();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await captureScreen('auth-sign-in');

  await phone.fillField('E-mail', OWNER_EMAIL);
  await phone.submitField('Password', PASSWORD, 'Sign in');
  await expect(phone.getText(/don't match/)).toBeVisible();
  await captureScreen('auth-sign-in-rejected');

  await simulator.setServerRunning(false);
  await phone.tapButton('Sign in');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('auth-sign-in-retry');
});

test('shows Create account and its errors', async ({
  phone,
  captureScreen,
}) => {
  await phone.launch();
  await phone.openLink('mainstay://join?code=7K4M92QD');
  await phone.page.getByRole('radio', { name: 'Create account' }).click();
  await expect(phone.getText("You're invited")).toBeVisible();
  await captureScreen('auth-create-account-invited');

  await phone.tapButton('Create account');
  await expect(phone.getText('Use at least 8 characters.')).toBeVisible();
  await captureScreen('auth-create-account-invalid');
});

test('shows that the session was revoked', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.signIn();
  await simulator.revokeOwnerSessions();
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await captureScreen('auth-session-ended');
});

test('shows homes that fail to load', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createAccount(OWNER_EMAIL);
  await phone.page.route('**/hubs', (route) => route.abort());
  await phone.signIn();
  await expect(phone.getText("Couldn't load your homes")).toBeVisible();
  await captureScreen('auth-homes-error');
});

test('shows the password reset and its error', async ({
  phone,
  captureScreen,
}) => {
  await phone.launch();
  await phone.tapButton('Forgot password?');
  await phone.fillField('E-mail', OWNER_EMAIL);
  await captureScreen('auth-forgot-password');

  await phone.tapButton('Send code');
  await phone.fillField('Reset code', WRONG_CODE);
  await phone.submitField('New password', PASSWORD, 'Set new password');
  await expect(phone.getText(/wrong or has expired/)).toBeVisible();
  await captureScreen('auth-reset-rejected');
});

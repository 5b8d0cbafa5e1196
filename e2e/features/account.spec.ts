import {
  expect,
  NEW_PASSWORD,
  OWNER_EMAIL,
  PASSWORD,
  test,
} from '../support/fixtures';
import { openSettings } from '../support/steps/settings';
import {
  pickHub,
  submitClaimCode,
  submitHomeName,
} from '../support/steps/setup';

const NEXT_OWNER_EMAIL = 'next-owner@example.com';

test('signs the other phone out after a password change', async ({
  simulator,
  phone,
  secondPhone,
}) => {
  await simulator.createHome();
  await secondPhone.signIn();
  await phone.signIn();
  await openSettings(phone, 'Account', 'Change password');
  await phone.fillField('Current password', PASSWORD);
  await phone.submitField('New password', NEW_PASSWORD, 'Change password');
  await expect(phone.getText('Password changed')).toBeVisible();

  await expect(secondPhone.getButton('Sign in')).toBeVisible();
  await secondPhone.submitSignIn(OWNER_EMAIL, NEW_PASSWORD);
  await expect(secondPhone.getText('Maple Street')).toBeVisible();
});

test.describe('after signing out', () => {
  test.beforeEach(async ({ simulator, phone }) => {
    await simulator.createHome();
    await phone.signIn();
    await expect(phone.getText('Local')).toBeVisible();
    await openSettings(phone, 'Account', 'Sign out');
    const logout = phone.page.waitForResponse('**/auth/logout');
    await phone.tapButton('Sign out');
    await logout;
  });

  test('the phone stores nothing of the home or the user', async ({
    phone,
  }) => {
    await expect
      .poll(() => phone.readStorage())
      .not.toMatch(/Maple Street|owner@example|signingKey/);
  });

  test('the app starts at Sign in', async ({ phone }) => {
    await phone.launch();
    await expect(phone.getButton('Sign in')).toBeVisible();
  });
});

test("lets another user claim a deleted owner's hub, without its history", async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome({ events: true });
  await simulator.createAccount(NEXT_OWNER_EMAIL);
  await phone.signIn();
  await openSettings(phone, 'Account', 'Delete account');
  await phone.submitField('Your password', PASSWORD, 'Delete my account');
  await expect(phone.getText('Your account was deleted')).toBeVisible();

  await phone.submitSignIn(NEXT_OWNER_EMAIL);
  await pickHub(phone, hub);
  await submitClaimCode(phone, hub.claimCode);
  await submitHomeName(phone, 'Oak Avenue');

  await expect(phone.getText('Main valve')).toBeVisible();
  await phone.openTab('Events');
  await expect(phone.getText('No events yet')).toBeVisible();
});

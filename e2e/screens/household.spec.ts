import { expect, MEMBER_EMAIL, OWNER_EMAIL, test } from '../support/fixtures';
import {
  getRow,
  openSettings,
  startAtSettings,
  tapRow,
} from '../support/steps/settings';

const INVITED_EMAIL = 'invited@example.com';

test('shows members and invitations', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({
    members: [MEMBER_EMAIL, 'member.with.a.long.address@subdomain.example.com'],
  });
  await hub.callAsOwner('POST', '/members', { email: INVITED_EMAIL });
  await phone.signIn();
  await openSettings(phone, 'Members');
  await expect(getRow(phone, INVITED_EMAIL)).toBeVisible();
  await captureScreen('members');

  await tapRow(phone, INVITED_EMAIL);
  await expect(phone.getButton('Resend invitation')).toBeVisible();
  await captureScreen('members-invitation');
  await phone.tapButton('Cancel');

  await phone.tapButton(`Remove ${MEMBER_EMAIL}`);
  await expect(phone.getButton('Remove member')).toBeVisible();
  await captureScreen('members-remove');
  await phone.tapButton('Cancel');

  await phone.setNetwork('none');
  await expect(phone.getButton('Invite someone')).toBeDisabled();
  await captureScreen('members-offline');
});

test('shows the loading state of Members', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.holdRequests('**/members');
  await phone.signIn();
  await openSettings(phone, 'Members');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen('members-loading');
});

test('shows a home without members', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await startAtSettings(simulator, phone, ['Members']);
  await expect(phone.getText("It's just you so far")).toBeVisible();
  await captureScreen('members-empty');

  await phone.tapButton('Invite someone');
  await phone.submitField('E-mail', OWNER_EMAIL, 'Send invitation');
  await expect(phone.getText(/^Already a member/)).toBeVisible();
  await captureScreen('members-invite-refused');
});

test('shows home settings', async ({ simulator, phone, captureScreen }) => {
  await startAtSettings(simulator, phone, ['Home'], { serial: 'MS-204817' });
  await expect(phone.getText('MS-204817')).toBeVisible();
  await captureScreen('home-settings');

  await tapRow(phone, 'Remove this home');
  await expect(phone.getButton('Remove this home')).toBeVisible();
  await captureScreen('home-settings-remove');
});

test('shows the account pages', async ({ simulator, phone, captureScreen }) => {
  await startAtSettings(simulator, phone, ['Account']);
  await expect(getRow(phone, 'Sign out')).toBeVisible();
  await captureScreen('account');

  await tapRow(phone, 'Change password');
  await expect(phone.getText('At least 8 characters.')).toBeVisible();
  await captureScreen('change-password');
  await phone.tapButton('Back');

  await tapRow(phone, 'Delete account');
  await phone.submitField('Your password', 'incorrect', 'Delete my account');
  await expect(phone.getText("That isn't your password.")).toBeVisible();
  await captureScreen('delete-account');
  await phone.tapButton('Back');

  await phone.setNetwork('none');
  await tapRow(phone, 'Sign out');
  await expect(phone.getText('Sign out?')).toBeVisible();
  await captureScreen('account-offline-sign-out');
});

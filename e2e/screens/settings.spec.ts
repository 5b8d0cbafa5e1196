import { VIEWPORTS } from '../support/displays';
import { expect, MEMBER_EMAIL, OWNER_EMAIL, test } from '../support/fixtures';
import {
  getRow,
  openSettings,
  startAtSettings,
  tapRow,
} from '../support/steps/settings';

test('shows Settings online and offline', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await startAtSettings(simulator, phone, [], { members: [MEMBER_EMAIL] });
  await expect(getRow(phone, 'Members')).toContainText('2 people');
  await captureScreen('settings');

  await phone.setNetwork('none');
  await expect(phone.getText("You're offline")).toBeVisible();
  await captureScreen('settings-offline');
});

test('shows settings pages beside the list', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome({ members: [MEMBER_EMAIL] });
  await phone.page.setViewportSize(VIEWPORTS['tablet-landscape']);
  await phone.signIn();
  await openSettings(phone, 'Members');
  await expect(phone.getButton('Invite someone')).toBeVisible();
  await captureScreen('settings-members-pane');

  await tapRow(phone, 'Remote access');
  await expect(phone.getText('Connected')).toBeVisible();
  await captureScreen('settings-remote-access-pane');
});

test("shows a member's settings, with long names", async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const email = 'household.member.with.a.long.address@subdomain.example.com';
  const name = 'The old farmhouse at the end of North Maple Street 🏡';
  await simulator.createHome({ name, members: [email] });
  await phone.signIn(email, { pushPermission: 'denied' });
  await openSettings(phone);
  await expect(phone.getText('Off for this phone')).toBeVisible();
  await captureScreen('settings-member');

  await tapRow(phone, 'Home');
  await tapRow(phone, 'Leave this home');
  await expect(phone.getButton('Leave this home')).toBeVisible();
  await captureScreen('home-settings-leave');
});

test('shows system settings', async ({ simulator, phone, captureScreen }) => {
  await startAtSettings(simulator, phone, ['System']);
  await expect(getRow(phone, 'Water hardness')).toBeEnabled();
  await captureScreen('system-settings');

  await tapRow(phone, 'Nightly cycle time');
  await expect(phone.getField('Start time')).toHaveValue('2:00 AM');
  await captureScreen('system-settings-cycle-time');
  await phone.tapButton('Cancel');

  await tapRow(phone, 'Time zone');
  await expect(phone.page.getByRole('radio').first()).toBeChecked();
  await captureScreen('time-zone');

  await phone.fillField('Search', 'Atlantis');
  await expect(phone.getText('No time zone found')).toBeVisible();
  await captureScreen('time-zone-empty');

  await phone.tapButton('Back');
  await phone.setNetwork('none');
  await expect(getRow(phone, 'Time zone')).toBeDisabled();
  await captureScreen('system-settings-offline');
});

test('shows the notification preferences', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await startAtSettings(simulator, phone, ['Notifications']);
  await expect(getRow(phone, 'Salt low', 'switch')).toBeChecked();
  await captureScreen('notifications');
});

test('shows notifications that are denied and fail to load', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.page.route('**/notification-preferences', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await phone.signIn(OWNER_EMAIL, { pushPermission: 'denied' });
  await openSettings(phone, 'Notifications');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('notifications-denied-error');
});

test('shows remote access', async ({ simulator, phone, captureScreen }) => {
  const hub = await startAtSettings(simulator, phone, ['Remote access']);
  await expect(phone.getText('Connected')).toBeVisible();
  await captureScreen('remote-access');

  await hub.setFaults({ unplugged: true });
  await simulator.advanceClock({ minutes: 6 });
  await expect(phone.getText('Check that the hub has power')).toBeVisible();
  await captureScreen('remote-access-hub-offline');
});

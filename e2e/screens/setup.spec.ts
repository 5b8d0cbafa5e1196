import { expect, MEMBER_EMAIL, OWNER_EMAIL, test } from '../support/fixtures';
import {
  pickHub,
  submitClaimCode,
  submitHomeName,
  WRONG_CODE,
} from '../support/steps/setup';

test.beforeEach(({ simulator }) => simulator.createAccount(OWNER_EMAIL));

test('shows scan results', async ({ simulator, phone, captureScreen }) => {
  await phone.signIn();
  await expect(phone.getButton('Find my hub')).toBeVisible();
  await captureScreen('setup-intro');

  await phone.tapButton('Find my hub');
  await expect(phone.getText('No hub found')).toBeVisible();
  await captureScreen('setup-no-hub');

  await simulator.createHome({ owner: MEMBER_EMAIL });
  await simulator.createHub();
  await phone.tapButton('Try again');
  await expect(phone.getButton('Search again')).toBeVisible();
  await captureScreen('setup-found');

  await phone.tapButton(/Already set up/);
  await expect(phone.getText('This hub is already set up')).toBeVisible();
  await captureScreen('setup-already-set-up');
});

test('shows why a scan cannot start', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHub();
  await phone.signIn(OWNER_EMAIL, { localNetworkDenied: true });
  await phone.tapButton('Find my hub');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScreen('setup-permission-denied');

  await phone.setNetwork('cellular');
  await phone.tapButton('Try again');
  await expect(phone.getText('Connect to Wi-Fi')).toBeVisible();
  await captureScreen('setup-no-wifi');

  await phone.setNetwork('wifi');
  await phone.holdRequests('**/dev/discovery');
  await phone.tapButton('Try again');
  await expect(phone.getText('Looking for your hub')).toBeVisible();
  await captureScreen('setup-scanning');

  await phone.tapButton('Enter the serial number');
  await phone.fillField('Serial number', 'MS-204817');
  await captureScreen('setup-serial');
});

test('shows the claim and naming steps', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHub();
  await phone.signIn(OWNER_EMAIL, { pushPermission: 'undetermined' });
  await pickHub(phone, hub);
  await submitClaimCode(phone, WRONG_CODE);
  await expect(phone.getText('Code not accepted')).toBeVisible();
  await captureScreen('setup-claim-rejected');

  for (let index = 0; index < 5; index++) {
    await submitClaimCode(phone, WRONG_CODE);
  }
  await expect(phone.getText('Locked for 15 minutes')).toBeVisible();
  await captureScreen('setup-claim-locked');

  await simulator.advanceClock({ minutes: 16 });
  await submitClaimCode(phone, hub.claimCode);
  await expect(phone.getText('Name your home')).toBeVisible();
  await captureScreen('setup-name');

  await submitHomeName(phone, 'Maple Street');
  await expect(phone.getButton('Turn on notifications')).toBeVisible();
  await captureScreen('setup-notifications');
});

test('shows Join a home and its error', async ({ phone, captureScreen }) => {
  await phone.signIn();
  await phone.tapButton('Join a home');
  await expect(phone.getButton('Join home')).toBeVisible();
  await captureScreen('setup-join');

  await phone.submitField('Invitation code', WRONG_CODE, 'Join home');
  await expect(phone.getText(/wrong or has expired/)).toBeVisible();
  await captureScreen('setup-join-rejected');
});

test('shows several homes', async ({ simulator, phone, captureScreen }) => {
  const longName = 'The old farmhouse at the far end of Willow Creek Road 🏡';
  await simulator.createHome();
  await simulator.createHome({
    owner: MEMBER_EMAIL,
    members: [OWNER_EMAIL],
    name: longName,
  });
  await phone.signIn();
  await phone.tapButton('More options');
  await expect(phone.getText('Your homes')).toBeVisible();
  await captureScreen('homes-switcher');

  await phone.page.getByRole('radio', { name: longName }).click();
  await expect(phone.getButton(longName)).toBeVisible();
  await captureScreen('homes-long-name');

  await phone.openTab('Cycle');
  await expect(phone.getText('Iron filter')).toBeVisible();
  await captureScreen('homes-other-tab');
});

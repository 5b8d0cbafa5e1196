import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import {
  pickHub,
  submitClaimCode,
  submitHomeName,
  submitRegistration,
  WRONG_CODE,
} from '../support/steps/setup';

test(
  'opens Hub Setup for a user with no hub',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    await simulator.createAccount(OWNER_EMAIL);
    await phone.signIn();
    await expect(phone.getText('Set up your hub')).toBeVisible();
  },
);

test(
  'claims a hub on the same network',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    const hub = await simulator.createHub();
    await phone.launch();
    await submitRegistration(phone, OWNER_EMAIL);

    await pickHub(phone, hub);
    await submitClaimCode(phone, hub.claimCode.toLowerCase());
    await submitHomeName(phone, 'Lake house');

    await expect(
      phone.page.getByRole('heading', { name: 'Lake house' }),
    ).toBeVisible();
    await expect(phone.getText('Local')).toBeVisible();
    await expect(phone.getText('Not protected yet').first()).toBeVisible();
    await expect(phone.getText('Ready for its first device')).toBeVisible();
  },
);

test(
  'locks claiming for 15 minutes after five wrong codes',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    const hub = await simulator.createHub();
    await simulator.createAccount(OWNER_EMAIL);
    await phone.signIn();
    await pickHub(phone, hub);

    for (const expected of [
      '4 tries',
      '3 tries',
      '2 tries',
      '1 try',
      'No tries',
    ]) {
      await submitClaimCode(phone, WRONG_CODE);
      await expect(phone.getText(`${expected} left`)).toBeVisible();
    }
    await submitClaimCode(phone, hub.claimCode);

    await expect(phone.getText('Locked for 15 minutes')).toBeVisible();
  },
);

test('sets up by serial number when local network access is denied', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHub();
  await simulator.createAccount(OWNER_EMAIL);
  await phone.signIn(OWNER_EMAIL, { localNetworkDenied: true });

  await phone.tapButton('Find my hub');
  await phone.tapButton('Enter the serial number');
  await phone.submitField(
    'Serial number',
    hub.serial.toLowerCase(),
    'Continue',
  );
  await submitClaimCode(phone, hub.claimCode);
  await submitHomeName(phone, 'Lake house');

  await expect(phone.getText('Remote')).toBeVisible();
});

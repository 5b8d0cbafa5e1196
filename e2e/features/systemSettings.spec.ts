import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { ON_MOBILE_DATA } from '../support/steps/routes';
import {
  getRow,
  openSettings,
  startAtSettings,
  tapRow,
} from '../support/steps/settings';
import { listPushedEventTypes } from '../support/steps/valve';

test('saves the nightly cycle time and the hardness on the hub', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, [
    'System',
    'Nightly cycle time',
  ]);
  await phone.submitField('Start time', '3:15 am');
  await tapRow(phone, 'Water hardness');
  await phone.submitField('Hardness', '22');

  await expect(phone.getText('22 grains per gallon')).toBeVisible();
  expect((await hub.getState()).settings).toMatchObject({
    nightlyCycleTime: '03:15',
    hardnessGrains: 22,
  });
});

test('shows times in a newly selected zone', async ({ simulator, phone }) => {
  await startAtSettings(simulator, phone, ['System', 'Time zone']);
  await phone.fillField('Search', 'MUMBAI');
  await tapRow(phone, 'India Time', 'radio');
  await expect(getRow(phone, 'Time zone')).toContainText('India Time');

  await phone.tapButton('Back');
  await tapRow(phone, 'Valve');
  await tapRow(phone, '1 hour', 'radio');

  await expect(phone.getText(/^Until 11:1\d PM/)).toBeVisible();
});

test('sends no push for a type that is turned off', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, ['Notifications']);
  await tapRow(phone, 'Salt low', 'switch');
  await expect(getRow(phone, 'Salt low', 'switch')).not.toBeChecked();

  await hub.updateDevice('Softener', { saltPercent: 5 });
  await hub.updateDevice('Laundry room', { battery: 5 });
  await simulator.advanceClock({ minutes: 2 });

  expect(await listPushedEventTypes(phone)).toEqual(['low_battery']);
});

test('reaches the hub on mobile data once remote access is on', async ({
  simulator,
  phone,
}) => {
  await simulator.createHome({ remoteEnabled: false });
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await expect(phone.getText('Remote access is off')).toBeVisible();

  await openSettings(phone, 'Remote access');
  await tapRow(phone, 'Remote access', 'switch');
  await expect(phone.getText('Remote access is on')).toBeVisible();
  await phone.tapButton('Back');
  await phone.openTab('Home');

  await expect(phone.getText('Remote')).toBeVisible();
});

test('says what to fix when the hub loses its internet', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, ['Remote access']);
  await expect(phone.getText('Connected')).toBeVisible();

  await hub.setFaults({ internetCut: true });
  await simulator.advanceClock({ minutes: 2 });

  await expect(phone.getText('No internet')).toBeVisible();
  await expect(phone.getText('Restart your modem and router')).toBeVisible();
});

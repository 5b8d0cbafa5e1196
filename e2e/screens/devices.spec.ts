import { expect, MEMBER_EMAIL, test } from '../support/fixtures';
import {
  buildDeviceSpecs,
  openDevice,
  openDevices,
  startPairing,
} from '../support/steps/devices';

const LONG_NAME = 'Behind the washing machine in the downstairs utility room';

test('shows the device list and details', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome();
  await hub.updateDevice('Softener', { saltPercent: 12 });
  await phone.signIn();
  await openDevices(phone);
  await expect(phone.getText('Needs attention')).toBeVisible();
  await captureScreen('devices');

  await phone.tapButton(/^Softener/);
  await expect(phone.getText('This device is low on salt')).toBeVisible();
  await captureScreen('device-softener');

  await phone.tapButton('Rename');
  await expect(phone.getField('Name')).toBeVisible();
  await captureScreen('device-rename');

  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.tapButton(/^Main valve/);
  await phone.tapButton('Remove');
  await expect(phone.getText('This is your last valve')).toBeVisible();
  await captureScreen('device-remove');

  await phone.tapButton('Cancel');
  await phone.setNetwork('none');
  await expect(phone.getText('Last readings')).toBeVisible();
  await captureScreen('device-offline');
});

test('shows a wet detector with a long name, as a member', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({
    members: [MEMBER_EMAIL],
    devices: [{ type: 'leak_detector', name: LONG_NAME }],
  });
  await hub.updateDevice(LONG_NAME, { wet: true });
  await phone.signIn(MEMBER_EMAIL);
  await openDevice(phone, LONG_NAME);
  await expect(phone.getText('This device is wet')).toBeVisible();
  await captureScreen('device-member');
});

test('shows a full hub', async ({ simulator, phone, captureScreen }) => {
  await simulator.createHome({ devices: buildDeviceSpecs(64) });
  await phone.signIn();
  await openDevices(phone);
  await expect(phone.getText('No problems reported')).toBeVisible();
  await captureScreen('devices-64');

  await phone.tapButton('Add device');
  await expect(phone.getText('Your hub is full')).toBeVisible();
  await captureScreen('add-device-full');
});

test('shows each step of pairing', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({ devices: [] });
  await phone.signIn();
  await openDevices(phone);
  await expect(phone.getText(/^Tap \+ to add a valve/)).toBeVisible();
  await captureScreen('devices-empty');

  await startPairing(phone, 'Leak detector');
  await simulator.advanceClock({ seconds: 20 });
  await captureScreen('add-device-listening');

  await simulator.advanceClock({ seconds: 120 });
  await expect(phone.getText('No device found')).toBeVisible();
  await captureScreen('add-device-timeout');

  await phone.tapButton('Cancel');
  await expect(phone.getText('What are you adding?')).toBeVisible();
  await captureScreen('add-device');

  await phone.tapButton('Start pairing');
  await phone.getText('Pair your leak detector').waitFor();
  await hub.pressPairingButton('leak_detector');
  await expect(phone.getText('Leak detector found')).toBeVisible();
  await captureScreen('add-device-name');
});

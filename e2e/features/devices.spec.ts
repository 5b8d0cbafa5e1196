import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import {
  openDevice,
  openDevices,
  startPairing,
} from '../support/steps/devices';
import { ROUTES } from '../support/steps/routes';

for (const { route, network } of ROUTES) {
  test(
    `pairs and names a leak detector over the ${route} route`,
    { tag: route === 'local' ? '@acceptance' : [] },
    async ({ simulator, phone }) => {
      const hub = await simulator.createHome({ devices: [{ type: 'valve' }] });
      await phone.signIn(OWNER_EMAIL, { network });
      await startPairing(phone, 'Leak detector');
      await hub.pressPairingButton('leak_detector');
      await phone.submitField('Name', 'Kitchen sink');

      await expect(phone.getButton(/^Kitchen sink,/)).toBeVisible();
      await phone.openTab('Events');
      await expect(
        phone.getButton(/Device added Leak detector.* by you/),
      ).toBeVisible();
    },
  );

  test(`renames a device over the ${route} route`, async ({
    simulator,
    phone,
    page,
  }) => {
    await simulator.createHome();
    await phone.signIn(OWNER_EMAIL, { network });
    await openDevice(phone, 'Laundry room');
    await phone.tapButton('Rename');
    await phone.submitField('Name', ' Évier 🚰 ');
    await expect(page.getByRole('heading', { name: 'Évier 🚰' })).toBeVisible();
  });

  test(`removes a device over the ${route} route and keeps its events`, async ({
    simulator,
    phone,
  }) => {
    await simulator.createHome();
    await phone.signIn(OWNER_EMAIL, { network });
    await openDevice(phone, 'Laundry room');
    await phone.tapButton('Remove');
    await phone.tapSheetButton('Remove');

    await expect(phone.getButton(/^Main valve,/)).toBeVisible();
    await expect(phone.getButton(/^Laundry room,/)).toBeHidden();
    await phone.openTab('Events');
    await phone.tapButton(/Device added Laundry room/);
    await expect(phone.getText('Leak detector · removed')).toBeVisible();
  });
}

test('finds a device on the retry after 120 seconds', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await startPairing(phone, 'Pump controller');
  await simulator.advanceClock({ seconds: 120 });
  await expect(phone.getText('No device found')).toBeVisible();

  await phone.tapButton('Retry');
  await phone.getText('Pair your pump controller').waitFor();
  await hub.pressPairingButton('pump_controller');
  await expect(phone.getText('Pump controller found')).toBeVisible();
});

test('takes the hub out of pairing mode on leaving', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await startPairing(phone, 'Leak detector');
  await phone.tapButton('Back');
  await expect.poll(async () => (await hub.getState()).pairing).toBeNull();
});

test('lists a detector that went offline first, as offline', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await hub.updateDevice('Laundry room', { status: 'offline' });
  await phone.signIn();
  await openDevices(phone);
  await expect(phone.getButton(/ · /).first()).toHaveAccessibleName(
    'Laundry room Leak detector · Offline',
  );
});

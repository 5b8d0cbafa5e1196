import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { ON_MOBILE_DATA } from '../support/steps/routes';
import {
  causeLeak,
  closeValve,
  listPushedEventTypes,
  signInWithPushes,
} from '../support/steps/valve';

test(
  'a hub that is silent for 5 minutes is offline, with one push',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    const hub = await simulator.createHome();
    await signInWithPushes(phone, OWNER_EMAIL, ON_MOBILE_DATA);
    await expect(phone.getText('Remote')).toBeVisible();

    await hub.setFaults({ unplugged: true });
    await simulator.advanceClock({ minutes: 5, seconds: 10 });

    await expect(phone.getText(/^Offline · last seen 9:4\d AM$/)).toBeVisible();
    await expect(phone.getButton('Close valve')).toBeDisabled();
    await expect(phone.getButton('Add device')).toBeDisabled();
    await expect
      .poll(() => listPushedEventTypes(phone))
      .toEqual(['device_offline']);
  },
);

test('a revoked token opens Sign in and says that the command was not sent', async ({
  simulator,
  phone,
  page,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await expect(phone.getText('Remote')).toBeVisible();
  // Revoking during the command's request keeps a poll from receiving the 401 first.
  await page.route('**/commands', async (route) => {
    await simulator.revokeOwnerSessions();
    await route.continue();
  });

  await closeValve(phone);

  await expect(phone.getButton('Sign in')).toBeVisible();
  await expect(phone.getText(/the command was not sent/)).toBeVisible();
  expect((await hub.getState()).valve?.position).toBe('open');
});

test('a hub that moves is relayed, then Local again at its new address', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await expect(phone.getText('Local')).toBeVisible();

  await hub.setFaults({ hangsLocal: true });
  await hub.changeAddress({ reassignOldAddress: true });
  await expect(phone.getText('Remote')).toBeVisible();
  await hub.setFaults({ hangsLocal: false });

  // The next search begins 30 s after the first.
  await expect(phone.getText('Local')).toBeVisible({ timeout: 60_000 });
});

test('with the server down, a cold start on the home network shows a leak and reopens the valve', async ({
  simulator,
  phone,
  page,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await expect(phone.getText('Local')).toBeVisible();
  await page.waitForFunction(() =>
    localStorage.getItem('offlineCache')?.includes('reportedState'),
  );
  await simulator.setServerRunning(false);

  await phone.launch();
  await causeLeak(simulator, hub);

  await expect(phone.getText('Local')).toBeVisible();
  await expect(phone.getText('Leak in Laundry room')).toBeVisible();
  await phone.tapButton('Open valve');
  await phone.tapSheetButton('Open valve');
  await phone.tapSheetButton('Open anyway');
  await expect(phone.getText('Valve open')).toBeVisible();
});

test('the owner turns on remote access from away and closes the valve', async ({
  simulator,
  phone,
}) => {
  await simulator.createHome({ remoteEnabled: false });
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);

  await phone.tapButton('Turn on remote access');
  await closeValve(phone);

  await expect(phone.getText('Valve closed')).toBeVisible();
});

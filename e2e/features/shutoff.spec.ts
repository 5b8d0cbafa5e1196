import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { ON_MOBILE_DATA } from '../support/steps/routes';
import {
  causeLeak,
  closeValve,
  listPushedEventTypes,
  signInWithPushes,
} from '../support/steps/valve';

test(
  'a leak closes the valve, raises one push and leaves a snapshot',
  { tag: '@acceptance' },
  async ({ simulator, phone, page }) => {
    const hub = await simulator.createHome({ flow: { gpm: 2 } });
    await signInWithPushes(phone);
    await expect(phone.getText('Valve open')).toBeVisible();
    await simulator.advanceClock({ minutes: 5 });

    await causeLeak(simulator, hub);

    await expect(phone.getText('Valve closed')).toBeVisible();
    await phone.tapButton(/^Leak in Laundry room/);
    await expect(phone.getText('Critical')).toBeVisible();
    await expect(phone.getButton('Acknowledge')).toBeEnabled();
    expect(await listPushedEventTypes(phone)).toEqual(['leak_detected']);
    await phone.tapButton('Back');
    await phone.openTab('Usage');
    await expect(
      page.getByRole('img', { name: /before the shutoff/ }),
    ).toBeVisible();
  },
);

test(
  'flow above the limit for 61 seconds closes the valve',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    const hub = await simulator.createHome({ settings: { maxFlowGpm: 5 } });
    await phone.signIn();
    await expect(phone.getText('Valve open')).toBeVisible();

    await hub.setFlow(6);
    await simulator.advanceClock({ seconds: 61 });

    await expect(phone.getText('Valve closed')).toBeVisible();
    await phone.openTab('Events');
    await expect(phone.getText('Flow too high')).toBeVisible();
  },
);

test(
  'an ignored command times out after 30 seconds with the valve open',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    const hub = await simulator.createHome();
    await phone.signIn();
    await expect(phone.getText('Local')).toBeVisible();
    await hub.setFaults({ ignoresCommands: true });

    const startedAt = Date.now();
    await closeValve(phone);

    await expect(phone.getButton('Waiting for hub…')).toBeVisible();
    await expect(phone.getText("Hub didn't respond")).toBeVisible({
      timeout: 45_000,
    });
    // The app estimates the hub's clock, which allows an error of up to 1 s.
    expect(Date.now() - startedAt).toBeGreaterThan(29_000);
    await expect(phone.getText('Valve open')).toBeVisible();
    await hub.setFaults({ ignoresCommands: false });
    await simulator.advanceClock({ minutes: 1 });
    expect((await hub.getState()).valve?.position).toBe('open');
  },
);

test('a stalled valve is shown closing, then as a fault with an alert', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await hub.updateDevice('Main valve', { stalled: true });
  await phone.signIn();

  await closeValve(phone);
  await expect(phone.getText('Valve closing')).toBeVisible();
  await simulator.advanceClock({ seconds: 35 });

  await expect(phone.getText('Valve fault')).toBeVisible();
  await expect(phone.getText("The valve didn't close")).toBeVisible();
});

test('a leak alert stays listed until the detector is dry and the valve is reopened', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await causeLeak(simulator, hub);
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await phone.tapButton(/^Leak in Laundry room/);

  await phone.tapButton('Acknowledge');
  await hub.updateDevice('Laundry room', { wet: false });
  await expect(phone.getText(/detector is dry again/)).toBeVisible();
  await expect(phone.getText('Acknowledged')).toBeVisible();
  await expect(phone.getText('Valve is closed – reopen?')).toBeVisible();
  await phone.tapButton('Reopen valve');
  await phone.tapSheetButton('Open valve');

  await expect(phone.getText('No active alerts')).toBeVisible();
});

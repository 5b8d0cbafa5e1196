import { expect, MEMBER_EMAIL, OWNER_EMAIL, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { Simulator } from '../support/Simulator';
import { switchHome } from '../support/steps/settings';
import { causeLeak, signInWithPushes } from '../support/steps/valve';

/** Runs water for 8 minutes of a 10-minute limit and opens the warning. */
async function openLongFlowWarning(simulator: Simulator, phone: Phone) {
  const hub = await simulator.createHome({
    settings: { maxDurationMin: 10 },
    flow: { gpm: 2 },
  });
  await simulator.advanceClock({ minutes: 8, seconds: 10 });
  await phone.signIn();
  await phone.tapButton(/^Water is still running/);
  return hub;
}

async function countLeakMails(simulator: Simulator) {
  const inboxes = await Promise.all(
    [OWNER_EMAIL, MEMBER_EMAIL].map((email) => simulator.listMails(email)),
  );
  return inboxes.map(
    (mails) => mails.filter(({ subject }) => /leak/i.test(subject)).length,
  );
}

test('tapping a push opens its alert above a more urgent one', async ({
  simulator,
  phone,
  page,
}) => {
  const hub = await simulator.createHome();
  await signInWithPushes(phone);
  await hub.updateDevice('Softener', { saltPercent: 10 });
  await causeLeak(simulator, hub);
  const pushes = await phone.listPushes();

  await phone.tapPush(
    pushes.find(({ data }) => data.eventType === 'salt_low')!.data,
  );

  await expect(page.getByRole('article')).toContainText([
    'Softener is low on salt',
    'Leak in Laundry room',
  ]);
});

test("opens a push's alert in the home that it concerns", async ({
  simulator,
  phone,
}) => {
  await simulator.createHome({
    owner: MEMBER_EMAIL,
    members: [OWNER_EMAIL],
    name: 'Cabin',
  });
  const hub = await simulator.createHome();
  await phone.signIn();
  await switchHome(phone, 'Cabin');

  await hub.updateDevice('Laundry room', { wet: true });
  await expect.poll(() => phone.listPushes()).toHaveLength(1);
  const [push] = await phone.listPushes();
  await phone.tapPush(push!.data);

  await expect(phone.getText('Leak in Laundry room')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('Maple Street')).toBeVisible();
});

test('a constant trickle raises an explained warning that clears when it stops', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome({ flow: { gpm: 0.03 } });
  await simulator.advanceClock({ hours: 6 });
  await phone.signIn();
  await expect(phone.getText('Valve open')).toBeVisible();

  await phone.tapButton(/^Water hasn't stopped running/);
  await expect(
    phone.getText(
      /^About 0\.03 gpm since 9:4\d AM, or 43 gal a day\. A dripping/,
    ),
  ).toBeVisible();
  await hub.setFlow(0);
  await simulator.advanceClock({ hours: 2 });

  await expect(phone.getText('No active alerts')).toBeVisible();
});

test('"It\'s me" keeps the water on past the time limit', async ({
  simulator,
  phone,
}) => {
  const hub = await openLongFlowWarning(simulator, phone);

  await phone.tapButton("It's me");
  await expect(phone.getText('No active alerts')).toBeVisible();
  await simulator.advanceClock({ minutes: 4 });

  expect((await hub.getState()).valve?.position).toBe('open');
});

test('"Shut off now" closes the valve before the time limit', async ({
  simulator,
  phone,
}) => {
  const hub = await openLongFlowWarning(simulator, phone);

  await phone.tapButton('Shut off now');
  await phone.tapSheetButton('Close valve');

  await expect
    .poll(async () => (await hub.getState()).valve)
    .toMatchObject({ position: 'closed', closeReason: 'manual' });
});

test('a reading of 38 °F raises a freeze warning', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();

  await hub.updateDevice('Laundry room', { temperatureF: 38 });

  await phone.tapButton(/^Laundry room is near freezing/);
  await expect(phone.getText(/38 °F$/)).toBeVisible();
});

test('a leak that nobody acknowledges in 5 minutes is mailed once to every member', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome({ members: [MEMBER_EMAIL] });
  await phone.signIn();
  await causeLeak(simulator, hub);
  await expect(phone.getText('Leak in Laundry room')).toBeVisible();

  await simulator.advanceClock({ minutes: 20 });

  expect(await countLeakMails(simulator)).toEqual([1, 1]);
});

test('a leak that a member acknowledges is not mailed', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome({ members: [MEMBER_EMAIL] });
  await causeLeak(simulator, hub);
  await phone.signIn(MEMBER_EMAIL);
  await phone.tapButton(/^Leak in Laundry room/);

  await phone.tapButton('Acknowledge');
  await expect(phone.getText('Acknowledged')).toBeVisible();
  await simulator.advanceClock({ minutes: 20 });

  expect(await countLeakMails(simulator)).toEqual([0, 0]);
});

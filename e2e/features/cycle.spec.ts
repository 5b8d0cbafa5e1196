import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { startCycle } from '../support/steps/devices';
import { ON_MOBILE_DATA, ROUTES } from '../support/steps/routes';

for (const { route, network } of ROUTES) {
  test(
    `runs a regeneration to its end over the ${route} route`,
    { tag: route === 'local' ? '@acceptance' : [] },
    async ({ simulator, phone, page }) => {
      await simulator.createHome();
      await phone.signIn(OWNER_EMAIL, { network });
      await phone.openTab('Cycle');
      await startCycle(phone, 'Regeneration');
      await expect(phone.getText('Running')).toBeVisible();
      await expect(page.getByLabel(/^Backwash, in progress/)).toBeVisible();

      await simulator.advanceClock({ minutes: 26 });
      await expect(page.getByLabel(/^Brine draw, in progress/)).toBeVisible();
      await expect(phone.getText(/^5[1-3] min$/)).toBeVisible();

      await simulator.advanceClock({ minutes: 53 });
      await expect(phone.getText(/^Regeneration done/)).toBeVisible();
      await phone.openTab('Events');
      await expect(phone.getButton(/Regeneration started/)).toBeVisible();
      await expect(phone.getButton(/Regeneration finished/)).toBeVisible();
    },
  );

  test(`cancels a running regeneration over the ${route} route`, async ({
    simulator,
    phone,
  }) => {
    const hub = await simulator.createHome();
    await phone.signIn(OWNER_EMAIL, { network });
    await phone.openTab('Cycle');
    await startCycle(phone, 'Regeneration');
    await phone.getText('Running').waitFor();
    await phone.tapButton('Cancel');
    await phone.tapButton('Stop regeneration');
    await expect(phone.getButton('Start Regeneration')).toBeVisible();
    expect((await hub.getState()).cycles).toMatchObject([
      { state: 'canceled' },
    ]);
  });
}

test(
  'refuses a cycle during a leak alert',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    const hub = await simulator.createHome();
    await hub.updateDevice('Laundry room', { wet: true });
    await simulator.advanceClock({ seconds: 5 });
    await phone.signIn();
    await phone.openTab('Cycle');
    await phone.getText('Cycles are on hold').waitFor();
    await phone.tapButton('Start Regeneration');
    await expect(phone.getText('Clear the leak alert first')).toBeVisible();

    await phone.tapButton('See the alert');
    await expect(phone.getText('Valve is closed – reopen?')).toBeVisible();
    expect((await hub.getState()).cycles).toEqual([]);
  },
);

test('starts a backwash tonight at the set time', async ({
  simulator,
  phone,
}) => {
  await simulator.createHome({ settings: { nightlyCycleTime: '02:30' } });
  await phone.signIn();
  await phone.openTab('Cycle');
  await startCycle(phone, 'Backwash', 'Tonight at 2:30 AM');
  await expect(phone.getText('Starts at 2:30 AM')).toBeVisible();

  await simulator.advanceClock({ hours: 16, minutes: 50 });
  await expect(phone.getText('left · done at 2:57 AM')).toBeVisible();
});

test('fails a cycle on a device error', async ({ simulator, phone }) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await phone.openTab('Cycle');
  await startCycle(phone, 'Regeneration');
  await phone.getText('Running').waitFor();
  await hub.updateDevice('Softener', { status: 'fault' });
  await expect(phone.getText(/^The device reported an error/)).toBeVisible();
});

test('fails a cycle that is 30 minutes late on a silent hub', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await phone.openTab('Cycle');
  await startCycle(phone, 'Backwash');
  await phone.getText('Running').waitFor();
  await hub.setFaults({ unplugged: true });
  await simulator.advanceClock({ minutes: 27 + 32 });
  await expect(
    phone.getText(/^It ran much longer than expected/),
  ).toBeVisible();
});

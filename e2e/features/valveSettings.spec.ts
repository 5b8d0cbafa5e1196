import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { ROUTES } from '../support/steps/routes';
import {
  getRow,
  openSettings,
  startAtSettings,
  tapRow,
} from '../support/steps/settings';

for (const { route, network } of ROUTES) {
  test(`saves the limits over the ${route} route`, async ({
    simulator,
    phone,
  }) => {
    const hub = await simulator.createHome({
      remoteEnabled: route === 'relayed',
    });
    await phone.signIn(OWNER_EMAIL, { network });

    await openSettings(phone, 'Valve');
    await phone.fillField('Maximum flow rate', '2,5');
    await phone.submitField('Maximum continuous flow time', '45');

    await expect(phone.getText('Limits saved')).toBeVisible();
    expect((await hub.getState()).settings).toMatchObject({
      maxFlowGpm: 2.5,
      maxDurationMin: 45,
    });
  });
}

test('keeps the exact gallons of a rate left unedited in liters', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, ['System'], {
    settings: { maxFlowGpm: 5 },
  });
  await tapRow(phone, 'Liters', 'radio');
  await phone.tapButton('Back');

  await tapRow(phone, 'Valve');
  await expect(phone.getField('Maximum flow rate')).toHaveValue('18.9');
  await phone.submitField('Maximum continuous flow time', '45');

  await expect(phone.getText('Limits saved')).toBeVisible();
  expect((await hub.getState()).settings?.maxFlowGpm).toBe(5);
});

test('leaves the valve open on a leak once Protect Mode is off', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, ['Valve']);
  await tapRow(phone, 'Protect Mode', 'switch');
  await phone.tapButton('Turn off');
  await expect(phone.getText('Protect Mode is off')).toBeVisible();

  await hub.updateDevice('Laundry room', { wet: true });
  await simulator.advanceClock({ seconds: 30 });

  expect((await hub.getState()).valve?.position).toBe('open');
});

test('allows a high flow during a pause, until it is resumed', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, ['Valve'], {
    settings: { maxFlowGpm: 5 },
  });
  await tapRow(phone, '1 hour', 'radio');
  await expect(phone.getButton('Resume now')).toBeVisible();

  await hub.setFlow(12);
  await simulator.advanceClock({ minutes: 20 });
  await expect(phone.page.getByRole('timer')).toHaveText(/^3\d:\d\d$/);
  expect((await hub.getState()).valve?.position).toBe('open');

  await phone.tapButton('Resume now');
  await expect(phone.getText('Flow limits are back on')).toBeVisible();
  await simulator.advanceClock({ minutes: 2 });
  expect((await hub.getState()).valve?.position).toBe('closed');
});

test('ends a pause by itself', async ({ simulator, phone }) => {
  await startAtSettings(simulator, phone, ['Valve']);
  await tapRow(phone, '1 hour', 'radio');
  await expect(phone.getButton('Resume now')).toBeVisible();

  await simulator.advanceClock({ hours: 1 });

  await expect(phone.getText('Pause the flow limits')).toBeVisible();
});

test("allows sprinklers during a watering time in the home's zone", async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, [
    'Valve',
    'Irrigation schedule',
  ]);
  await phone.tapButton('Add a watering time');
  await tapRow(phone, 'Mon', 'checkbox');
  await phone.submitField('Start time', '10am');
  await expect(phone.getText('10:00 AM to 10:30 AM')).toBeVisible();

  await simulator.advanceClock({ minutes: 20 });
  await hub.setFlow(21);
  await simulator.advanceClock({ minutes: 10 });

  await expect(phone.getText('Watering now')).toBeVisible();
  expect((await hub.getState()).valve?.position).toBe('open');
});

test('ends the pause and clears the schedule when Away Mode is turned on', async ({
  simulator,
  phone,
}) => {
  const irrigationSchedule = [
    { weekdays: [2], startTime: '06:00', durationMinutes: 30 },
  ];
  const hub = await startAtSettings(simulator, phone, ['Valve'], {
    settings: { irrigationSchedule },
  });
  await tapRow(phone, '8 hours', 'radio');
  await expect(phone.getButton('Resume now')).toBeVisible();

  await tapRow(phone, 'Away Mode', 'switch');
  await phone.tapButton('Clear the schedule');

  await expect(getRow(phone, 'Away Mode', 'switch')).toBeChecked();
  await expect(phone.getText('Pause the flow limits')).toBeVisible();
  expect((await hub.getState()).settings?.irrigationSchedule).toEqual([]);
});

test('shuts off after 15 minutes of flow in Away Mode', async ({
  simulator,
  phone,
}) => {
  const hub = await startAtSettings(simulator, phone, ['Valve']);
  await tapRow(phone, 'Away Mode', 'switch');
  await expect(phone.getText('Away Mode is on')).toBeVisible();

  await hub.setFlow(1);
  await simulator.advanceClock({ minutes: 16 });

  expect((await hub.getState()).valve?.closeReason).toBe('long_flow');
});

import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/steps/queryStates';
import { causeLeak } from '../support/steps/valve';

const ALERTS_BUTTON = /^Alerts/;

test('shows a leak among warnings, then acknowledged and offline', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  const hub = await simulator.createHome({ flow: { gpm: 0.03 } });
  await hub.updateDevice('Softener', { saltPercent: 12 });
  await simulator.advanceClock({ hours: 6 });
  for (const [gpm, minutes] of [
    [1.2, 2],
    [0.03, 6],
    [2.1, 8],
    [0.03, 6],
    [6, 5],
  ] as const) {
    await hub.setFlow(gpm);
    await simulator.advanceClock({ minutes });
  }
  await causeLeak(simulator, hub);
  await hub.updateDevice('Laundry room', { wet: false });
  await phone.signIn();
  await phone.tapButton(ALERTS_BUTTON);
  await expect(
    page.getByRole('img', { name: /before the shutoff/ }),
  ).toBeVisible();
  await captureScreen('alerts');

  await phone.getButton('Acknowledge').first().click();
  await expect(phone.getText('Acknowledged')).toBeVisible();
  await captureScreen('alerts-acknowledged');

  await phone.setNetwork('none');
  await expect(phone.getText(/^Last updated/)).toBeVisible();
  await captureScreen('alerts-offline');
});

test('shows a long flow and its shutoff', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({ flow: { gpm: 2.1 } });
  await hub.updateDevice('Laundry room', { temperatureF: 35, battery: 14 });
  await simulator.advanceClock({ minutes: 49 });
  await phone.signIn();
  await phone.tapButton(ALERTS_BUTTON);
  await expect(phone.getButton("It's me")).toBeEnabled();
  await captureScreen('alerts-long-flow-warning');

  await hub.updateDevice('Main valve', { stalled: true });
  await simulator.advanceClock({ minutes: 13 });
  await expect(phone.getButton('Try again').first()).toBeVisible();
  await captureScreen('alerts-shutoff-failed');
});

test('shows an alert opened by a push, with notifications off', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({ settings: { protectMode: false } });
  await causeLeak(simulator, hub);
  const { alerts } = await hub.callAsOwner<{ alerts: { id: string }[] }>(
    'GET',
    '/alerts',
  );
  await phone.signIn(OWNER_EMAIL, { pushPermission: 'denied' });
  await expect(phone.getText('Local')).toBeVisible();

  await phone.tapPush({ hubId: hub.id, alertId: alerts[0]?.id });

  await expect(phone.getText('Notifications are off')).toBeVisible();
  await expect(phone.getButton('Shut off now')).toBeEnabled();
  await captureScreen('alerts-push-denied');
});

test('shows the loading, error and empty states', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.holdRequests('**/alerts');
  await phone.signIn();
  await phone.tapButton(ALERTS_BUTTON);
  await captureLoadingAndError(phone, captureScreen, 'alerts');

  await page.unroute('**/alerts');
  await expect(phone.getText('No active alerts')).toBeVisible();
  await captureScreen('alerts-empty');
});

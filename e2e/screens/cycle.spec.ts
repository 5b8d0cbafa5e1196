import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { startCycle } from '../support/steps/devices';
import { captureLoadingAndError } from '../support/steps/queryStates';
import { ON_MOBILE_DATA } from '../support/steps/routes';
import { causeLeak } from '../support/steps/valve';

test('shows a running cycle', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  await simulator.createHome({ events: true });
  await phone.signIn();
  await phone.openTab('Cycle');
  await expect(phone.getButton('Start Regeneration')).toBeEnabled();
  await captureScreen('cycle-ready');

  await phone.tapButton('Start Regeneration');
  await expect(phone.getButton('Start now')).toBeVisible();
  await captureScreen('cycle-start');

  await phone.tapButton('Start now');
  await phone.getText('Running').waitFor();
  await simulator.advanceClock({ minutes: 26 });
  await expect(page.getByLabel(/^Brine draw, in progress/)).toBeVisible();
  await expect(phone.getText('Regeneration started')).not.toBeInViewport();
  await captureScreen('cycle');

  await phone.tapButton('Cancel');
  await expect(phone.getButton('Keep running')).toBeVisible();
  await captureScreen('cycle-cancel');

  await phone.tapButton('Keep running');
  await phone.setNetwork('none');
  await expect(phone.getText('Was running')).toBeVisible();
  await captureScreen('cycle-offline');
});

test('shows scheduled, failed and refused cycles', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await phone.openTab('Cycle');
  await startCycle(phone, 'Regeneration', 'Tonight at 2:00 AM');
  await startCycle(phone, 'Backwash');
  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.getText('Backwash started')).not.toBeInViewport();
  await captureScreen('cycle-scheduled');

  await causeLeak(simulator, hub);
  await expect(phone.getText('Backwash failed')).toBeVisible();
  await expect(phone.getText('Cycles are on hold')).toBeVisible();
  await captureScreen('cycle-failed');

  await phone.tapButton('Start Backwash');
  await expect(phone.getText('Clear the leak alert first')).toBeVisible();
  await captureScreen('cycle-leak');
});

test('shows a home without a treatment device', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome({ devices: [{ type: 'valve' }] });
  await phone.signIn();
  await phone.openTab('Cycle');
  await expect(phone.getText('No softener or filter yet')).toBeVisible();
  await captureScreen('cycle-empty');
});

test('shows the loading and error states', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.holdRequests('**/state');
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await phone.openTab('Cycle');
  await captureLoadingAndError(phone, captureScreen, 'cycle');
});

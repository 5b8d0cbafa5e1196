import { expect, MEMBER_EMAIL, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/steps/queryStates';

test('shows the event list and details', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  await simulator.createHome({ events: true, members: [MEMBER_EMAIL] });
  await phone.signIn();
  await phone.openTab('Events');
  await expect(phone.getText('Regeneration finished').first()).toBeVisible();
  await captureScreen('events');

  await phone.tapButton(/Valve closed .*by member/);
  await expect(phone.getText('By member@example.com')).toBeVisible();
  await captureScreen('event-valve');

  await phone.tapButton('Back');
  await page.getByRole('radio', { name: 'Leaks' }).click();
  await phone.tapButton(/Leak detected/);
  await expect(phone.getText(/^Shutoff began /)).toBeVisible();
  await captureScreen('event-leak');

  await phone.tapButton('Back');
  await page.getByRole('radio', { name: 'All' }).click();
  await phone.setNetwork('none');
  await expect(phone.getText(/^Last updated/)).toBeVisible();
  await captureScreen('events-offline');
});

test('shows a shutoff with readings', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({ settings: { maxFlowGpm: 5 } });
  await simulator.advanceClock({ minutes: 20 });
  await hub.setFlow(6);
  await simulator.advanceClock({ seconds: 70 });
  await phone.signIn();
  await phone.openTab('Events');
  await phone.tapButton(/Flow too high/);
  await expect(phone.getText(/^Shutoff began /)).toBeVisible();
  await captureScreen('event-high-flow');
});

test('shows the loading, error and empty states', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  await simulator.createHome({ devices: [] });
  await phone.holdRequests('**/events');
  await phone.signIn();
  await phone.openTab('Events');
  await captureLoadingAndError(phone, captureScreen, 'events');

  await page.getByRole('radio', { name: 'Leaks' }).click();
  await expect(phone.getText('No leaks so far')).toBeVisible();
  await captureScreen('events-empty');
});

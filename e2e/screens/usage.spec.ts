import { expect, test } from '../support/fixtures';
import { getHourlyChart, tapBar } from '../support/steps/charts';
import { captureLoadingAndError } from '../support/steps/queryStates';

test('shows usage online and offline', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome({ usageDays: 100, events: true });
  await phone.signIn();
  await phone.openTab('Usage');
  await phone.tapButton('Previous day');
  await expect(phone.getText(/^Shutoff began /)).toBeVisible();
  await expect(getHourlyChart(phone)).toHaveAccessibleName(/Yesterday/);
  await captureScreen('usage');

  await simulator.setServerRunning(false);
  await phone.tapButton('Previous day');
  await expect(phone.getText("Couldn't load this chart.")).toBeVisible();
  await captureScreen('usage-offline');
});

test('shows usage in liters, with gaps', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome({ usageDays: 40 });
  await simulator.setOwnerUnits('L');
  await phone.signIn();
  await phone.openTab('Usage');
  await tapBar(getHourlyChart(phone), 7);
  await expect(phone.getText(/^7 AM · /)).toBeVisible();
  await captureScreen('usage-liters');
});

test('shows the loading, error and empty states', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  await simulator.createHome({ devices: [] });
  await phone.holdRequests('**/usage?*');
  await phone.signIn();
  await phone.openTab('Usage');
  await captureLoadingAndError(phone, captureScreen, 'usage');

  await page.unrouteAll();
  await phone.launch();
  await phone.openTab('Usage');
  await expect(phone.getText('No usage recorded yet.')).toBeVisible();
  await captureScreen('usage-empty');
});

import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { ON_MOBILE_DATA } from '../support/steps/routes';
import {
  getRow,
  openSettings,
  startAtSettings,
  tapRow,
} from '../support/steps/settings';

const irrigationSchedule = [
  { weekdays: [1, 3, 5], startTime: '05:30', durationMinutes: 45 },
  { weekdays: [1, 2, 3, 4, 5], startTime: '09:30', durationMinutes: 90 },
  { weekdays: [0, 6], startTime: '23:30', durationMinutes: 60 },
];

test('shows valve settings', async ({ simulator, phone, captureScreen }) => {
  await startAtSettings(simulator, phone, ['Valve'], {
    settings: { irrigationSchedule },
  });
  await expect(getRow(phone, 'Protect Mode', 'switch')).toBeEnabled();
  await captureScreen('valve-settings');

  await tapRow(phone, 'Away Mode', 'switch');
  await expect(phone.getButton('Keep the schedule')).toBeVisible();
  await captureScreen('valve-settings-away-sheet');
  await phone.tapButton('Cancel');

  await tapRow(phone, 'Protect Mode', 'switch');
  await expect(phone.getButton('Turn off')).toBeVisible();
  await captureScreen('valve-settings-protect-sheet');
  await phone.tapButton('Keep it on');

  await tapRow(phone, '8 hours', 'radio');
  await phone.submitField('Maximum flow rate', '25');
  await expect(phone.getButton('Resume now')).toBeVisible();
  await captureScreen('valve-settings-paused-invalid');

  await phone.fillField('Maximum flow rate', '10');
  await phone.setNetwork('none');
  await expect(phone.getButton('Resume now')).toBeDisabled();
  await captureScreen('valve-settings-offline');
});

test('shows valve settings in liters, without a valve', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.setOwnerUnits('L');
  await startAtSettings(simulator, phone, ['Valve'], {
    devices: [],
    settings: { protectMode: false },
  });
  await expect(phone.getField('Maximum flow rate')).toHaveValue('37.9');
  await captureScreen('valve-settings-no-valve-liters');

  await tapRow(phone, 'Irrigation schedule');
  await expect(phone.getButton('Add a watering time')).toBeVisible();
  await captureScreen('irrigation-empty');
});

test('shows valve settings before any state', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.holdRequests('**/state');
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await openSettings(phone, 'Valve');
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await captureScreen('valve-settings-loading');

  await phone.setNetwork('none');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('valve-settings-error');
});

test('shows irrigation schedule', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await startAtSettings(simulator, phone, ['Valve', 'Irrigation schedule'], {
    settings: { irrigationSchedule },
  });
  await expect(phone.getText('Watering now')).toBeVisible();
  await captureScreen('irrigation');

  await tapRow(phone, '5:30 AM to 6:15 AM');
  await expect(phone.getButton('Remove')).toBeVisible();
  await captureScreen('irrigation-edit');
  await phone.tapButton('Cancel');

  await phone.tapButton('Add a watering time');
  await phone.submitField('Start time', 'dawn');
  await expect(phone.getText('Pick at least one day.')).toBeVisible();
  await captureScreen('irrigation-invalid');
});

import { expect, test } from '../support/fixtures';
import { getRow, openSettings, switchHome } from '../support/steps/settings';

test.beforeEach(async ({ simulator, phone }) => {
  await simulator.createHome();
  await simulator.createHome({
    name: 'Lake cabin',
    settings: { maxFlowGpm: 3, awayMode: true },
  });
  await phone.signIn();
});

test('shows the settings of the selected home', async ({ phone }) => {
  await openSettings(phone);
  await switchHome(phone, 'Lake cabin');
  await expect(getRow(phone, 'Valve')).toContainText('Away Up to 3 gpm');

  await switchHome(phone, 'Maple Street');
  await expect(getRow(phone, 'Valve')).toContainText('On Up to 10 gpm');
});

test('renames only the selected home', async ({ phone }) => {
  await switchHome(phone, 'Lake cabin');
  await openSettings(phone, 'Home', 'Rename');
  await phone.submitField('Home name', ' Château 🏡 ');
  await expect(phone.getText('Home renamed')).toBeVisible();

  await phone.launch();
  await phone.tapButton('More options');
  await expect(getRow(phone, 'Château 🏡', 'radio')).toBeChecked();
  await expect(getRow(phone, 'Maple Street', 'radio')).toBeVisible();
});

test('opens the remaining home after a removal', async ({ phone }) => {
  await switchHome(phone, 'Lake cabin');
  await openSettings(phone, 'Home', 'Remove this home');
  await phone.tapButton('Remove this home');

  await expect(getRow(phone, 'Home')).toContainText('Maple Street');
  await phone.tapButton('More options');
  await expect(phone.page.getByRole('radio')).toHaveCount(1);
});

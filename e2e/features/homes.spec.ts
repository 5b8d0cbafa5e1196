import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  getRow,
  openSettings,
  submitField,
  tapRow,
} from '../support/steps/settings';

async function switchHome(phone: Phone, name: string) {
  await phone.tapButton('More options');
  await tapRow(phone, name, 'radio');
}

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
  await submitField(phone, 'Home name', ' Château 🏡 ');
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

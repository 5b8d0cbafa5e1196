import { expect, OWNER_EMAIL, test } from '../support/fixtures';
import { fillField, waitForMailWithCode } from '../support/steps/setup';

const NEW_PASSWORD = 'battery staple';

test('resets the password with a mailed code and signs out other phones', async ({
  simulator,
  phone,
  secondPhone,
}) => {
  await simulator.createHome();
  await secondPhone.signIn();
  await phone.launch();

  await phone.tapButton('Forgot password?');
  await fillField(phone, 'E-mail', OWNER_EMAIL);
  await phone.tapButton('Send code');
  const { code } = await waitForMailWithCode(simulator, OWNER_EMAIL);
  await fillField(phone, 'Reset code', code);
  await fillField(phone, 'New password', NEW_PASSWORD);
  await phone.tapButton('Set new password');

  await expect(phone.getText('Maple Street')).toBeVisible();
  await expect(secondPhone.getText('Your session has ended')).toBeVisible();
  await secondPhone.submitSignIn(OWNER_EMAIL, NEW_PASSWORD);
  await expect(secondPhone.getText('Maple Street')).toBeVisible();
});

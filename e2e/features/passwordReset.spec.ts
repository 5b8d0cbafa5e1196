import { expect, NEW_PASSWORD, OWNER_EMAIL, test } from '../support/fixtures';
import { waitForMailWithCode } from '../support/steps/setup';

test('resets the password with a mailed code and signs out other phones', async ({
  simulator,
  phone,
  secondPhone,
}) => {
  await simulator.createHome();
  await secondPhone.signIn();
  await phone.launch();

  await phone.tapButton('Forgot password?');
  await phone.submitField('E-mail', OWNER_EMAIL, 'Send code');
  const { code } = await waitForMailWithCode(simulator, OWNER_EMAIL);
  await phone.fillField('Reset code', code);
  await phone.submitField('New password', NEW_PASSWORD, 'Set new password');

  await expect(phone.getText('Maple Street')).toBeVisible();
  await expect(secondPhone.getText('Your session has ended')).toBeVisible();
  await secondPhone.submitSignIn(OWNER_EMAIL, NEW_PASSWORD);
  await expect(secondPhone.getText('Maple Street')).toBeVisible();
});

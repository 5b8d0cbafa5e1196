import { expect, MEMBER_EMAIL, test } from '../support/fixtures';
import {
  fillField,
  submitRegistration,
  waitForMailWithCode,
} from '../support/steps/setup';

test('lets an invited person register, join by link and close the valve', async ({
  simulator,
  phone,
  secondPhone,
}) => {
  const hub = await simulator.createHome();
  await phone.signIn();
  await phone.openTab('Settings');
  await phone.tapButton(/^Members/);
  await phone.tapButton(/^Invite/);
  await fillField(phone, 'E-mail', MEMBER_EMAIL);
  await phone.tapButton('Send invitation');

  const { text } = await waitForMailWithCode(simulator, MEMBER_EMAIL);
  const [link] = /mainstay:\/\/\S+/.exec(text)!;
  await secondPhone.launch();
  await secondPhone.openLink(link);
  await submitRegistration(secondPhone, MEMBER_EMAIL);
  await secondPhone.tapButton('Join home');

  await secondPhone.tapButton('Close valve');
  await secondPhone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close valve' })
    .click();

  await expect
    .poll(async () => (await hub.getState()).valve?.position)
    .toBe('closed');
});

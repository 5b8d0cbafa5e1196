import { expect, MEMBER_EMAIL, test } from '../support/fixtures';
import { startAtSettings } from '../support/steps/settings';
import {
  submitRegistration,
  waitForMailWithCode,
} from '../support/steps/setup';
import { closeValve } from '../support/steps/valve';

test('lets an invited person register, join by link and close the valve', async ({
  simulator,
  phone,
  secondPhone,
}) => {
  const hub = await startAtSettings(simulator, phone, [
    'Members',
    'Invite someone',
  ]);
  await phone.submitField('E-mail', MEMBER_EMAIL, 'Send invitation');

  const { text } = await waitForMailWithCode(simulator, MEMBER_EMAIL);
  const [link] = /mainstay:\/\/\S+/.exec(text)!;
  await secondPhone.launch();
  await secondPhone.openLink(link);
  await submitRegistration(secondPhone, MEMBER_EMAIL);
  await secondPhone.tapButton('Join home');

  await closeValve(secondPhone);

  await expect
    .poll(async () => (await hub.getState()).valve?.position)
    .toBe('closed');
});

import { expect, MEMBER_EMAIL, test } from '../support/fixtures';
import type { Simulator } from '../support/Simulator';
import { openDevice } from '../support/steps/devices';
import {
  getRow,
  openSettings,
  startAtSettings,
  tapRow,
} from '../support/steps/settings';

async function acceptInvitation(simulator: Simulator, code?: string) {
  const { token } = await simulator.createAccount(MEMBER_EMAIL);
  await simulator.send('POST', '/invitations/accept', { code }, token);
}

async function waitForCodes(simulator: Simulator, expectedCount: number) {
  await expect
    .poll(() => simulator.listMails(MEMBER_EMAIL))
    .toHaveLength(expectedCount);
  return (await simulator.listMails(MEMBER_EMAIL)).map(({ code }) => code);
}

test(
  'hides Remove and Remote access from a member',
  { tag: '@acceptance' },
  async ({ simulator, phone }) => {
    await simulator.createHome({ members: [MEMBER_EMAIL] });
    await phone.signIn(MEMBER_EMAIL);

    await openDevice(phone, 'Laundry room');
    await expect(phone.getButton('Rename')).toBeEnabled();
    await expect(phone.getButton(/Remove/)).toHaveCount(0);

    await phone.tapButton('Back');
    await openSettings(phone);
    await expect(getRow(phone, 'Notifications')).toBeVisible();
    await expect(phone.getText('Remote access')).toHaveCount(0);
    await expect(phone.getText('Members')).toHaveCount(0);
  },
);

test.describe('an invitation', () => {
  test.beforeEach(async ({ simulator, phone }) => {
    await startAtSettings(simulator, phone, ['Members', 'Invite someone']);
    await phone.submitField('E-mail', 'Member@Example.com', 'Send invitation');
    await expect(getRow(phone, MEMBER_EMAIL)).toContainText('Pending');
  });

  test('becomes a membership once accepted', async ({ simulator, phone }) => {
    const [code] = await waitForCodes(simulator, 1);
    await acceptInvitation(simulator, code);

    await expect(phone.getButton(`Remove ${MEMBER_EMAIL}`)).toBeVisible();
  });

  test('has a new code once resent', async ({ simulator, phone }) => {
    await waitForCodes(simulator, 1);
    await tapRow(phone, MEMBER_EMAIL);
    await phone.tapButton('Resend invitation');

    const [oldCode, newCode] = await waitForCodes(simulator, 2);
    await expect(acceptInvitation(simulator, oldCode)).rejects.toThrow('403');
    await expect(acceptInvitation(simulator, newCode)).resolves.toBeUndefined();
  });

  test('is refused once revoked', async ({ simulator, phone }) => {
    const [code] = await waitForCodes(simulator, 1);
    await tapRow(phone, MEMBER_EMAIL);
    await phone.tapButton('Revoke invitation');

    await expect(phone.getText("It's just you so far")).toBeVisible();
    await expect(acceptInvitation(simulator, code)).rejects.toThrow('403');
  });
});

test("erases the home from a removed member's phone", async ({
  simulator,
  phone,
  secondPhone,
}) => {
  const hub = await simulator.createHome({ members: [MEMBER_EMAIL] });
  await secondPhone.signIn(MEMBER_EMAIL);
  await expect.poll(() => secondPhone.readStorage()).toContain(hub.serial);

  await phone.signIn();
  await openSettings(phone, 'Members');
  await phone.tapButton(`Remove ${MEMBER_EMAIL}`);
  await phone.tapButton('Remove member');

  await expect(secondPhone.getButton('Find my hub')).toBeVisible();
  await expect.poll(() => secondPhone.readStorage()).not.toContain(hub.id);
});

test('lets a member leave', async ({ simulator, phone }) => {
  const hub = await simulator.createHome({ members: [MEMBER_EMAIL] });
  await phone.signIn(MEMBER_EMAIL);
  await openSettings(phone, 'Home', 'Leave this home');
  await phone.tapButton('Leave this home');

  await expect(phone.getButton('Find my hub')).toBeVisible();
  expect(await hub.callAsOwner('GET', '/members')).toMatchObject({
    members: [{ role: 'owner' }],
  });
});

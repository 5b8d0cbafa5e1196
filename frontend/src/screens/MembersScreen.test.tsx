import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { buildMember, getTimeFromNow } from '../../test/fixtures';
import { enterText, getButton, pressButton } from '../../test/userActions';
import { renderApp } from '../../test/renderApp';

const OWNER = buildMember({ email: 'owner@example.com', role: 'owner' });
const EMAIL = 'member@example.com';
const MINUTES_PER_WEEK = 7 * 24 * 60;

const buildInvitation = (minutesToExpiry = MINUTES_PER_WEEK, email = EMAIL) =>
  buildMember({
    email,
    status: 'pending',
    expiresAt: getTimeFromNow(minutesToExpiry),
  });

function renderMembers(...members) {
  const backend = createFakeBackend({ members: [OWNER, ...members] });
  backend.on('POST /hubs/:hubId/members', ({ body }) => {
    const invitation = buildInvitation(MINUTES_PER_WEEK, body.email);
    const others = backend.members.filter(({ email }) => email !== body.email);
    backend.members = [...others, invitation];
    return invitation;
  });
  backend.on('DELETE /hubs/:hubId/members/:memberId', ({ params }) => {
    backend.members = backend.members.filter(
      ({ id }) => id !== params.memberId,
    );
  });
  return renderApp({ backend, route: { name: 'Members' } });
}

async function inviteMember(email) {
  await pressButton('Invite someone');
  await enterText('E-mail', email);
  await pressButton('Send invitation');
}

it('lists a normalized address as pending after inviting it', async () => {
  await renderMembers();
  await inviteMember(' Member@Example.com ');
  expect(getButton(/Pending/)).toHaveTextContent(
    /member@example\.com.*Pending until May 31, 9:41 AM/,
  );
});

it('rejects a malformed address', async () => {
  const { backend } = await renderMembers();
  await inviteMember('member@');
  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(backend.members).toEqual([OWNER]);
});

it('keeps the address when the server refuses it', async () => {
  const { backend } = await renderMembers();
  backend.on('POST /hubs/:hubId/members', () =>
    createErrorReply(409, 'member_limit_reached'),
  );
  await inviteMember(EMAIL);
  expect(screen.getByText(/up to 20 members/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

it('renews an expired invitation', async () => {
  await renderMembers(buildInvitation(-1));
  await pressButton(/Expired/);
  await pressButton('Resend invitation');
  expect(screen.getByText(/^Pending until/)).toBeOnTheScreen();
});

it('revokes an invitation', async () => {
  await renderMembers(buildInvitation());
  await pressButton(/Pending/);
  await pressButton('Revoke invitation');
  expect(screen.getByText("It's just you so far")).toBeOnTheScreen();
});

it('removes a member after confirmation', async () => {
  const { backend } = await renderMembers(buildMember());
  await pressButton(`Remove ${EMAIL}`);
  await pressButton('Remove member');
  expect(backend.members).toEqual([OWNER]);
  expect(screen.queryByText(EMAIL)).toBeNull();
});

it('offers no removal of the owner', async () => {
  await renderMembers(buildMember());
  expect(screen.queryByLabelText(`Remove ${OWNER.email}`)).toBeNull();
});

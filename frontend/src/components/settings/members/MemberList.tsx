import type { Member } from '../../../api/types';
import { RowGroup, SectionTitle } from '../../common';
import { Footnote } from '../Footnote';
import { ActiveMemberRow } from './ActiveMemberRow';
import { InvitationRow } from './InvitationRow';

export function MemberList({ members }: { members: Member[] }) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  const pendingMembers = members.filter(({ status }) => status === 'pending');
  return (
    <>
      <RowGroup>
        {activeMembers.map((member) => (
          <ActiveMemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      <Footnote>
        Members get alerts, work the valve, start cycles and change settings.
        Only you can add or remove devices and people, or change remote access.
      </Footnote>
      {pendingMembers.length > 0 && (
        <>
          <SectionTitle>Invited</SectionTitle>
          <RowGroup>
            {pendingMembers.map((member) => (
              <InvitationRow key={member.id} member={member} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

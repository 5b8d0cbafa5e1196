import type { ComponentProps } from 'react';

import type { Member } from '../../../api/types';
import { useMembers } from '../../../hooks/useMembers';
import { ListRow } from '../../common';

function describeMembers(members: Member[]) {
  const activeCount = members.filter(
    ({ status }) => status === 'active',
  ).length;
  const pendingCount = members.length - activeCount;
  const activeText = activeCount > 1 ? `${activeCount} people` : 'Just you';
  return pendingCount ? `${activeText} · ${pendingCount} invited` : activeText;
}

export function MembersSummaryRow(props: ComponentProps<typeof ListRow>) {
  const { data: members } = useMembers();
  return (
    <ListRow
      {...props}
      icon="account-multiple"
      subtitle={members ? describeMembers(members) : 'Share this home'}
    />
  );
}

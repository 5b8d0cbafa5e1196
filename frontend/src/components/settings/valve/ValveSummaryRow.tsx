import type { ComponentProps } from 'react';

import { useProtectionStatus } from '../../../hooks/useProtectionStatus';
import { ListRow } from '../../common';

export function ValveSummaryRow(props: ComponentProps<typeof ListRow>) {
  const status = useProtectionStatus();
  return (
    <ListRow
      {...props}
      icon={status?.icon ?? 'shield'}
      tone={status?.tone}
      subtitle={
        status
          ? `Protect Mode: ${status.label}\n${status.detail}`
          : 'Protect Mode and limits'
      }
    />
  );
}

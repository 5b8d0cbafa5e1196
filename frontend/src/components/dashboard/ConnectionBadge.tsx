import { useHubRoute } from '../../hooks/useConnection';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useLastSeenAt } from '../../hooks/useReportedState';
import { StatusPill } from '../common';

function OfflineBadge() {
  const lastSeenAt = useLastSeenAt();
  const { formatInlineDayAndTime } = useHomeTime();
  const label = lastSeenAt
    ? `Offline · last seen ${formatInlineDayAndTime(lastSeenAt)}`
    : 'Offline';
  return <StatusPill icon="cloud-off-outline" label={label} />;
}

export function ConnectionBadge() {
  switch (useHubRoute()) {
    case 'local':
      return <StatusPill tone="primary" icon="wifi" label="Local" />;
    case 'remote':
      return <StatusPill tone="primary" icon="cloud-outline" label="Remote" />;
    case 'connecting':
      return <StatusPill icon="sync" label="Connecting…" />;
    case 'offline':
      return <OfflineBadge />;
  }
}

import { useHomeTime } from '../../../hooks/useHomeTime';
import {
  useHubInternetStatus,
  type HubInternetStatus,
} from '../../../hooks/useHubInternetStatus';
import { useLastSeenAt } from '../../../hooks/useReportedState';
import {
  ListRow,
  RowGroup,
  SectionTitle,
  type RowContentProps,
} from '../../common';
import { Footnote } from '../Footnote';
import { ConnectionDiagram } from './ConnectionDiagram';

const STATUS_ROWS: Record<HubInternetStatus, RowContentProps> = {
  connected: {
    icon: 'cloud-check',
    tone: 'success',
    title: 'Connected',
    subtitle: 'Your hub is on the internet',
  },
  no_internet: {
    icon: 'wifi-alert',
    tone: 'warning',
    title: 'No internet',
    subtitle: "Your hub is on Wi-Fi but can't get online",
  },
  offline: { icon: 'cloud-off-outline', tone: 'warning', title: 'Offline' },
  unknown: {
    icon: 'cloud-question',
    tone: 'neutral',
    title: "Can't check right now",
  },
};

const POWER_FIX: RowContentProps = {
  icon: 'power-plug',
  title: 'Check that the hub has power',
  subtitle: 'Look for a loose plug or a tripped breaker',
};

const ROUTER_FIX: RowContentProps = {
  icon: 'router-wireless',
  title: 'Restart your modem and router',
  subtitle: 'Unplug them for 30 seconds. The hub reconnects by itself.',
};

const PROVIDER_FIX: RowContentProps = {
  icon: 'web',
  title: 'Ask your internet provider',
  subtitle: 'There may be an outage in your area',
};

const FIXES: Partial<Record<HubInternetStatus, RowContentProps[]>> = {
  no_internet: [ROUTER_FIX, PROVIDER_FIX],
  offline: [POWER_FIX, ROUTER_FIX, PROVIDER_FIX],
};

/** The hub's internet status and, when it is down, the steps that restore it. */
export function InternetStatus() {
  const status = useHubInternetStatus();
  const lastSeenAt = useLastSeenAt();
  const { formatInlineDayAndTime } = useHomeTime();
  const fixes = FIXES[status];
  const lastSeenText = lastSeenAt
    ? `Last seen ${formatInlineDayAndTime(lastSeenAt)}`
    : "Your hub hasn't connected yet";
  return (
    <>
      <SectionTitle>Hub's internet</SectionTitle>
      <RowGroup>
        <ConnectionDiagram status={status} />
        <ListRow subtitle={lastSeenText} {...STATUS_ROWS[status]} />
      </RowGroup>
      {fixes && (
        <>
          <SectionTitle>What to try</SectionTitle>
          <RowGroup>
            {fixes.map((fix) => (
              <ListRow key={fix.title} {...fix} />
            ))}
          </RowGroup>
          <Footnote>
            Protect Mode works without the internet as long as the hub has
            power, but notifications can't reach you until it's back online.
          </Footnote>
        </>
      )}
    </>
  );
}

import type { OfflineReason } from '../../connection/route';
import { useOfflineReason } from '../../hooks/useConnection';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useLastSeenAt } from '../../hooks/useReportedState';
import { Banner } from '../common';
import { RemoteAccessOffBanner } from './RemoteAccessOffBanner';

export const OFFLINE_TEXT: Record<
  OfflineReason,
  { title: string; advice: string }
> = {
  phone_offline: {
    title: "You're offline",
    advice: 'Connect to Wi-Fi or mobile data.',
  },
  server_unreachable: {
    title: "Can't connect",
    advice: 'Check your internet connection, or join your home Wi-Fi.',
  },
  hub_offline: {
    title: "Can't reach your hub",
    advice: 'Check its power and Wi-Fi.',
  },
  remote_disabled: {
    title: 'Remote access is off',
    advice: 'Join your home Wi-Fi to reach your hub.',
  },
};

function UnreachableBanner({ reason }: { reason: OfflineReason }) {
  const lastSeenAt = useLastSeenAt();
  const { formatInlineDayAndTime } = useHomeTime();
  const { title, advice } = OFFLINE_TEXT[reason];
  const age = lastSeenAt
    ? `Showing readings from ${formatInlineDayAndTime(lastSeenAt)}. `
    : '';
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={title}
      message={age + advice}
    />
  );
}

/** Says why the hub's state is not live and its controls are disabled. */
export function HubOfflineBanner() {
  const reason = useOfflineReason();
  if (!reason) return null;
  if (reason === 'remote_disabled') return <RemoteAccessOffBanner />;
  return <UnreachableBanner reason={reason} />;
}

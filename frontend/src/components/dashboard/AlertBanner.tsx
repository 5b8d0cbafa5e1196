import { useNavigation } from '@react-navigation/native';

import { useAlerts, type HomeAlert } from '../../hooks/useAlerts';
import { useAlertText } from '../../hooks/useAlertText';
import { useOfflineReason } from '../../hooks/useConnection';
import { joinParts } from '../../utils/text';
import { Banner } from '../common';

type Props = { alert: HomeAlert; otherCount: number };

function TopAlertBanner({ alert, otherCount }: Props) {
  const navigation = useNavigation();
  const { title, summary, icon, tone } = useAlertText(alert);
  const others =
    otherCount === 1 ? '1 more alert' : `${otherCount} more alerts`;
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={title}
      message={joinParts(summary, otherCount > 0 ? others : null)}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}

/** The most urgent active alert, and how many others there are. */
export function AlertBanner() {
  const isOffline = useOfflineReason() !== null;
  // The offline banner already says that the hub is offline.
  const isExplained = ({ event }: HomeAlert) =>
    isOffline && event.type === 'device_offline' && event.deviceId === null;
  const [alert, ...otherAlerts] = useAlerts().alerts.filter(
    (candidate) => candidate.state === 'active' && !isExplained(candidate),
  );
  if (!alert) return null;
  return <TopAlertBanner alert={alert} otherCount={otherAlerts.length} />;
}

import { useNavigation } from '@react-navigation/native';

import { useAlerts } from '../../hooks/useAlerts';
import { useOfflineReason } from '../../hooks/useConnection';
import { useReportedState } from '../../hooks/useReportedState';
import { getSystemHealth } from '../../utils/systemHealth';
import { ListRow, RowGroup } from '../common';

/** Hidden while offline, when nothing is known about the system's health. */
export function SystemHealthCard() {
  const navigation = useNavigation();
  const health = useReportedState(getSystemHealth);
  const alertCount = useAlerts().alerts.length;
  const isOffline = useOfflineReason() !== null;
  if (!health || isOffline) return null;

  // A shutoff or a slow leak raises an alert without a problem in any device.
  const hasOnlyAlerts = health.tone === 'success' && alertCount > 0;
  return (
    <RowGroup>
      {hasOnlyAlerts ? (
        <ListRow
          icon="bell-alert"
          tone="warning"
          title={
            alertCount === 1
              ? '1 alert needs attention'
              : `${alertCount} alerts need attention`
          }
          subtitle="No device reports a problem"
          onPress={() => navigation.navigate('Alerts')}
        />
      ) : (
        <ListRow {...health} onPress={() => navigation.navigate('Devices')} />
      )}
    </RowGroup>
  );
}

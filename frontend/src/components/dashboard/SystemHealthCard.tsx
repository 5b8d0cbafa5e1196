import { useNavigation } from '@react-navigation/native';

import { useOfflineReason } from '../../hooks/useConnection';
import { useReportedState } from '../../hooks/useReportedState';
import { getSystemHealth } from '../../utils/systemHealth';
import { ListRow, RowGroup } from '../common';

/** Hidden while offline, when nothing is known about the system's health. */
export function SystemHealthCard() {
  const navigation = useNavigation();
  const health = useReportedState(getSystemHealth);
  const isOffline = useOfflineReason() !== null;
  if (!health || isOffline) return null;
  return (
    <RowGroup>
      <ListRow {...health} onPress={() => navigation.navigate('Devices')} />
    </RowGroup>
  );
}

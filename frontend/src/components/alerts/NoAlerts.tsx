import {
  useIsHubReachable,
  useIsServerReachable,
} from '../../hooks/useConnection';
import { useOpenTab } from '../../navigation/useOpenTab';
import { EmptyState } from '../common';

export function NoAlerts() {
  const openTab = useOpenTab();
  const isServerReachable = useIsServerReachable();
  const isCurrent = useIsHubReachable() || isServerReachable;
  return (
    <EmptyState
      icon="bell-check-outline"
      tone={isCurrent ? 'success' : 'neutral'}
      title={isCurrent ? 'No active alerts' : 'No alerts when last updated'}
      message="Leaks and anything else that needs your attention appear here."
      action={{ label: 'See past events', onPress: () => openTab('Events') }}
    />
  );
}

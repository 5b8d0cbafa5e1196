import { useNavigation } from '@react-navigation/native';

import { useAlerts } from './useAlerts';

/** An uncleared leak alert, acknowledged or not, blocks every cycle. */
export function useLeakAlert() {
  const navigation = useNavigation();
  const { alerts } = useAlerts();
  const leakAlert = alerts.find(({ event }) => event.type === 'leak_detected');
  return {
    hasLeakAlert: !!leakAlert,
    openLeakAlert: () =>
      navigation.navigate('Alerts', { alertId: leakAlert?.id }),
  };
}

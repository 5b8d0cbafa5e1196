import { useNavigation } from '@react-navigation/native';

import { useOfflineReason } from '../../hooks/useConnection';
import { useProtectionStatus } from '../../hooks/useProtectionStatus';
import { TONES } from '../../theme';
import { Icon } from '../common';
import { StatCard } from './StatCard';

export function ProtectModeCard() {
  const navigation = useNavigation();
  const status = useProtectionStatus();
  const isOffline = useOfflineReason() !== null;
  if (!status) return null;

  const { foreground } = TONES[isOffline ? 'neutral' : status.tone];
  return (
    <StatCard
      label="Protect Mode"
      value={status.label}
      detail={isOffline ? 'When last seen' : status.detail}
      icon={<Icon name={status.icon} size={22} color={foreground} />}
      onPress={() => navigation.navigate('ValveSettings')}
    />
  );
}

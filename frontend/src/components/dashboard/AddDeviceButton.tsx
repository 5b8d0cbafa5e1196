import { useNavigation } from '@react-navigation/native';

import { useIsHubReachable, useOfflineReason } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { useIsHeightCompact } from '../../theme';
import { FloatingAddButton, IconButton } from '../common';

type Placement = 'floating' | 'inline';

/** Where the Dashboard offers Add device; null for a member and before the first state. */
export function useAddDevicePlacement(): Placement | null {
  const isOwner = useIsOwner();
  const hasState = useReportedState(() => true);
  const isHeightCompact = useIsHeightCompact();
  const isOffline = useOfflineReason() !== null;
  if (!isOwner || !hasState) return null;
  // A floating button could cover the valve's in a short window, and has no use while offline.
  return isHeightCompact || isOffline ? 'inline' : 'floating';
}

export function AddDeviceButton({ placement }: { placement: Placement }) {
  const navigation = useNavigation();
  const buttonProps = {
    label: 'Add device',
    disabled: !useIsHubReachable(),
    onPress: () => navigation.navigate('AddDevice'),
  };
  return placement === 'floating' ? (
    <FloatingAddButton {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} icon="plus" color="primary" />
  );
}

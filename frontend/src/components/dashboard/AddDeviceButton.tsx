import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useIsHubReachable } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { FloatingAddButton, IconButton } from '../common';

/** In a shorter window, a floating button could cover the valve's. */
const MIN_FLOATING_WINDOW_HEIGHT = 640;

type Placement = 'floating' | 'inline';

/** Where the Dashboard offers Add device; null for a member and before the first state. */
export function useAddDevicePlacement(): Placement | null {
  const isOwner = useIsOwner();
  const hasState = useReportedState(() => true);
  const { height } = useWindowDimensions();
  if (!isOwner || !hasState) return null;
  return height < MIN_FLOATING_WINDOW_HEIGHT ? 'inline' : 'floating';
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

import { useNavigation } from '@react-navigation/native';

import { useIsHubReachable } from '../../hooks/useConnection';
import { FloatingAddButton } from '../common';

export function AddDeviceButton() {
  const navigation = useNavigation();
  return (
    <FloatingAddButton
      label="Add device"
      disabled={!useIsHubReachable()}
      onPress={() => navigation.navigate('AddDevice')}
    />
  );
}

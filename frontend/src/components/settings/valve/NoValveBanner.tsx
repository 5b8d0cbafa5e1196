import { useNavigation } from '@react-navigation/native';

import { useIsOwner } from '../../../hooks/useHubs';
import { useReportedState } from '../../../hooks/useReportedState';
import { Banner } from '../../common';

export function NoValveBanner() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const hasValve = useReportedState((state) => state.valve !== null);
  if (hasValve) return null;

  const addValveAction = {
    label: 'Add a valve',
    onPress: () => navigation.navigate('AddDevice', { deviceType: 'valve' }),
  };
  return (
    <Banner
      tone="warning"
      icon="shield-alert"
      title="Not protected yet"
      message={`These settings take effect once ${isOwner ? 'you add' : 'the owner adds'} a valve.`}
      action={isOwner ? addValveAction : undefined}
    />
  );
}

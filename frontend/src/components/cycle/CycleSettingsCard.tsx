import { useNavigation } from '@react-navigation/native';

import { useReportedState } from '../../hooks/useReportedState';
import { formatTimeOfDay } from '../../utils/time';
import { ListRow, RowGroup } from '../common';

export function CycleSettingsCard() {
  const navigation = useNavigation();
  const settings = useReportedState((state) => state.settings);
  if (!settings) return null;
  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        tone="neutral"
        title={`Nightly cycle time is ${formatTimeOfDay(settings.nightlyCycleTime)}`}
        subtitle={`Water hardness is ${settings.hardnessGrains} grains`}
        onPress={() => navigation.navigate('SystemSettings')}
      />
    </RowGroup>
  );
}

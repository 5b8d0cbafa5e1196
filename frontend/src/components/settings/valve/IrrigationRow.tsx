import { useNavigation } from '@react-navigation/native';

import type { IrrigationWindow } from '../../../api/types';
import { useIrrigationEndText } from '../../../hooks/useIrrigationEndText';
import { describeSchedule } from '../../../utils/irrigation';
import { ListRow } from '../../common';

export function IrrigationRow({ schedule }: { schedule: IrrigationWindow[] }) {
  const navigation = useNavigation();
  const endText = useIrrigationEndText();
  return (
    <ListRow
      icon="sprinkler-variant"
      title="Irrigation schedule"
      subtitle={
        endText ? `Watering until ${endText}` : describeSchedule(schedule)
      }
      onPress={() => navigation.navigate('IrrigationSchedule')}
    />
  );
}

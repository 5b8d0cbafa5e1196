import type { Device } from '../../api/types';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { DEVICE_TYPES } from '../../utils/deviceText';
import { joinParts } from '../../utils/text';
import { ListRow } from '../common';

type Props = { device: Device; isSelected: boolean; onPress: () => void };

export function DeviceRow({ device, isSelected, onPress }: Props) {
  const { label, icon } = DEVICE_TYPES[device.type];
  const { text, tone } = useDeviceStatus(device);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={device.name}
      subtitle={label === device.name ? text : joinParts(label, text)}
      selected={isSelected}
      onPress={onPress}
    />
  );
}

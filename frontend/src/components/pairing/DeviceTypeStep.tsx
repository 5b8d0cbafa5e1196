import type { DeviceType } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useReportedState } from '../../hooks/useReportedState';
import { DEVICE_TYPES } from '../../utils/deviceText';
import { LIMITS } from '../../utils/limits';
import { PAIRING_TEXT } from '../../utils/pairingText';
import { Button, RadioRow, RowGroup, Screen, Skeleton, Text } from '../common';
import { HubStateView } from '../connection/HubStateView';

type Props = {
  deviceType: DeviceType | undefined;
  isStarting: boolean;
  onChange: (deviceType: DeviceType) => void;
  onStart: () => unknown;
};

const TYPES = Object.keys(DEVICE_TYPES) as DeviceType[];

export function DeviceTypeStep({
  deviceType,
  isStarting,
  onChange,
  onStart,
}: Props) {
  const isHubReachable = useIsHubReachable();
  const deviceCount = useReportedState(({ devices }) => devices.length) ?? 0;
  return (
    <Screen
      width="form"
      footer={
        <Button
          label="Start pairing"
          loading={isStarting}
          disabled={!deviceType || !isHubReachable}
          onPress={onStart}
        />
      }
    >
      <HubStateView skeleton={<Skeleton heights={[64, 64, 64, 64, 64]} />}>
        <Text role="heading" variant="headline">
          What are you adding?
        </Text>
        <RowGroup role="radiogroup" aria-label="Device type">
          {TYPES.map((type) => (
            <RadioRow
              key={type}
              icon={DEVICE_TYPES[type].icon}
              title={DEVICE_TYPES[type].label}
              subtitle={PAIRING_TEXT[type].purpose}
              checked={type === deviceType}
              disabled={isStarting}
              onPress={() => onChange(type)}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted" centered>
          {`${deviceCount} of ${LIMITS.maxDeviceCount} devices paired`}
        </Text>
      </HubStateView>
    </Screen>
  );
}

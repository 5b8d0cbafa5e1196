import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportedState } from '../../api/types';
import { useReportedState } from '../../hooks/useReportedState';
import { spacing, TONES } from '../../theme';
import { isBatteryLow } from '../../utils/deviceProblems';
import {
  describeDeviceStatus,
  describeSignal,
  DEVICE_TYPES,
  getBatteryIcon,
} from '../../utils/deviceText';
import { Card, Icon, IconTile, Text } from '../common';

type Props = { deviceId: string; isStale: boolean };

/** Only what the card draws, so that a reading that changes nothing on it renders nothing. */
function selectCardContent(state: ReportedState, deviceId: string) {
  const device = state.devices.find(({ id }) => id === deviceId);
  if (!device) return null;
  const hasSignal = device.status !== 'offline';
  return {
    name: device.name,
    type: DEVICE_TYPES[device.type],
    status: describeDeviceStatus(device, {
      valvePosition: state.valve?.position,
      cycle: state.cycles.find((cycle) => cycle.deviceId === deviceId),
    }),
    battery: device.battery ?? null,
    isBatteryLow: isBatteryLow(device),
    signal:
      hasSignal && device.rssi !== undefined
        ? describeSignal(device.rssi)
        : null,
  };
}

export const DeviceCard = memo(function DeviceCard({
  deviceId,
  isStale,
}: Props) {
  const navigation = useNavigation();
  const content = useReportedState((state) =>
    selectCardContent(state, deviceId),
  );
  if (!content) return null;

  const { name, type, status, battery, signal } = content;
  const hasProblem = status.tone !== 'primary';
  const batteryColor = content.isBatteryLow ? 'warning' : 'muted';
  const spokenParts = [
    name,
    type.label,
    isStale ? `${status.text} when last seen` : status.text,
    battery !== null && `battery ${battery}%`,
    signal && `${signal.label} signal`,
  ];
  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <IconTile
          icon={type.icon}
          tone={isStale && !hasProblem ? 'neutral' : status.tone}
        />
        <View style={styles.readings}>
          {battery !== null && (
            <View style={styles.battery}>
              <Icon
                name={getBatteryIcon(battery)}
                size={15}
                color={batteryColor}
              />
              <Text variant="caption" color={batteryColor}>
                {battery}%
              </Text>
            </View>
          )}
          {signal && <Icon name={signal.icon} size={16} color="muted" />}
        </View>
      </View>
      <View>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant={hasProblem ? 'captionStrong' : 'caption'}
          color={hasProblem ? TONES[status.tone].foreground : 'muted'}
        >
          {status.text}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.md + 2 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  readings: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  battery: { flexDirection: 'row', alignItems: 'center' },
});

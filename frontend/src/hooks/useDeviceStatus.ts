import type { Device } from '../api/types';
import {
  describeDeviceStatus,
  type DeviceStatusText,
} from '../utils/deviceText';
import { useIsHubReachable } from './useConnection';
import { useReportedState } from './useReportedState';

/** Without a route to the hub, the status is marked as the last known one. */
export function useDeviceStatus(device: Device): DeviceStatusText {
  const isLive = useIsHubReachable();
  const context = useReportedState(({ valve, cycles }) => ({
    valvePosition: valve?.position,
    cycle: cycles.find(({ deviceId }) => deviceId === device.id),
  }));
  const { text, tone } = describeDeviceStatus(device, context);
  if (isLive) return { text, tone };
  return {
    text: `Last known: ${text}`,
    tone: tone === 'primary' ? 'neutral' : tone,
  };
}

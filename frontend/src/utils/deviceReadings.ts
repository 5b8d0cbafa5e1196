import type { Device, Units } from '../api/types';
import { describeSignal } from './deviceText';
import { buildReading, formatPercent, type Reading } from './readings';
import { formatTemperature, formatVolume } from './units';

/** Leaves out every reading that `device` does not have. */
export function getDeviceReadings(device: Device, units: Units): Reading[] {
  return [
    ...buildReading('Battery', device.battery, formatPercent),
    ...buildReading(
      'Signal',
      device.rssi,
      (rssi) => `${describeSignal(rssi).label} · ${rssi} dBm`,
    ),
    ...buildReading('Temperature', device.temperatureF, (temperatureF) =>
      formatTemperature(temperatureF, units),
    ),
    ...buildReading('Salt', device.saltPercent, formatPercent),
    ...buildReading('Capacity left', device.capacityGallons, (gallons) =>
      formatVolume(gallons, units),
    ),
    ...buildReading('Firmware', device.firmware || undefined, String),
  ];
}

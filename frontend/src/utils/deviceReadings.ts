import type { Device, Units } from '../api/types';
import { describeSignal } from './deviceText';
import { buildReading, type Reading } from './readings';
import { formatPercent } from './text';
import { formatTemperature, formatVolume } from './units';

export function getTreatmentReadings(device: Device, units: Units): Reading[] {
  return [
    ...buildReading('Salt', device.saltPercent, formatPercent),
    ...buildReading('Capacity left', device.capacityGallons, (gallons) =>
      formatVolume(gallons, units),
    ),
  ];
}

/** Leaves out every reading that `device` does not have. */
export function getDeviceReadings(device: Device, units: Units): Reading[] {
  return [
    ...buildReading('Battery', device.battery, formatPercent),
    ...buildReading(
      'Signal',
      device.rssi,
      (rssi) => `${describeSignal(rssi).label} (${rssi} dBm)`,
    ),
    ...buildReading('Temperature', device.temperatureF, (temperatureF) =>
      formatTemperature(temperatureF, units),
    ),
    ...getTreatmentReadings(device, units),
    ...buildReading('Firmware', device.firmware || undefined, String),
  ];
}

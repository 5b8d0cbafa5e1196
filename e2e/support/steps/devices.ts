import type { Phone } from '../Phone';
import type { DeviceSpec } from '../../../backend/dev/server/control/routeTypes';

/** A valve and as many detectors as make `deviceCount` devices. */
export function buildDeviceSpecs(deviceCount: number): DeviceSpec[] {
  return Array.from({ length: deviceCount }, (_, index) =>
    index === 0
      ? { type: 'valve', name: 'Main valve' }
      : { type: 'leak_detector', name: `Detector ${index}` },
  );
}

/** Opens the list of devices from the Dashboard's system health. */
export function openDevices(phone: Phone) {
  return phone.tapButton(/Everything is working|attention|Your hub is online/);
}

/** Opens a device from its card on the Dashboard. */
export function openDevice(phone: Phone, name: string) {
  return phone.tapButton(new RegExp(`^${name},`));
}

/** Opens Add Device from the Dashboard and starts pairing. */
export async function startPairing(phone: Phone, typeLabel: string) {
  await phone.tapButton('Add device');
  await phone.page.getByRole('radio', { name: typeLabel }).click();
  await phone.tapButton('Start pairing');
  await phone.getText(`Pair your ${typeLabel.toLowerCase()}`).waitFor();
}

export async function startCycle(
  phone: Phone,
  kindLabel: 'Regeneration' | 'Backwash',
  choice = 'Start now',
) {
  await phone.tapButton(`Start ${kindLabel}`);
  await phone.tapButton(choice);
}

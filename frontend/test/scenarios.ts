import type { Device } from '../src/api/types';
import { createFakeBackend, type FakeBackend } from './fakeBackend';
import {
  buildAlert,
  buildEvent,
  buildSnapshot,
  buildValve,
  DETECTOR_ID,
} from './fixtures';

export function updateDevice(
  backend: FakeBackend,
  deviceId: string,
  changes: Partial<Device>,
): void {
  backend.updateState({
    devices: backend.state.devices.map((device) =>
      device.id === deviceId ? { ...device, ...changes } : device,
    ),
  });
}

/** The laundry room's detector gets wet and the hub closes the valve at 7:12 AM. */
export function closeValveForLeak(backend: FakeBackend): void {
  updateDevice(backend, DETECTOR_ID, { status: 'alarm' });
  backend.updateState({
    flowGpm: 0,
    valve: buildValve({
      position: 'closed',
      closeCount: 1,
      closeReason: 'leak_detected',
      closeDeviceId: DETECTOR_ID,
      changedAt: '2027-05-24T12:12:00Z',
    }),
  });
}

/** A home after `closeValveForLeak`, with the server's alert and snapshot. */
export function createLeakBackend({ isStillWet = true } = {}): FakeBackend {
  const snapshot = buildSnapshot();
  const event = buildEvent({ payload: { snapshotId: snapshot.id } });
  const backend = createFakeBackend({
    snapshot,
    alerts: [buildAlert({ event })],
  });
  closeValveForLeak(backend);
  if (!isStillWet) updateDevice(backend, DETECTOR_ID, { status: 'ok' });
  return backend;
}

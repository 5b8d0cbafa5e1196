import { expect } from '../fixtures';
import type { Phone } from '../Phone';
import type { SimulatedHub } from '../SimulatedHub';
import type { Simulator } from '../Simulator';

export async function closeValve(phone: Phone) {
  await phone.tapButton('Close valve');
  await phone.tapSheetButton('Close valve');
}

/** Wets the laundry room's detector and gives the valve time to close. */
export async function causeLeak(simulator: Simulator, hub: SimulatedHub) {
  await hub.updateDevice('Laundry room', { wet: true });
  await simulator.advanceClock({ seconds: 10 });
}

/** Signs in and waits until the server has the phone's push token. */
export async function signInWithPushes(
  phone: Phone,
  ...signInArguments: Parameters<Phone['signIn']>
) {
  const registration = phone.page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/push-tokens') &&
      response.request().method() === 'POST',
  );
  await phone.signIn(...signInArguments);
  expect((await registration).ok()).toBe(true);
}

export async function listPushedEventTypes(phone: Phone) {
  return (await phone.listPushes()).map(({ data }) => data.eventType);
}

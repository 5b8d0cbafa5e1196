import { expect } from '../fixtures';
import type { Phone } from '../Phone';

/** Captures a screen whose request is held: first its skeleton, then its error after the timeout. */
export async function captureLoadingAndError(
  phone: Phone,
  captureScreen: (name: string) => Promise<void>,
  screenName: string,
) {
  await expect(
    phone.page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureScreen(`${screenName}-loading`);
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(`${screenName}-error`);
}

import { expect } from '@playwright/test';

import type { Phone } from '../Phone';
import type { SimulatedHub } from '../SimulatedHub';
import { PASSWORD, type Simulator } from '../Simulator';

export const WRONG_CODE = '22222222';

/** Completes the Create account form, starting from Sign in. */
export async function submitRegistration(phone: Phone, email: string) {
  await phone.page.getByRole('radio', { name: 'Create account' }).click();
  await phone.fillField('E-mail', email);
  await phone.submitField('Password', PASSWORD, 'Create account');
}

/** Scans for `hub` and picks it, starting from the first step of Hub Setup. */
export async function pickHub(phone: Phone, hub: SimulatedHub) {
  await phone.tapButton('Find my hub');
  await phone.tapButton(new RegExp(hub.serial));
}

export async function submitClaimCode(phone: Phone, code: string) {
  await phone.fillField('Claim code', code);
  const response = phone.page.waitForResponse('**/hubs/claim');
  await phone.tapButton('Continue');
  await response;
}

export async function submitHomeName(phone: Phone, name: string) {
  await phone.submitField('Home name', name, 'Finish');
}

/** Waits for a mail with a code to `email`, and returns the latest one. */
export async function waitForMailWithCode(simulator: Simulator, email: string) {
  const findMail = async () =>
    (await simulator.listMails(email)).findLast((mail) => mail.code);
  await expect.poll(findMail).toBeDefined();
  const { code = '', text = '' } = (await findMail()) ?? {};
  return { code, text };
}

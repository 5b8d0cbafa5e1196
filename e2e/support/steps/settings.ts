import type { Phone } from '../Phone';
import type { Simulator } from '../Simulator';
import type { HubSpec } from '../../../backend/dev/server/control/routeTypes';

type RowRole = 'button' | 'checkbox' | 'radio' | 'switch';

/** Opens the Settings tab, then each row whose title is in `titles`. */
export async function openSettings(phone: Phone, ...titles: string[]) {
  await phone.openTab('Settings');
  for (const title of titles) await tapRow(phone, title);
}

/** Creates a home, signs its owner in and opens the rows in `titles`. */
export async function startAtSettings(
  simulator: Simulator,
  phone: Phone,
  titles: string[],
  spec?: HubSpec,
) {
  const hub = await simulator.createHome(spec);
  await phone.signIn();
  await openSettings(phone, ...titles);
  return hub;
}

export function getRow(phone: Phone, title: string, role: RowRole = 'button') {
  return phone.page.getByRole(role).filter({
    has: phone.page.getByText(title, { exact: true }),
  });
}

export function tapRow(phone: Phone, title: string, role?: RowRole) {
  return getRow(phone, title, role).click();
}

export async function switchHome(phone: Phone, name: string) {
  await phone.tapButton('More options');
  await tapRow(phone, name, 'radio');
}

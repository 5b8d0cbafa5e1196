import type { Locator } from '@playwright/test';

import type { Phone } from '../Phone';

export function getDailyChart(phone: Phone) {
  return phone.page.getByRole('slider', { name: /^Daily usage/ });
}

export function getHourlyChart(phone: Phone) {
  return phone.page.getByRole('slider', { name: /^Hourly usage/ });
}

/** Returns the page coordinates of the middle of a bar. */
export async function getBarCenter(chart: Locator, index: number) {
  const box = await chart.getByTestId('bar').nth(index).boundingBox();
  if (!box) throw new Error(`bar is not visible: index=${index}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function tapBar(chart: Locator, index: number) {
  const { x, y } = await getBarCenter(chart, index);
  await chart.page().mouse.click(x, y);
}

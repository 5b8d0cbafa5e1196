import { join } from 'node:path';

import type { Page } from '@playwright/test';

import {
  getScrollOverflow,
  LARGE_FONT_SCALE,
  setDisplay,
  VIEWPORTS,
  type Viewport,
} from './displays';

const MAX_FULL_HEIGHT = 2400;
const FULL_LENGTH_VIEWPORT_NAMES = ['phone-320', 'phone-390'];

/** Saves the screen at full length if it scrolls at `viewport`, which must be the current one. */
async function saveFullLength(
  page: Page,
  path: string,
  viewport: Viewport,
  fontScale = 1,
) {
  const overflow = await getScrollOverflow(page);
  if (overflow === 0) return;
  const height = Math.min(viewport.height + overflow, MAX_FULL_HEIGHT);
  await setDisplay(page, { ...viewport, height }, 'light', fontScale);
  await page.screenshot({ path });
}

/** Saves the screen at every viewport in light and dark, and on a phone with 200% text. */
export async function saveScreenshots(page: Page, outputDirectory: string) {
  const getPath = (variant: string) => join(outputDirectory, `${variant}.png`);

  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await setDisplay(page, viewport, colorScheme);
      await page.screenshot({ path: getPath(`${name}-${colorScheme}`) });
    }
    if (FULL_LENGTH_VIEWPORT_NAMES.includes(name)) {
      await saveFullLength(page, getPath(`${name}-full`), viewport);
    }
  }

  const viewport = VIEWPORTS['phone-390'];
  await setDisplay(page, viewport, 'light', LARGE_FONT_SCALE);
  await page.screenshot({ path: getPath('phone-390-large-text') });
  const fullLengthPath = getPath('phone-390-large-text-full');
  await saveFullLength(page, fullLengthPath, viewport, LARGE_FONT_SCALE);
}

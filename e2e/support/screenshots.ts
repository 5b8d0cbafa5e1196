import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { getScrollOverflow, setDisplay, VIEWPORTS } from './displays';

const MAX_FULL_HEIGHT = 2400;

/** Saves the screen at every viewport in light and dark, and at full length if it scrolls. */
export async function saveScreenshots(page: Page, outputDirectory: string) {
  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await setDisplay(page, viewport, colorScheme);
      await page.screenshot({
        path: join(outputDirectory, `${name}-${colorScheme}.png`),
      });
    }
    const overflow = name.startsWith('phone')
      ? await getScrollOverflow(page)
      : 0;
    if (overflow > 0) {
      const height = Math.min(viewport.height + overflow, MAX_FULL_HEIGHT);
      await setDisplay(page, { ...viewport, height }, 'light');
      await page.screenshot({
        path: join(outputDirectory, `${name}-full.png`),
      });
    }
  }
}

import type { Page } from '@playwright/test';

import type { DevControls } from '../../dev/app/controls';

declare const mainstayDev: DevControls;

export const VIEWPORTS = {
  'phone-320': { width: 320, height: 568 },
  'phone-390': { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

/** The largest scale that the app's text follows. */
export const LARGE_FONT_SCALE = 2;

export type Viewport = { width: number; height: number };
type ColorScheme = 'light' | 'dark';

/** Changes the display and waits for the layout passes that follow. */
export async function setDisplay(
  page: Page,
  viewport: Viewport,
  colorScheme: ColorScheme,
  fontScale = 1,
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((scale) => mainstayDev.setFontScale(scale), fontScale);
  await page.evaluate(waitForStableDocument);
}

/** Runs in the page. Resolves after 8 frames without a change, or after 90 in any case. */
async function waitForStableDocument() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
  for (let index = 0; index < 90 && stableFrameCount < 8; index++) {
    await new Promise(requestAnimationFrame);
    stableFrameCount++;
  }
  observer.disconnect();
}

/** Returns how much taller the viewport must be to show the screen without scrolling. */
export function getScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

import { join } from 'node:path';

import {
  test as baseTest,
  expect,
  type BrowserContext,
} from '@playwright/test';

import { expectAccessible } from './accessibility';
import { setDisplay, VIEWPORTS } from './displays';
import { Phone } from './Phone';
import { saveScreenshots } from './screenshots';
import { startAppServer, startDevServer } from './servers';
import { Simulator } from './Simulator';

export { expect };
export { MEMBER_EMAIL, NEW_PASSWORD, OWNER_EMAIL, PASSWORD } from './Simulator';

export type Options = { screenshotDirectory?: string };

type Fixtures = {
  /** This test's own server, database, clock and hubs. */
  simulator: Simulator;
  /** The app in `page`. An uncaught error in it fails the test. */
  phone: Phone;
  /** Another installation, for a second person. */
  secondPhone: Phone;
  /** Saves the screenshots of the current screen, or checks its accessibility, by project. */
  captureScreen: (name: string) => Promise<void>;
};

function collectPageErrors(context: BrowserContext) {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  return errors;
}

export const test = baseTest.extend<Options & Fixtures, { appUrl: string }>({
  screenshotDirectory: [undefined, { option: true }],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const server = await startAppServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  simulator: async ({}, use) => {
    const server = await startDevServer();
    await use(new Simulator(server.url));
    await server.stop();
  },

  phone: async ({ page, appUrl, simulator }, use) => {
    const errors = collectPageErrors(page.context());
    await use(new Phone(page, appUrl, simulator));
    expect(errors).toEqual([]);
  },

  secondPhone: async ({ browser, appUrl, simulator }, use) => {
    const context = await browser.newContext();
    const errors = collectPageErrors(context);
    await use(new Phone(await context.newPage(), appUrl, simulator));
    await context.close();
    expect(errors).toEqual([]);
  },

  captureScreen: async ({ page, screenshotDirectory }, use) => {
    await use(async (name) => {
      const viewport = page.viewportSize() ?? VIEWPORTS['phone-390'];
      await page.mouse.move(0, 0);
      if (screenshotDirectory) {
        await saveScreenshots(page, join(screenshotDirectory, name));
      } else {
        await expectAccessible(page, name);
      }
      await setDisplay(page, viewport, 'light');
    });
  },
});

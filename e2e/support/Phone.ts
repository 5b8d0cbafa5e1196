import { expect, type Page } from '@playwright/test';

import type { DevControls, DevOptions } from '../../dev/app/controls';
import type { NetworkKind, PushData } from '../../frontend/src/services/types';
import { OWNER_EMAIL, PASSWORD, type Simulator } from './Simulator';

declare const mainstayDev: DevControls;

type TabName = 'Home' | 'Usage' | 'Cycle' | 'Events' | 'Settings';

/** One installation of the app, with the controls of its fake device services. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly simulator: Simulator,
  ) {}

  /** Starts the app cold. The keystore and the cache survive from an earlier launch. */
  async launch(options: DevOptions = {}) {
    await this.page.addInitScript(
      (devOptions) => Object.assign(globalThis, { mainstayDev: devOptions }),
      { serverUrl: this.simulator.serverUrl, ...options },
    );
    await this.page.goto(this.appUrl);
  }

  /** Completes the Sign in form and waits until the app leaves it. */
  async submitSignIn(email = OWNER_EMAIL, password = PASSWORD) {
    await this.fillField('E-mail', email);
    await this.submitField('Password', password, 'Sign in');
    await expect(this.getButton('Sign in')).toBeHidden();
  }

  /** Launches the app and signs in. */
  async signIn(email = OWNER_EMAIL, options: DevOptions = {}) {
    await this.launch(options);
    await this.submitSignIn(email);
  }

  /** A string must equal the whole accessible name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds visible text only, since the screens beneath this one stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Taps a button of the open sheet, whose label the screen behind it may share. */
  tapSheetButton(name: string) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  fillField(label: string, text: string) {
    return this.getField(label).fill(text);
  }

  /** Types `text` into the field with `label`, then taps `buttonName`. */
  async submitField(label: string, text: string, buttonName = 'Save') {
    await this.fillField(label, text);
    await this.tapButton(buttonName);
  }

  /** Leaves every request that matches `urlPattern` without a response. */
  holdRequests(urlPattern: string) {
    return this.page.route(urlPattern, () => undefined);
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  openTab(name: TabName) {
    return this.page.getByRole('tab', { name }).click();
  }

  setNetwork(kind: NetworkKind) {
    return this.page.evaluate((value) => mainstayDev.setNetwork(value), kind);
  }

  openLink(url: string) {
    return this.page.evaluate((value) => mainstayDev.openLink(value), url);
  }

  tapPush(data: PushData) {
    return this.page.evaluate((value) => mainstayDev.tapPush(value), data);
  }

  async listPushes() {
    const token = await this.page.evaluate(() => mainstayDev.getPushToken());
    return this.simulator.listPushes(token);
  }

  getSharedFiles() {
    return this.page.evaluate(() => mainstayDev.getSharedFiles());
  }
}

import { expect, type Page } from '@playwright/test';

import { parseMetadata } from '@/repositories/metadata';
import { METADATA_KEY, OWNER_KEY } from '@/repositories/storageKeys';

import { createAuthSession, type Account } from './accounts';
import { API_URL } from './environment';
import {
  DEVICE_STATE_KEY,
  parseDeviceState,
  type DeviceState,
} from '../../dev/browser/deviceState';

const BLANK_PAGE_PATH = '/blank.html';
const METRO_RELOAD_SOCKETS = /\/(hot|message)$/;
const API_REQUESTS = `${API_URL}/**`;

/** One installation of the app: a browser context with its own storage, clock and network. */
export class Phone {
  readonly uncaughtErrors: Error[] = [];
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Starts the clock at `now`. The app stays closed until `openApp`. */
  async initialize(now: string): Promise<void> {
    await this.page.clock.install({ time: now });
    // A running Metro would otherwise reload the page whenever a source file changes.
    await this.page.routeWebSocket(METRO_RELOAD_SOCKETS, () => {});
    // An empty page on the app's origin gives access to its storage.
    await this.page.route(BLANK_PAGE_PATH, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await this.page.goto(BLANK_PAGE_PATH);
  }

  /** Overrides the dev server's flag, which is on. */
  async disableAds(): Promise<void> {
    await this.page.route(`${API_URL}/config`, (route) =>
      route.fulfill({ json: { adsEnabled: false } }),
    );
  }

  /** Launches the app at `route`, with the storage that earlier launches left. */
  async openApp(route = '/'): Promise<void> {
    await this.page.goto(route);
  }

  /** Stores what a sign-in stores. The next launch starts with the first download. */
  async storeAuthSession(account: Account): Promise<void> {
    const { token, user } = await createAuthSession(account);
    await this.writeStorageItem(OWNER_KEY, user);
    await this.updateDeviceState({ token });
  }

  /** Launches the app at `route`, with the account's records downloaded. */
  async openAppSignedIn(account: Account, route = '/'): Promise<void> {
    await this.storeAuthSession(account);
    await this.openApp();
    await expect
      .poll(async () => parseMetadata(await this.readStorageItem(METADATA_KEY)))
      .toMatchObject({ hasDownloaded: true });
    // The first download always ends on the root route.
    if (route !== '/') {
      await this.openApp(route);
    }
  }

  async tapButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  /** Confirms `date` in the open date picker. */
  async pickDate(date: string): Promise<void> {
    await this.page.locator('input[type=date]').fill(date);
    await this.page.getByRole('dialog').last().getByRole('button').last().click();
    await expect(this.page.locator('input[type=date]')).toBeHidden();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Scrolls the element with exactly `text` to the top of its list. */
  async scrollToText(text: string): Promise<void> {
    await this.page
      .getByText(text, { exact: true })
      .evaluate((element) => element.scrollIntoView());
  }

  /** Unlike `context.setOffline`, this leaves the bundle reachable, so the page can reload. */
  async blockApi(): Promise<void> {
    await this.page.route(API_REQUESTS, (route) => route.abort('internetdisconnected'));
  }

  async unblockApi(): Promise<void> {
    await this.page.unroute(API_REQUESTS);
  }

  async readDeviceState(): Promise<DeviceState> {
    return parseDeviceState(await this.readStorageItem(DEVICE_STATE_KEY));
  }

  async updateDeviceState(changes: Partial<DeviceState>): Promise<void> {
    const deviceState = await this.readDeviceState();
    await this.writeStorageItem(DEVICE_STATE_KEY, { ...deviceState, ...changes });
  }

  private readStorageItem(key: string): Promise<string | null> {
    return this.page.evaluate((key) => localStorage.getItem(key), key);
  }

  private async writeStorageItem(key: string, value: object): Promise<void> {
    const item = { key, json: JSON.stringify(value) };
    await this.page.evaluate(({ key, json }) => localStorage.setItem(key, json), item);
  }
}

/** Drives the production build of the preview, for the browser tests, screenshots and benchmarks. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chromium, type Browser, type Locator, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

import type { PreviewSettings } from '@/dev/previewSettings';

/** The second Tuesday of its month. */
const PREVIEW_TIME = '2027-01-12T08:15:00Z';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return chromium.launch({ executablePath });
}

export interface PreviewOptions {
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  settings?: Partial<PreviewSettings>;
  /** Stored values that exist before the first launch. */
  storedValues?: Record<string, string>;
}

export class PreviewPage {
  readonly phone: Locator;
  readonly controls: Locator;
  /** Uncaught exceptions and console errors. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    this.phone = page.getByRole('main');
    this.controls = page.getByRole('complementary');
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && this.errors.push(message.text()));
  }

  /** Finds a control of the app. A string must match the whole label. */
  getControl(
    role: 'button' | 'checkbox' | 'radio' | 'switch' | 'textbox' | 'searchbox',
    name: string | RegExp,
  ): Locator {
    return this.phone.getByRole(role, { name, exact: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getControl('button', name).click();
  }

  pressPreviewButton(name: string | RegExp): Promise<void> {
    return this.controls.getByRole('button', { name, exact: true }).first().click();
  }

  async selectSetting(label: string, option: string): Promise<void> {
    await this.controls.getByLabel(label, { exact: true }).selectOption(option);
  }

  async swipeLeft(row: Locator): Promise<void> {
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error('The row to swipe is not visible.');
    const [x, y] = [box.x + box.width - 30, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x - 150, y, { steps: 12 });
    await this.page.mouse.up();
  }
}

export interface Preview {
  openPage: (options?: PreviewOptions) => Promise<PreviewPage>;
  close: () => Promise<void>;
}

/** Serves dev/dist, which `npm run build:preview` writes, on a loopback port. */
export async function startPreview(): Promise<Preview> {
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();

  return {
    async openPage({ settings, storedValues, ...contextOptions } = {}) {
      const state = { clockOffsetMs: Date.parse(PREVIEW_TIME) - Date.now(), ...settings };
      const values = { ...storedValues, 'preview/settings': JSON.stringify({ state, version: 0 }) };
      const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
      const page = await browser.newPage({
        viewport: { width: 1200, height: 980 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...contextOptions,
      });
      page.setDefaultTimeout(15_000);
      const previewPage = new PreviewPage(page);
      await page.goto(origin);
      return previewPage;
    },

    async close() {
      await browser.close();
      server.close();
    },
  };
}

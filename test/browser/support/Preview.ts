import { readFile } from 'node:fs/promises';

import type { FrameLocator, Page } from '@playwright/test';

import type { DeviceState } from '../../../dev/deviceState';

/** A launch on a cold cache waits for Vite to bundle every dependency. */
const LAUNCH_TIMEOUT_MS = 120_000;

async function waitForLaunch(app: Page | FrameLocator): Promise<void> {
  await app.locator('#root:not(:has(~ #splash))').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Drives the preview and its simulated device. */
export class Preview {
  constructor(private readonly page: Page) {}

  /** Opens the page that holds only the app, and resolves when the splash screen is hidden. */
  async launchApp(state: Partial<DeviceState> = {}): Promise<void> {
    await this.page.goto(`/app.html?${new URLSearchParams(state)}`);
    await waitForLaunch(this.page);
  }

  /** Opens the page with the phone frame and the panel. The app is in its iframe. */
  async launchFramedApp(state: Partial<DeviceState> = {}): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams(state)}`);
    await waitForLaunch(this.page.frameLocator('iframe'));
  }

  /** Reloads the page of `launchApp`. Keeps the stored data and the device state. */
  async relaunchApp(): Promise<void> {
    await this.page.reload();
    await waitForLaunch(this.page);
  }

  async setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(
      `import('/deviceState.ts').then((module) => module.setDeviceState(${JSON.stringify(changes)}))`,
    );
  }

  /** Runs `action`, which must share or save a file, and returns that file. */
  async receiveDownload(action: () => Promise<void>): Promise<{ name: string; bytes: Buffer }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}

import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/support/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  // Recognition uses a whole core, and the first test also waits for Vite's cold cache.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    // Vite takes the next free port if this one is in use.
    command: 'npm run dev -- --mode test --port 5273',
    env: { FORCE_COLOR: '0', NO_COLOR: '1' },
    // Playwright stores the named group in the environment variable that sets `baseURL`.
    wait: { stdout: /Local:\s+(?<playwright_test_base_url>http:\/\/localhost:\d+)\// },
    timeout: 120_000,
  },
});

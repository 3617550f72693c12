import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** Each project writes to `screenshots/<name>/`. Its `locale` is the interface language. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  workers: 2,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'en-390', use: { locale: 'en', viewport: PHONE } },
    { name: 'de-320', use: { locale: 'de', viewport: SMALL_PHONE } },
    { name: 'ru-320', use: { locale: 'ru', viewport: SMALL_PHONE } },
    { name: 'ja-320', use: { locale: 'ja', viewport: SMALL_PHONE } },
    { name: 'en-820', use: { locale: 'en', viewport: TABLET, deviceScaleFactor: 1 } },
  ],
});

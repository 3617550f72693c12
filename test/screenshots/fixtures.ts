import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { test as browserTest } from '../browser/support/fixtures';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** Longer than the sheet and toast animations, and than the double tap interval. */
const SETTLE_MS = 600;

function createTranslator(language) {
  const file = path.join(ROOT_DIRECTORY, `src/i18n/locales/${language}.json`);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(file, 'utf8')) } },
    initAsync: false,
  });
  return i18n.t;
}

/** `app` drives the preview by translation key, so that one script serves every language. */
export const test = browserTest.extend({
  app: async ({ page, preview, locale }, use, testInfo) => {
    const t = createTranslator(locale);
    const directory = path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name);
    const getControl = (key, role = 'button', values = {}) =>
      page.getByRole(role, { name: t(key, values), exact: true }).last();

    await use({
      t,
      getControl,
      launch: (state = {}) => preview.launchApp({ locale, ...state }),
      press: (key, role, values) => getControl(key, role, values).click(),
      pressId: (testId) => page.getByTestId(testId).filter({ visible: true }).last().click(),
      fillId: (testId, text) => page.getByTestId(testId).filter({ visible: true }).fill(text),
      openBook: (title) => page.getByTestId('book-row').filter({ hasText: title }).click(),
      async saveScreenshot(name, { settleMs = SETTLE_MS, hasMotion = false } = {}) {
        // Keeps the blinking cursor visible.
        await page.emulateMedia({ reducedMotion: hasMotion ? 'no-preference' : 'reduce' });
        await page.waitForTimeout(settleMs);
        await page.screenshot({ path: path.join(directory, `${name}.png`) });
      },
    });
  },
});

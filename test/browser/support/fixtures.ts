import { test as baseTest, expect } from '@playwright/test';

import { Preview } from './Preview';

interface Fixtures {
  preview: Preview;
  offlineGuard: void;
  pageErrorGuard: void;
}

export const test = baseTest.extend<Fixtures>({
  preview: ({ page }, use) => use(new Preview(page)),

  offlineGuard: [
    async ({ context, baseURL }, use) => {
      const externalUrls: string[] = [];
      await context.route(new RegExp(`^(?!${baseURL}/)https?:`), (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });
      await use();
      expect(externalUrls, 'requests outside the preview server').toEqual([]);
    },
    { auto: true },
  ],

  pageErrorGuard: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (webError) => errors.push(webError.error()));
      await use();
      expect(errors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

import { expect, test } from './support/fixtures';

test('shows the sample library in a phone-sized frame', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await preview.launchFramedApp();

  const phone = page.locator('iframe');
  await expect(phone.contentFrame().getByText('Henry David Thoreau')).toBeVisible();
  expect(await phone.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, openBook, openTab } from './support/steps';

const DOUBLE_TAP_GAP_MS = 120;

/** Taps the same point twice, whatever is there the second time. */
async function doubleTap(page: Page, control: Locator) {
  await control.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.waitForTimeout(DOUBLE_TAP_GAP_MS);
  await page.mouse.down();
  await page.mouse.up();
}

test.beforeEach(({ preview }) => preview.launchApp());

test('a double tap on Save does not press the button of the screen below', async ({ page }) => {
  await openBook(page, 'Walden');
  await getButton(page, /The mass of men/).click();

  await doubleTap(page, getButton(page, 'Save'));

  await getButton(page, 'Edit book').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('a double tap on New book leaves its sheet open', async ({ page }) => {
  await doubleTap(page, getButton(page, '+ New book'));

  await getButton(page, 'Save').click();
  await expect(page.getByText('This cannot be empty.')).toBeVisible();
});

test('a toast leaves the shutter free after a launch on the Scan tab', async ({
  page,
  preview,
}) => {
  await openTab(page, 'Scan');
  await preview.setDeviceState({ camera: 'capture-fails' });
  await preview.relaunchApp();
  const shutter = getButton(page, 'Capture page');

  await shutter.click();

  const getToastBottom = () =>
    page.getByTestId('toast').evaluate((toast) => toast.getBoundingClientRect().bottom);
  await expect.poll(getToastBottom).toBeLessThan((await shutter.boundingBox()).y);
});

test('a moved highlight leaves the list that it was opened from', async ({ page }) => {
  const card = getButton(page, /The mass of men/);
  await openBook(page, 'Walden');
  await card.click();
  await getButton(page, 'Book: Walden').click();
  await page.getByRole('radio', { name: /^Meditations/ }).click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Meditations · p. 8')).toBeVisible();
  await expect(getButton(page, 'Scan into this book')).toBeVisible();
  await expect(card).toBeHidden();
});

import { dragLeft, dragOverPassage } from './support/actions';
import { expect, test } from './support/fixtures';
import { capturePage, createBook, getButton, openBook } from './support/steps';

test.beforeEach(async ({ page, preview }) => {
  await preview.launchApp({ library: 'empty' });
  await createBook(page, 'Walden', 'H. Thoreau');
  await capturePage(page);
});

test('a passage survives a restart and ends as a blockquote', async ({ page, preview }) => {
  const passage = 'I went to the woods because I wished to live deliberately';
  await dragOverPassage(page, passage);
  await getButton(page, 'Save').click();
  await expect(page.getByText('> SAVED')).toBeVisible();

  await preview.relaunchApp();
  await openBook(page, 'Walden');
  await expect(getButton(page, new RegExp(passage))).toBeVisible();
  const file = await preview.receiveDownload(() => getButton(page, 'Export Markdown').click());

  expect(file.bytes.toString()).toContain(`\n> ${passage}\n`);
});

test('a returning user saves a cited sentence in four interactions', async ({ page, preview }) => {
  await page.getByRole('radio', { name: 'Select by sentence' }).click();
  await getButton(page, 'Done').click();

  await preview.relaunchApp();
  await getButton(page, 'Capture page').click();
  await page.getByRole('checkbox', { name: /^I went to the woods/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Walden · p. 90')).toBeVisible();
  await getButton(page, 'Done').click();
  await openBook(page, 'Walden');
  await expect(getButton(page, /^p\. 90, I went to the woods .* had not lived\.,/)).toBeVisible();
});

test('the recognized text keeps its size when a selection appears', async ({ page }) => {
  const text = page.getByRole('textbox', { name: 'Recognised text' });
  const originalBox = await text.boundingBox();

  await dragOverPassage(page, 'I went to the woods');

  await expect(getButton(page, 'Save')).toBeVisible();
  expect(await text.boundingBox()).toEqual(originalBox);
});

test('a zoomed photo follows a drag', async ({ page }) => {
  const photo = page.getByTestId('zoomable-photo');
  const getLeftEdge = async () => (await photo.boundingBox()).x;
  await getButton(page, 'View photo').click();
  await getButton(page, 'Zoom in').click();
  await expect.poll(getLeftEdge).toBeLessThan(0);
  const zoomedLeftEdge = await getLeftEdge();

  await dragLeft(page, photo.locator('..'), 80);

  await expect.poll(getLeftEdge).toBeLessThan(zoomedLeftEdge - 40);
});

import { strFromU8, unzipSync } from 'fflate';

import { dragLeft, dragOverPassage } from './support/actions';
import { expect, test } from './support/fixtures';
import { capturePage, createBook, getButton, openBook, openTab } from './support/steps';

const FIRST_SENTENCE =
  'I know of no more encouraging fact than the unquestionable ability of man to elevate his life by a conscious endeavor.';

test('check 3: a dragged sentence is saved offline', async ({ page, preview }) => {
  await preview.launchApp({ library: 'empty' });
  await createBook(page, 'Walden', 'H. Thoreau');
  await capturePage(page);

  await dragOverPassage(page, FIRST_SENTENCE);
  await getButton(page, 'Save').click();

  await expect(page.getByText('> SAVED')).toBeVisible();
  await getButton(page, 'Done').click();
  await openTab(page, 'Library');
  await expect(getButton(page, /^Walden, H\. Thoreau, 1 highlight,/)).toBeVisible();
});

test('check 6: a blank wall gives no text and no highlight', async ({ page, preview }) => {
  await preview.launchApp({ library: 'empty', page: 'blank-wall' });
  await createBook(page, 'Walden', 'H. Thoreau');

  await capturePage(page);

  await expect(page.getByText('> NO TEXT DETECTED. TRY MORE LIGHT_')).toBeVisible();
  await getButton(page, 'Retake').click();
  await openTab(page, 'Library');
  await expect(getButton(page, /^Walden, H\. Thoreau, 0 highlights,/)).toBeVisible();
});

test('check 8: the Markdown file has both highlights, the note and the page', async ({
  page,
  preview,
}) => {
  await preview.launchApp({ library: 'empty' });
  await createBook(page, 'Walden', 'H. Thoreau');
  await capturePage(page);
  await page.getByTestId('page-input').fill('12');
  await dragOverPassage(page, FIRST_SENTENCE);
  await getButton(page, 'Save').click();
  await expect(getButton(page, '1 saved')).toBeVisible();
  await page.getByTestId('page-input').fill('');
  await dragOverPassage(page, 'I went to the woods');
  await getButton(page, 'Save + Note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('key idea');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await openBook(page, 'Walden');

  const file = await preview.receiveDownload(() => getButton(page, 'Export Markdown').click());

  expect(file.name).toBe('Walden - H. Thoreau.md');
  expect(file.bytes.toString()).toContain('\nhighlights: 2\n');
  expect(file.bytes.toString()).toContain(
    `> ${FIRST_SENTENCE}\n\n— p. 12\n\n---\n\n> I went to the woods\n\nkey idea\n`,
  );
});

test('check 9: the ZIP has one file for each book with highlights', async ({ page, preview }) => {
  await preview.launchApp({ library: 'empty' });
  for (const title of ['Walden', 'Cape Cod']) {
    await createBook(page, title, '');
    await capturePage(page);
    await getButton(page, 'Save page').click();
    await expect(getButton(page, '1 saved')).toBeVisible();
    await getButton(page, 'Done').click();
  }
  await createBook(page, 'Excursions', '');

  const file = await preview.receiveDownload(() => getButton(page, 'Export all').click());

  const entries = unzipSync(file.bytes);
  expect(file.name).toMatch(/^library-\d{4}-\d\d-\d\d\.zip$/);
  expect(Object.keys(entries).sort()).toEqual(['Cape Cod.md', 'Walden.md']);
  expect(strFromU8(entries['Walden.md'])).toContain(FIRST_SENTENCE);
});

test('check 12: Undo restores a swiped highlight with its id and date', async ({
  page,
  preview,
}) => {
  async function readStoredHighlights() {
    await openTab(page, 'Settings');
    const file = await preview.receiveDownload(() => getButton(page, /^Back up library/).click());
    return JSON.parse(file.bytes.toString()).highlights.sort((a, b) => a.id.localeCompare(b.id));
  }
  await preview.launchApp();
  const originalHighlights = await readStoredHighlights();
  await openBook(page, 'Walden');
  const card = getButton(page, /The mass of men/);

  await dragLeft(page, card, 200);
  await page.mouse.up();
  await expect(card).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(card).toBeVisible();
  await getButton(page, 'Back').click();
  expect(await readStoredHighlights()).toEqual(originalHighlights);
});

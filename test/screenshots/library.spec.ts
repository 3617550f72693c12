import { dragLeft } from '../browser/support/actions';
import { test } from './fixtures';

test('library and search', async ({ app, page, preview }) => {
  await app.launch();
  await app.saveScreenshot('library');
  await app.fillId('search-input', 'wo');
  await app.saveScreenshot('library-search');
  await app.fillId('search-input', 'zeppelin');
  await app.saveScreenshot('library-search-no-match');
  await app.press('search.clear');
  await preview.setDeviceState({ share: 'unavailable' });
  await app.pressId('export-all-button');
  await page.getByTestId('toast').waitFor();
  await app.saveScreenshot('library-share-unavailable');
});

test('new book', async ({ app, preview }) => {
  await app.launch();
  await app.pressId('new-book-button');
  await app.pressId('book-save-button');
  await app.saveScreenshot('book-sheet-invalid');
  await app.fillId('book-title-input', 'walden');
  await app.fillId('book-author-input', 'Henry David Thoreau');
  await app.pressId('book-save-button');
  await app.saveScreenshot('book-sheet-duplicate');
  await app.fillId('book-title-input', 'Cape Cod');
  await preview.setDeviceState({ disk: 'full' });
  await app.pressId('book-save-button');
  await app.saveScreenshot('book-sheet-disk-full');
  await app.press('common.cancel');
  await app.saveScreenshot('discard-prompt');
});

test('empty library and empty book', async ({ app }) => {
  await app.launch({ library: 'empty' });
  await app.saveScreenshot('library-empty');
  await app.pressId('new-book-button');
  await app.fillId('book-title-input', 'Walden');
  await app.fillId('book-author-input', 'Henry David Thoreau');
  await app.pressId('book-save-button');
  await app.openBook('Walden');
  await app.saveScreenshot('book-empty');
});

test('book detail', async ({ app, page }) => {
  await app.launch();
  await app.openBook('Walden');
  await app.saveScreenshot('book');
  await dragLeft(page, page.getByTestId('highlight-card').first(), 130);
  await app.saveScreenshot('book-swipe');
  await page.mouse.up();
  await app.saveScreenshot('book-undo', { settleMs: 2000 });
  await app.pressId('toast-action');
  await page.getByTestId('highlight-card').nth(3).scrollIntoViewIfNeeded();
  await app.saveScreenshot('book-scrolled');
  await app.pressId('edit-book-button');
  await app.saveScreenshot('book-sheet-edit');
  await app.pressId('delete-book-button');
  await app.saveScreenshot('book-delete-prompt');
});

test('highlight edit', async ({ app, page }) => {
  await app.launch();
  await app.openBook('Walden');
  await page.getByTestId('highlight-card').first().click();
  await app.saveScreenshot('highlight');
  await app.fillId('page-input', '0');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await app.saveScreenshot('highlight-invalid-page');
  await app.pressId('book-chip');
  await app.saveScreenshot('book-picker');
});

test('longest title, author and note', async ({ app, page }) => {
  const repeatText = (text, length) => text.repeat(length).slice(0, length);
  await app.launch();
  await app.openBook('Walden');
  await app.pressId('edit-book-button');
  await app.fillId('book-title-input', repeatText('Walden; or, Life in the Woods, ', 200));
  await app.fillId('book-author-input', repeatText('Henry David Thoreau and ', 200));
  await app.pressId('book-save-button');
  await app.saveScreenshot('longest-book');
  await page.getByTestId('highlight-card').first().click();
  await app.fillId('note-input', repeatText('Compare with the second chapter. ', 5000));
  await app.fillId('page-input', '99999');
  await app.saveScreenshot('longest-highlight');
  await app.pressId('highlight-save-button');
  await page.getByTestId('toast').waitFor();
  await app.pressId('back-button');
  await app.saveScreenshot('longest-library');
  await app.fillId('search-input', 'second chapter');
  await app.saveScreenshot('longest-note');
});

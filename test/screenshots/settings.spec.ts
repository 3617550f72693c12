import { createSeededLibrary } from '../../benchmarks/createSeededLibrary';
import { chooseFile, createJsonFile } from '../browser/support/actions';
import { test } from './fixtures';

test('settings', async ({ app, page }) => {
  await app.launch();
  await app.pressId('settings-tab');
  await app.saveScreenshot('settings');
  await app.pressId('language-row');
  await app.saveScreenshot('settings-language');
  await app.press('settings.automatic', 'radio');
  await app.pressId('export-destination-row');
  await app.saveScreenshot('settings-destination');
  await page.getByRole('radio').first().click();
  await app.pressId('backup-row');
  await page.getByTestId('licenses-row').scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-backup-saved');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await app.pressId('delete-all-row');
  await app.saveScreenshot('settings-delete-all');
  await app.press('common.cancel');
  await app.pressId('licenses-row');
  await page.getByRole('button', { expanded: false }).nth(1).click();
  await app.saveScreenshot('licenses');
});

test('restore and export progress', async ({ app, page }) => {
  const backup = { format: 'quoterom-backup', version: 1, ...createSeededLibrary(20_000) };
  const chooseBackup = (content) =>
    chooseFile(page, () => app.pressId('restore-row'), createJsonFile(content));
  await app.launch();
  await app.pressId('settings-tab');
  await chooseBackup(backup);
  await app.getControl('backup.confirm').waitFor();
  await app.saveScreenshot('restore-preview');
  await app.press('backup.confirm');
  await app.saveScreenshot('restore-progress');
  await page.getByTestId('toast').waitFor();
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  const [firstBook] = backup.books;
  await chooseBackup({ ...backup, books: [{ ...firstBook, title: 'Renamed' }], highlights: [] });
  await app.saveScreenshot('restore-nothing-to-add');
  await app.press('common.done');
  await chooseBackup('{"format": "quoterom-backup", "ver');
  await app.saveScreenshot('restore-refused');
  await app.pressId('library-tab');
  await page.getByTestId('toast').waitFor({ state: 'hidden' });
  await app.pressId('export-all-button');
  await app.saveScreenshot('library-exporting', { settleMs: 200 });
});

test('failures', async ({ app, page, preview }) => {
  await app.launch({ database: 'unopenable' });
  await app.saveScreenshot('database-unopenable');
  await app.launch({ database: 'newer' });
  await app.saveScreenshot('database-newer');
  await app.launch();
  await page.getByTestId('book-row').first().waitFor();
  await preview.setDeviceState({ database: 'slow' });
  await app.openBook('Walden');
  await app.saveScreenshot('query-loading');
  await app.launch();
  await page.getByTestId('book-row').first().waitFor();
  await preview.setDeviceState({ database: 'unopenable' });
  await app.openBook('Walden');
  await app.saveScreenshot('query-failed');
  await app.launch();
  await page.getByTestId('book-row').first().waitFor();
  // A cover hashes its book's id with this function while it renders.
  await page.evaluate('Math.imul = undefined');
  await app.openBook('Walden');
  await app.saveScreenshot('render-failed');
});

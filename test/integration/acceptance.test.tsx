import { screen } from '@testing-library/react-native';

import { buildBook, buildHighlight, buildHighlights, EMMA, WALDEN } from '../support/records';
import { openTab, pressButton, swipeHighlight, typeText } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { device, setDeviceLanguage } from './support/device';
import { listArchiveEntries, listSharedFileNames, readSharedText } from './support/exports';
import {
  createBook,
  deleteBook,
  launchBookDetail,
  launchCamera,
  launchLibrary,
  launchOcrResult,
  openBook,
  openNoteSheet,
  pickBook,
  saveSelection,
} from './support/flows';
import { BADLY_DONE, readBooks, readHighlights, seedLibrary, SIMPLIFY } from './support/library';
import { FIRST_SENTENCE, PAGE_TEXT, SECOND_SENTENCE } from './support/pages';
import { listLabels, queryButton, queryHeading, readToastTitle } from './support/queries';
import { advanceTime } from './support/time';

async function leaveResultAndOpenWalden() {
  await pressButton('Done');
  await openTab('Library');
  await openBook('Walden');
}

test('1. Empty first launch', async () => {
  await launchApp();

  expect(screen.getByText('> NO BOOKS YET. PRESS SCAN TO BEGIN_')).toBeOnTheScreen();
  expect(screen.getByTestId('empty-library-scan-button')).toHaveAccessibleName('Scan');
});

test('2. Create a book', async () => {
  await launchApp();

  await createBook('Walden', 'H. Thoreau');

  expect(listLabels('book-row')).toEqual(['Walden, H. Thoreau, 0 highlights, Today']);
});

test('3. Offline capture and selection save', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode.'));
  await launchLibrary();
  await openTab('Scan');
  await pressButton('Choose book');
  await pickBook('Walden');
  await pressButton('Capture page');

  await saveSelection(SECOND_SENTENCE);

  expect(readToastTitle()).toBe('> SAVED');
  await pressButton('Done');
  await openTab('Library');
  expect(queryButton('Walden, H. Thoreau, 1 highlight, Today')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test('4. Save with a note', async () => {
  await launchOcrResult();

  await openNoteSheet(SECOND_SENTENCE);
  await typeText('Note', 'key idea');
  await pressButton('Save');

  await leaveResultAndOpenWalden();
  expect(screen.getByText(SECOND_SENTENCE)).toBeOnTheScreen();
  expect(screen.getByText('key idea')).toBeOnTheScreen();
});

test('5. Save a whole page', async () => {
  await launchOcrResult();

  await typeText('Page', '42');
  await pressButton('Save page');

  await leaveResultAndOpenWalden();
  expect(listLabels('highlight-card')).toEqual([`p. 42, Full page, ${PAGE_TEXT}, Today`]);
  expect(readHighlights()).toMatchObject([{ kind: 'page', text: PAGE_TEXT, page: 42 }]);
});

test('6. No text', async () => {
  device.textRecognizer.blocks = [];
  await launchCamera();

  await pressButton('Capture page');

  expect(screen.getByText('> NO TEXT DETECTED. TRY MORE LIGHT_')).toBeOnTheScreen();
  expect(queryButton('Retake')).toBeOnTheScreen();
  expect(queryButton('Save page')).not.toBeOnTheScreen();
  expect(readHighlights()).toEqual([]);
});

test('7. Camera permission denied', async () => {
  device.camera.permission = 'denied';
  await launchLibrary();

  await openTab('Scan');

  expect(screen.getByText(/The camera is needed to photograph pages/)).toBeOnTheScreen();
  expect(queryButton('Open Settings')).toBeOnTheScreen();
});

test('8. Markdown export', async () => {
  await launchBookDetail([
    buildHighlight('noted', { text: FIRST_SENTENCE, note: 'key idea' }),
    buildHighlight('numbered', { text: SECOND_SENTENCE, page: 12 }),
  ]);

  await pressButton('Export Markdown');

  expect(listSharedFileNames()).toEqual(['Walden - H. Thoreau.md']);
  expect(readSharedText()).toMatch(/^---\n(.+\n)*highlights: 2\n---\n/);
  expect(readSharedText()).toContain(`> ${FIRST_SENTENCE}\n\nkey idea\n`);
  expect(readSharedText()).toContain(`> ${SECOND_SENTENCE}\n\n— p. 12\n`);
});

test('9. ZIP export', async () => {
  await seedLibrary([SIMPLIFY, BADLY_DONE], [WALDEN, EMMA, buildBook('new')]);
  await launchApp();

  await pressButton('Export all');

  expect(listSharedFileNames()).toEqual(['library-2027-01-10.zip']);
  expect(listArchiveEntries()).toEqual(['Emma - J. Austen.md', 'Walden - H. Thoreau.md']);
});

test('10. Automatic language', async () => {
  setDeviceLanguage('de');
  await launchApp();
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();

  setDeviceLanguage('sw');
  await restartApp();
  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('11. Cascade delete', async () => {
  await launchBookDetail([...buildHighlights(5), BADLY_DONE]);

  await deleteBook();

  expect(queryButton(/^Walden,/)).not.toBeOnTheScreen();
  expect(readBooks()).toEqual([EMMA]);
  expect(readHighlights()).toEqual([BADLY_DONE]);
  await pressButton('Export all');
  expect(listArchiveEntries()).toEqual(['Emma - J. Austen.md']);
});

test('12. Undo a deleted highlight', async () => {
  const highlight = buildHighlight('detail', { text: SECOND_SENTENCE, createdAt: 1234 });
  await launchBookDetail([highlight]);
  await swipeHighlight(SECOND_SENTENCE);
  expect(queryHeading('NO HIGHLIGHTS')).toBeOnTheScreen();

  await advanceTime(4000);
  await pressButton('Undo');

  expect(screen.getByText(SECOND_SENTENCE)).toBeOnTheScreen();
  expect(readHighlights()).toEqual([highlight]);
});

test('a sentence scanned into a new book is exported after a restart', async () => {
  await launchApp();
  await createBook('Walden', 'H. Thoreau');
  await openBook('Walden');
  await pressButton('Scan into this book');
  await pressButton('Capture page');
  await typeText('Page', '91');
  await saveSelection(FIRST_SENTENCE);

  await restartApp();
  await openBook('Walden');
  await pressButton('Export Markdown');

  expect(listLabels('highlight-card')).toEqual([`p. 91, ${FIRST_SENTENCE}, Today`]);
  expect(readSharedText()).toContain(`# Walden\n\n> ${FIRST_SENTENCE}\n\n— p. 91\n`);
});

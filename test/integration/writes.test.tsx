import { doubleTapButton, pressButton, selectText, typeText } from './support/actions';
import { launchApp } from './support/app';
import { device } from './support/device';
import { listSharedFileNames } from './support/exports';
import {
  createBook,
  deleteBook,
  launchBookDetail,
  launchCamera,
  launchHighlightEdit,
  launchLibrary,
  launchOcrResult,
  launchSettings,
  openNoteSheet,
  saveSelection,
} from './support/flows';
import { readBooks, readHighlights, SIMPLIFY } from './support/library';
import { FIRST_SENTENCE, SECOND_SENTENCE } from './support/pages';
import { getField, queryButton, queryHeading, readToast, readToastTitle } from './support/queries';
import { runAndSettle } from './support/time';

describe('a full disk', () => {
  test('keeps the typed book', async () => {
    await launchApp();
    device.sqlConnection.fillDisk();

    await createBook('Walden', 'H. Thoreau');

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(getField('Title')).toHaveDisplayValue('Walden');
    expect(readBooks()).toEqual([]);
  });

  test('keeps a book that was to be deleted', async () => {
    await launchBookDetail([SIMPLIFY]);
    device.sqlConnection.fillDisk();

    await deleteBook();

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(readHighlights()).toEqual([SIMPLIFY]);
  });

  test('keeps the selection', async () => {
    await launchOcrResult();
    device.sqlConnection.fillDisk();

    await saveSelection(FIRST_SENTENCE);

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(queryButton('Save')).toBeOnTheScreen();
    expect(readHighlights()).toEqual([]);
  });

  test('keeps the edits of a highlight', async () => {
    await launchHighlightEdit(SIMPLIFY);
    device.sqlConnection.fillDisk();

    await typeText('Note', 'key idea');
    await pressButton('Save');

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(getField('Note')).toHaveDisplayValue('key idea');
    expect(readHighlights()).toEqual([SIMPLIFY]);
  });
});

test('a note survives a real SQLITE_FULL, and is saved once there is space', async () => {
  // At 3 bytes per character, the note needs a new database page.
  const note = '語'.repeat(5000);
  await launchOcrResult();
  await openNoteSheet(FIRST_SENTENCE);
  await typeText('Note', note);
  // SQLite raises a lower limit to the current page count.
  device.database.exec('PRAGMA max_page_count = 1');
  await pressButton('Save');
  expect(readToastTitle()).toBe('> DISK FULL');

  device.database.exec('PRAGMA max_page_count = 1000');
  await pressButton('Save');

  expect(readHighlights()).toMatchObject([{ text: FIRST_SENTENCE, note }]);
});

describe('a double tap', () => {
  test('on the shutter captures once', async () => {
    await launchCamera();

    await doubleTapButton('Capture page');

    expect(device.camera.captureCount).toBe(1);
  });

  test.each(['Save', 'Save page'])('on %s saves once', async (buttonName) => {
    await launchOcrResult();
    await selectText(FIRST_SENTENCE);

    await doubleTapButton(buttonName);

    expect(readHighlights()).toHaveLength(1);
  });

  test("on the Note sheet's Save saves once", async () => {
    await launchOcrResult();
    await openNoteSheet(FIRST_SENTENCE);

    await doubleTapButton('Save');

    expect(readHighlights()).toHaveLength(1);
  });

  test("on Highlight Edit's Save goes back once", async () => {
    await launchHighlightEdit(SIMPLIFY);

    await doubleTapButton('Save');

    expect(queryHeading('Walden')).toBeOnTheScreen();
  });

  test('on Delete highlight deletes once', async () => {
    await launchHighlightEdit(SIMPLIFY);

    await doubleTapButton('Delete highlight');

    expect(readToast()).toEqual(['> DELETED', 'Undo']);
  });

  test('on a book opens it once', async () => {
    await launchLibrary();

    await doubleTapButton(/^Walden,/);
    await pressButton('Back');

    expect(queryHeading('LIBRARY')).toBeOnTheScreen();
  });

  test.each([
    ['Export Markdown', launchBookDetail],
    ['Export all', launchLibrary],
  ])('on %s exports once', async (buttonName, launch) => {
    await launch([SIMPLIFY]);

    await doubleTapButton(buttonName);

    expect(listSharedFileNames()).toHaveLength(1);
  });

  test('on Back up saves one file', async () => {
    await launchSettings();

    await doubleTapButton(/^Back up library/);

    expect(device.exporter.savedFiles).toHaveLength(1);
  });
});

describe('a slow save', () => {
  beforeEach(async () => {
    await launchOcrResult();
    device.sqlConnection.holdStatements(/^COMMIT/);
    await saveSelection(FIRST_SENTENCE);
  });

  function finishSave() {
    return runAndSettle(() => device.sqlConnection.releaseStatements());
  }

  test('ignores another press of Save', async () => {
    await pressButton('Save');
    await finishSave();

    expect(readHighlights()).toHaveLength(1);
  });

  test('completes after the user has left', async () => {
    await pressButton('Done');
    await finishSave();

    expect(readToastTitle()).toBe('> SAVED');
    expect(readHighlights()).toHaveLength(1);
  });

  test('keeps a selection that was made meanwhile', async () => {
    await selectText(SECOND_SENTENCE);
    await finishSave();

    expect(queryButton('Save')).toBeOnTheScreen();
  });
});

test('leaving Highlight Edit during a slow save goes back only once', async () => {
  await launchHighlightEdit(SIMPLIFY);
  await typeText('Note', 'key idea');
  device.sqlConnection.holdStatements(/^COMMIT/);
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');

  await runAndSettle(() => device.sqlConnection.releaseStatements());

  expect(queryHeading('Walden')).toBeOnTheScreen();
});

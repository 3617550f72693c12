import { screen } from '@testing-library/react-native';

import { VERSION_1_TEXT } from '../unit/backup/backupFixtures';
import { pressButton, typeText } from './support/actions';
import { device, listTemporaryFiles } from './support/device';
import {
  launchBookDetail,
  launchHighlightEdit,
  launchOcrResult,
  launchSettings,
  openNoteSheet,
  pickBackup,
  saveSelection,
} from './support/flows';
import { readPages, SIMPLIFY } from './support/library';
import { FIRST_SENTENCE } from './support/pages';
import { getField, queryButton, queryHeading } from './support/queries';
import { pressAndroidBack } from './support/system';
import { runAndSettle } from './support/time';

test('Back closes a sheet before its screen', async () => {
  await launchBookDetail();
  await pressButton('Edit book');

  await pressAndroidBack();
  expect(queryHeading('Walden')).toBeOnTheScreen();

  await pressAndroidBack();
  expect(queryHeading('LIBRARY')).toBeOnTheScreen();
});

test('Back closes only the top sheet', async () => {
  await launchBookDetail();
  await pressButton('Edit book');
  await pressButton('Delete book');

  await pressAndroidBack();

  expect(queryHeading('EDIT BOOK')).toBeOnTheScreen();
});

test('Back asks before it discards a typed note', async () => {
  await launchOcrResult();
  await openNoteSheet(FIRST_SENTENCE);
  await typeText('Note', 'key idea');

  await pressAndroidBack();

  expect(queryHeading('DISCARD CHANGES?')).toBeOnTheScreen();
});

test('Back on the question keeps the edits of a highlight', async () => {
  await launchHighlightEdit(SIMPLIFY);
  await typeText('Note', 'key idea');

  await pressAndroidBack();
  await pressAndroidBack();

  expect(getField('Note')).toHaveDisplayValue('key idea');
});

test('Back from OCR Result deletes the image and returns to Camera', async () => {
  await launchOcrResult();

  await pressAndroidBack();

  expect(queryButton('Capture page')).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('Back from OCR Result commits the page field', async () => {
  await launchOcrResult();
  await saveSelection(FIRST_SENTENCE);
  await typeText('Page', '42');

  await pressAndroidBack();

  expect(readPages()).toEqual([42]);
});

test('Back during recognition discards the capture', async () => {
  await launchBookDetail();
  await pressButton('Scan into this book');
  device.textRecognizer.gate.holdCalls();
  await pressButton('Capture page');

  await pressAndroidBack();
  await runAndSettle(() => device.textRecognizer.gate.releaseCalls());

  expect(queryHeading('Walden')).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('Back does not close the progress of a restore', async () => {
  await launchSettings();
  await pickBackup(VERSION_1_TEXT);
  device.sqlConnection.holdStatements(/^COMMIT/);
  await pressButton('Restore');

  await pressAndroidBack();

  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen();
});

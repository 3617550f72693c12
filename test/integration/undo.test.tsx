import { screen } from '@testing-library/react-native';

import { buildHighlight, EMMA } from '../support/records';
import { VERSION_1_TEXT } from '../unit/backup/backupFixtures';
import { openTab, pressButton, swipeHighlight } from './support/actions';
import { device } from './support/device';
import { deleteAllData, deleteBook, launchBookDetail, pickBackup } from './support/flows';
import { readBooks, readHighlights } from './support/library';
import { listLabels, queryButton, readToast, readToastTitle } from './support/queries';
import { advanceTime, runAndSettle } from './support/time';

const ONE = buildHighlight('one', { text: 'One.' });
const TWO = buildHighlight('two', { text: 'Two.' });

beforeEach(async () => {
  await launchBookDetail([ONE, TWO]);
  await swipeHighlight('One');
});

async function openSettings() {
  await pressButton('Back');
  await openTab('Settings');
}

test('a swipe deletes at once and offers Undo', () => {
  expect(readHighlights()).toEqual([TWO]);
  expect(readToast()).toEqual(['> DELETED', 'Undo']);
});

test('a deletion is activity of its book', async () => {
  await pressButton('Back');

  expect(listLabels('book-row')[0]).toBe('Walden, H. Thoreau, 1 highlight, Today');
});

test('the offer ends after 5 s', async () => {
  await advanceTime(5000);

  expect(queryButton('Undo')).not.toBeOnTheScreen();
});

test('a second deletion restarts the 5 s', async () => {
  await advanceTime(4000);
  await swipeHighlight('Two');
  await advanceTime(4000);

  expect(readToast()).toEqual(['> 2 DELETED', 'Undo']);
});

test('a deletion in Highlight Edit joins the offer, and Undo reinserts both rows', async () => {
  await pressButton(/Two/);
  await pressButton('Delete highlight');

  await pressButton('Undo');

  expect(readHighlights()).toEqual([ONE, TWO]);
  expect(listLabels('highlight-card')).toHaveLength(2);
});

test('a deletion after the offer has ended starts a new one', async () => {
  await advanceTime(5000);
  await swipeHighlight('Two');

  await pressButton('Undo');

  expect(readHighlights()).toEqual([TWO]);
});

test('Undo works after leaving Book Detail', async () => {
  await pressButton('Back');

  await pressButton('Undo');

  expect(queryButton(/^Walden, H. Thoreau, 2 highlights/)).toBeOnTheScreen();
});

test('an Undo that fails on a full disk can be repeated', async () => {
  device.sqlConnection.fillDisk();
  await pressButton('Undo');
  expect(readToastTitle()).toBe('> DISK FULL');

  device.sqlConnection.clearFailure();
  await pressButton('Undo');

  expect(readHighlights()).toEqual([ONE, TWO]);
});

test('a failed deletion keeps its card and the earlier offer', async () => {
  device.sqlConnection.fillDisk();
  await swipeHighlight('Two');
  expect(screen.getByText('Two.')).toBeOnTheScreen();

  device.sqlConnection.clearFailure();
  await pressButton('Undo');

  expect(readHighlights()).toEqual([ONE, TWO]);
});

test('deleting the book ends the offer', async () => {
  await deleteBook();

  expect(readToast()).toEqual(['> BOOK DELETED', 'Walden']);
});

test('an Undo during the deletion of its book inserts nothing', async () => {
  device.sqlConnection.holdStatements(/DELETE FROM books/);
  await deleteBook();

  await pressButton('Undo');
  await runAndSettle(() => device.sqlConnection.releaseStatements());

  expect(readBooks()).toEqual([EMMA]);
  expect(readHighlights()).toEqual([]);
  expect(queryButton('Undo')).not.toBeOnTheScreen();
});

test('Delete all data ends the offer before it writes', async () => {
  await openSettings();
  expect(queryButton('Undo')).toBeOnTheScreen();
  device.sqlConnection.holdStatements(/^COMMIT/);

  await deleteAllData();

  expect(queryButton('Undo')).not.toBeOnTheScreen();
});

test('a restore ends the offer before it writes', async () => {
  await openSettings();
  await pickBackup(VERSION_1_TEXT);
  expect(queryButton('Undo')).toBeOnTheScreen();
  device.sqlConnection.holdStatements(/^COMMIT/);

  await pressButton('Restore');

  expect(queryButton('Undo')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTE_COUNT } from '@/features/backup/backupFormat';

import { buildHighlight, EMMA, WALDEN } from '../support/records';
import { openTab, pressButton } from './support/actions';
import { launchApp } from './support/app';
import { device, listTemporaryFiles, seedSettings } from './support/device';
import { deleteAllData, launchSettings, pickBackup } from './support/flows';
import { BADLY_DONE, readBooks, readHighlights, seedLibrary, SIMPLIFY } from './support/library';
import { getButton, queryButton, queryHeading, readToast, readToastTitle } from './support/queries';

const NOTED = buildHighlight('noted', { note: 'key idea', page: 12 });
const BACKUP_ROW = /^Back up library/;

function buildBackup(fields: object = {}): string {
  const records = { books: [WALDEN, EMMA], highlights: [SIMPLIFY, BADLY_DONE] };
  return JSON.stringify({ format: 'quoterom-backup', version: 1, ...records, ...fields });
}

describe('Back up', () => {
  beforeEach(async () => {
    seedSettings({ exportIncludeNotes: false, exportIncludePages: false });
    await launchSettings([NOTED]);
  });

  test('saves a dated file through the save dialog, and deletes its copy', async () => {
    await pressButton(BACKUP_ROW);

    expect(device.exporter.savedFiles).toMatchObject([{ name: 'quoterom-2027-01-10.json' }]);
    expect(readToastTitle()).toBe('> BACKUP SAVED');
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('shows when it was last saved', async () => {
    await pressButton('Back up library, No backup saved yet');

    expect(queryButton('Back up library, Last saved 10 Jan 2027, 12:00')).toBeOnTheScreen();
  });

  test('restores every field after Delete all data, whatever the export options say', async () => {
    await pressButton(BACKUP_ROW);
    await deleteAllData();

    await pickBackup(device.exporter.savedFiles[0]!.bytes);
    await pressButton('Restore');

    expect(readBooks()).toEqual([EMMA, WALDEN]);
    expect(readHighlights()).toEqual([NOTED]);
  });

  test('records nothing if the dialog is canceled', async () => {
    device.exporter.isSaveCanceled = true;

    await pressButton(BACKUP_ROW);

    expect(readToast()).toEqual([]);
    expect(queryButton('Back up library, No backup saved yet')).toBeOnTheScreen();
  });

  test('records nothing on a full disk', async () => {
    device.exporter.isDiskFull = true;

    await pressButton(BACKUP_ROW);

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(queryButton('Back up library, No backup saved yet')).toBeOnTheScreen();
  });

  test('shows progress in a sheet that cannot be closed', async () => {
    device.sqlConnection.holdStatements(/FROM highlights/);
    await pressButton(BACKUP_ROW);

    await pressButton('Close');

    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  const editedHighlight = { ...SIMPLIFY, note: 'added since the backup' };

  beforeEach(async () => {
    await seedLibrary([editedHighlight], [WALDEN]);
    await launchApp();
    await openTab('Settings');
  });

  test('shows what it will add and keep before it writes', async () => {
    await pickBackup(buildBackup());

    expect(screen.getByText('1 book · 1 highlight')).toBeOnTheScreen();
    expect(screen.getByText('0 books · 1 highlight')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Anything you deleted since this backup will return/),
    ).toBeOnTheScreen();
    expect(readBooks()).toEqual([WALDEN]);
  });

  test('adds the missing rows and changes no existing one', async () => {
    await pickBackup(buildBackup());
    await pressButton('Restore');

    expect(readToast()).toEqual(['> RESTORED', '1 book · 1 highlight']);
    expect(readHighlights()).toEqual([BADLY_DONE, editedHighlight]);
  });

  test('updates the Library', async () => {
    await pickBackup(buildBackup());
    await pressButton('Restore');
    await openTab('Library');

    expect(queryButton(/^Emma, J. Austen, 1 highlight,/)).toBeOnTheScreen();
  });

  test('has nothing to add the second time', async () => {
    await pickBackup(buildBackup());
    await pressButton('Restore');

    await pickBackup(buildBackup());

    expect(screen.getByText(/already has everything in this backup/)).toBeOnTheScreen();
    expect(queryButton('Restore')).not.toBeOnTheScreen();
  });

  test('accepts a file that an editor saved again', async () => {
    const indentedText = JSON.stringify(JSON.parse(buildBackup()), null, '\t');

    await pickBackup(`\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);

    expect(queryButton('Restore')).toBeOnTheScreen();
  });

  test('writes nothing and keeps no copy if the summary is canceled', async () => {
    await pickBackup(buildBackup());
    await pressButton('Cancel');

    expect(readBooks()).toEqual([WALDEN]);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('is silent if the picker is canceled', async () => {
    device.pickers.isCanceled = true;

    await pickBackup(buildBackup());

    expect(readToast()).toEqual([]);
    expect(queryHeading('SETTINGS')).toBeOnTheScreen();
  });

  test('changes nothing on a full disk, and can be repeated', async () => {
    await pickBackup(buildBackup());
    device.sqlConnection.fillDisk();

    await pressButton('Restore');

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(readBooks()).toEqual([WALDEN]);
    expect(getButton('Restore')).toBeEnabled();
  });

  test.each([
    ['DAMAGED FILE', 'cut off', buildBackup().slice(0, -20)],
    ['NOT A QUOTEROM BACKUP', 'another app', '{"notes":[]}'],
    ['BACKUP TOO NEW', 'format version 2', buildBackup({ version: 2 })],
    ['BOOK MISSING FROM BACKUP', 'Highlight 2', buildBackup({ books: [WALDEN] })],
    ['INVALID BACKUP', 'highlights[0].page', buildBackup({ highlights: [{ ...NOTED, page: 0 }] })],
    ['NOT UTF-8 TEXT', 'UTF-8', Buffer.from(`\uFEFF${buildBackup()}`, 'utf16le')],
  ])('refuses a file with %s, naming "%s"', async (title, cause, content) => {
    await pickBackup(content);

    expect(readToast()).toEqual([`> ${title}`, expect.stringContaining(cause)]);
    expect(readHighlights()).toEqual([editedHighlight]);
    expect(listTemporaryFiles()).toEqual([]);
  });

  test('refuses a file above the size limit before it reads it', async () => {
    const readSpy = jest.spyOn(device.files, 'readBytes');
    device.pickers.reportedByteCount = MAX_BACKUP_BYTE_COUNT + 1;

    await pickBackup(buildBackup());

    expect(readToast()).toEqual(['> FILE TOO LARGE', expect.stringContaining('100 MB')]);
    expect(readSpy).not.toHaveBeenCalled();
  });
});

import { screen } from '@testing-library/react-native';

import { CallGate } from '../fakes/CallGate';
import { buildBook, buildHighlight } from '../support/records';
import { openTab, pressButton, pressControl } from './support/actions';
import { launchApp } from './support/app';
import { device, listTemporaryFiles } from './support/device';
import { listArchiveEntries, listSharedFileNames, readSharedText } from './support/exports';
import {
  chooseSetting,
  deleteAllData,
  launchBookDetail,
  launchLibrary,
  launchSettings,
  openBook,
} from './support/flows';
import { BADLY_DONE, seedLibrary } from './support/library';
import { getButton, readToast, readToastTitle } from './support/queries';
import { runAndSettle } from './support/time';

const NOTED = buildHighlight('noted', { note: 'key idea', page: 12 });

/** Keeps every export pending at its next write, until the returned function is called. */
function holdExports() {
  const gate = new CallGate();
  const appendBytes = device.exporter.appendBytes.bind(device.exporter);
  gate.holdCalls();
  jest.spyOn(device.exporter, 'appendBytes').mockImplementation(async (uri, bytes) => {
    await gate.waitForRelease();
    await appendBytes(uri, bytes);
  });
  return () => runAndSettle(() => gate.releaseCalls());
}

describe('with nothing to export', () => {
  test('Export Markdown is disabled with a hint', async () => {
    await launchBookDetail();

    expect(getButton('Export Markdown')).toBeDisabled();
    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });

  test.each([
    ['no books', launchApp],
    ['books but no highlights', launchLibrary],
  ])('Export all is disabled with %s', async (_name, launch) => {
    await launch();

    expect(getButton('Export all')).toBeDisabled();
  });
});

test.each([
  ['Include notes', 'key idea', '— p. 12'],
  ['Include page numbers', '— p. 12', 'key idea'],
])('turning "%s" off omits only that part', async (switchName, omittedText, keptText) => {
  await launchSettings([NOTED]);
  await pressControl('switch', switchName);
  await openTab('Library');
  await openBook('Walden');

  await pressButton('Export Markdown');

  expect(readSharedText()).not.toContain(omittedText);
  expect(readSharedText()).toContain(keptText);
});

test('a book has the same file name alone and in the archive', async () => {
  const olderBook = buildBook('older', { title: 'Why?', author: '', createdAt: 1 });
  const newerBook = buildBook('newer', { title: 'Why|', author: '', createdAt: 2 });
  const highlights = [olderBook, newerBook].map(({ id }) => buildHighlight(id, { bookId: id }));
  await seedLibrary(highlights, [olderBook, newerBook]);
  await launchApp();
  await pressButton('Export all');
  expect(listArchiveEntries()).toEqual(['Why_ (2).md', 'Why_.md']);

  await pressButton(/^Why\|/);
  await pressButton('Export Markdown');

  expect(listSharedFileNames().at(-1)).toBe('Why_ (2).md');
});

describe.each([
  ['Export Markdown', () => launchBookDetail([NOTED])],
  ['Export all', () => launchLibrary([NOTED])],
])('%s', (buttonName, launch) => {
  beforeEach(launch);

  test('keeps the file for the receiving app, and shows no toast', async () => {
    await pressButton(buttonName);

    expect(listTemporaryFiles()).toHaveLength(1);
    expect(readToast()).toEqual([]);
  });

  test('works again while the share promise never settles', async () => {
    const shareSpy = jest
      .spyOn(device.exporter, 'shareFile')
      .mockReturnValue(new Promise(() => {}));

    await pressButton(buttonName);
    await pressButton(buttonName);

    expect(shareSpy).toHaveBeenCalledTimes(2);
  });

  test('reports an unavailable share sheet', async () => {
    device.exporter.isShareUnavailable = true;

    await pressButton(buttonName);

    expect(readToastTitle()).toBe('> SHARING UNAVAILABLE');
  });

  test('leaves no partial file on a full disk', async () => {
    device.exporter.isDiskFull = true;

    await pressButton(buttonName);

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(listTemporaryFiles()).toEqual([]);
    expect(getButton(buttonName)).toBeEnabled();
  });

  test('reports a failed read', async () => {
    device.sqlConnection.failStatements(/FROM highlights/);

    await pressButton(buttonName);

    expect(readToastTitle()).toBe('> EXPORT FAILED');
  });
});

describe('the save dialog as destination', () => {
  beforeEach(async () => {
    await launchSettings([NOTED]);
    await chooseSetting('Export to', 'Save dialog');
    await openTab('Library');
  });

  test('replaces the share sheet, and names the saved file', async () => {
    await pressButton('Export all');

    expect(device.exporter.savedFiles).toHaveLength(1);
    expect(listSharedFileNames()).toEqual([]);
    expect(readToast()).toEqual(['> FILE SAVED', 'library-2027-01-10.zip']);
  });

  test('is silent when it is canceled', async () => {
    device.exporter.isSaveCanceled = true;

    await pressButton('Export all');

    expect(readToast()).toEqual([]);
  });
});

describe('a pending Export all', () => {
  let releaseExports: () => Promise<void>;

  beforeEach(async () => {
    await launchLibrary([NOTED, BADLY_DONE]);
    releaseExports = holdExports();
    await pressButton('Export all');
  });

  test('shows progress and disables its button until it ends', async () => {
    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
    expect(getButton('Export all')).toBeDisabled();

    await releaseExports();

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(getButton('Export all')).toBeEnabled();
  });

  test('completes while the user reads a book', async () => {
    await openBook('Emma');

    await releaseExports();

    expect(listArchiveEntries()).toHaveLength(2);
  });

  test('is silently aborted by Delete all data', async () => {
    await openTab('Settings');
    await deleteAllData();

    await releaseExports();

    expect(listSharedFileNames()).toEqual([]);
    expect(listTemporaryFiles()).toEqual([]);
    expect(readToastTitle()).toBe('> ALL DATA DELETED');
  });
});

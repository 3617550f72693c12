import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/state/settingsStore';

import { readDatabaseFile } from '../unit/data/support/databaseFile';
import { openTab, pressButton } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { device, listTemporaryFiles, readSettings } from './support/device';
import {
  launchBookDetail,
  launchCamera,
  launchLibrary,
  launchSettings,
  openBook,
  searchLibrary,
} from './support/flows';
import { seedLibrary, SIMPLIFY } from './support/library';
import { getField, listLabels, queryButton, queryHeading, queryScanlines } from './support/queries';
import { runAndSettle, settleApp } from './support/time';

const SETTINGS_VERSION_1 = readFileSync(
  join(__dirname, '../fixtures/settings-version-1.json'),
  'utf8',
);
const EMPTY_LIBRARY_TITLE = 'NO BOOKS YET. PRESS SCAN TO BEGIN';
const BOOK_QUERY = /FROM books/;
const HIGHLIGHT_QUERY = /^SELECT .* FROM highlights WHERE (bookId|id)/s;

describe('launch', () => {
  test('keeps the splash until the settings are loaded', async () => {
    device.settingsStorage.readGate.holdCalls();
    await launchApp();
    expect(device.splash.hideSplash).not.toHaveBeenCalled();

    await runAndSettle(() => device.settingsStorage.readGate.releaseCalls());

    expect(device.splash.hideSplash).toHaveBeenCalledTimes(1);
  });

  test('deletes leftover images and exports', async () => {
    device.files.contents.set('file:///cache/capture.jpg', new Uint8Array());
    device.files.contents.set('file:///cache/exports/Walden.md', new Uint8Array());

    await launchApp();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test('reopens on Scan if the app was left there', async () => {
    await launchLibrary();
    await openTab('Scan');

    await restartApp();

    expect(queryButton('Capture page')).toBeOnTheScreen();
  });

  test('reopens on Library if the app was left in Settings', async () => {
    await launchSettings();

    await restartApp();

    expect(queryHeading('LIBRARY')).toBeOnTheScreen();
  });
});

describe('queries', () => {
  test('a slow library shows LOADING and never the empty state', async () => {
    await seedLibrary();
    device.sqlConnection.holdStatements(BOOK_QUERY);
    await launchApp();
    await settleApp();
    expect(screen.getByText('LOADING…')).toBeOnTheScreen();
    expect(queryHeading(EMPTY_LIBRARY_TITLE)).not.toBeOnTheScreen();

    await runAndSettle(() => device.sqlConnection.releaseStatements());

    expect(listLabels('book-row')).toHaveLength(2);
  });

  test('a slow book shows no empty state', async () => {
    await launchLibrary([SIMPLIFY]);
    device.sqlConnection.holdStatements(HIGHLIGHT_QUERY);

    await openBook('Walden');

    expect(screen.getByText('LOADING…')).toBeOnTheScreen();
    expect(queryHeading('NO HIGHLIGHTS')).not.toBeOnTheScreen();
  });

  test.each([
    ['Library', () => restartApp(), BOOK_QUERY, /^Walden,/],
    ['Book Detail', () => openBook('Walden'), HIGHLIGHT_QUERY, /Simplify/],
    ['search', () => searchLibrary('simplify'), /searchEntries/, /Simplify/],
  ])('a failed query in %s loads after Retry', async (_name, startQuery, statement, rowLabel) => {
    await launchLibrary([SIMPLIFY]);
    device.sqlConnection.failStatements(statement);
    await startQuery();
    expect(queryHeading('COULD NOT READ THE LIBRARY')).toBeOnTheScreen();

    device.sqlConnection.clearFailure();
    await pressButton('Retry');

    expect(queryButton(rowLabel)).toBeOnTheScreen();
  });

  test('a failed query in Highlight Edit loads after Retry', async () => {
    await launchBookDetail([SIMPLIFY]);
    device.sqlConnection.failStatements(HIGHLIGHT_QUERY);
    await pressButton(/Simplify/);

    device.sqlConnection.clearFailure();
    await pressButton('Retry');

    expect(getField('Excerpt')).toHaveDisplayValue(SIMPLIFY.text);
  });
});

describe('database', () => {
  test('that cannot be opened shows an error in place of the splash', async () => {
    device.sqlConnection.failStatements(/./, 'unable to open database file');

    await launchApp();

    expect(queryHeading('COULD NOT OPEN THE LIBRARY')).toBeOnTheScreen();
    expect(device.splash.hideSplash).toHaveBeenCalled();
  });

  test('opens with its rows after Retry', async () => {
    device.sqlConnection.failStatements(/./, 'unable to open database file');
    await launchLibrary([SIMPLIFY]);

    device.sqlConnection.clearFailure();
    await pressButton('Retry');

    expect(queryButton(/^Walden, H. Thoreau, 1 highlight,/)).toBeOnTheScreen();
  });

  test('from a newer version asks for an update and stays unchanged', async () => {
    await seedLibrary([SIMPLIFY]);
    device.database.exec('PRAGMA user_version = 99');
    const originalBytes = readDatabaseFile(device.database);

    await launchApp();
    await pressButton('Retry');

    expect(queryHeading('UPDATE QUOTEROM')).toBeOnTheScreen();
    expect(readDatabaseFile(device.database).equals(originalBytes)).toBe(true);
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    jest.spyOn(device.camera, 'Viewfinder').mockImplementation(() => {
      throw new Error('The camera view is missing.');
    });
    await launchCamera();
  });

  afterEach(() => {
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockClear();
  });

  test('shows a message', () => {
    expect(queryHeading('SOMETHING WENT WRONG')).toBeOnTheScreen();
  });

  test('on the remembered Scan tab leads to the Library after Retry', async () => {
    await pressButton('Retry');

    expect(queryButton(/^Walden,/)).toBeOnTheScreen();
  });
});

describe('the settings record', () => {
  test('of version 1 opens on Scan with its language, book and scanline setting', async () => {
    device.settingsStorage.record = SETTINGS_VERSION_1;

    await launchLibrary();

    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
    expect(screen.getByTestId('book-chip')).toHaveTextContent('Walden');
    expect(queryScanlines()).not.toBeOnTheScreen();
  });

  test('of version 1 keeps every other field when one changes', async () => {
    device.settingsStorage.record = SETTINGS_VERSION_1;
    await launchLibrary();

    await openTab('Einstellungen');

    expect(readSettings()).toMatchObject({
      ...JSON.parse(SETTINGS_VERSION_1),
      lastTab: 'Settings',
    });
  });

  test.each(['', '{"scanlines":fal', 'null', '[]', '42'])(
    '%j gives the defaults',
    async (record) => {
      device.settingsStorage.record = record;

      await launchSettings();

      expect(readSettings()).toEqual({ ...DEFAULT_SETTINGS, lastTab: 'Settings' });
    },
  );

  test('with an invalid field keeps its valid ones', async () => {
    device.settingsStorage.record = '{"languageOverride":"xx","scanlines":false,"selectionMode":7}';

    await launchSettings();

    expect(readSettings()).toMatchObject({
      languageOverride: null,
      scanlines: false,
      selectionMode: 'drag',
      exportDestination: 'share',
    });
  });

  test('that cannot be read still opens the library', async () => {
    device.settingsStorage.readError = new Error('The storage is unavailable.');

    await launchLibrary();

    expect(listLabels('book-row')).toHaveLength(2);
  });
});

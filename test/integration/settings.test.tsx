import { screen } from '@testing-library/react-native';

import licenses from '@/features/settings/licenses.json';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import german from '@/i18n/locales/de.json';
import russian from '@/i18n/locales/ru.json';
import { DiskFullError } from '@/lib/errors';
import { DEFAULT_SETTINGS } from '@/state/settingsStore';

import { buildHighlights, WALDEN } from '../support/records';
import { readDatabaseFile } from '../unit/data/support/databaseFile';
import { openTab, pressButton, pressControl, typeText } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { device, listTemporaryFiles, readSettings, setDeviceLanguage } from './support/device';
import { chooseSetting, deleteAllData, launchSettings } from './support/flows';
import { readHighlights, seedLibrary, SIMPLIFY } from './support/library';
import {
  getButton,
  getField,
  getLabel,
  listLabels,
  queryHeading,
  queryScanlines,
  readToastTitle,
} from './support/queries';
import { leaveAndReturnToApp } from './support/system';
import { settleApp } from './support/time';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

describe('the language', () => {
  beforeEach(() => launchSettings());

  test('follows the device on return to the foreground', async () => {
    setDeviceLanguage('de');
    await settleApp();
    expect(queryHeading('SETTINGS')).toBeOnTheScreen();

    await leaveAndReturnToApp();

    expect(queryHeading('EINSTELLUNGEN')).toBeOnTheScreen();
  });

  test('is offered as automatic or as one of 13 under its own name', async () => {
    await pressButton(/^Language,/);

    expect(screen.getAllByRole('radio').map(getLabel)).toEqual([
      'Automatic (device)',
      ...Object.values(LANGUAGE_NAMES),
    ]);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Automatic (device)');
  });

  test('changes at once with an override, which the device cannot change', async () => {
    await chooseSetting('Language', 'Deutsch');
    setDeviceLanguage('ja');

    await leaveAndReturnToApp();

    expect(queryHeading('EINSTELLUNGEN')).toBeOnTheScreen();
  });

  test('keeps its override after a restart', async () => {
    await chooseSetting('Language', 'Deutsch');

    await restartApp();

    expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
  });

  test('follows the device again when the override is removed', async () => {
    await chooseSetting('Language', 'Deutsch');

    await chooseSetting('Sprache', 'Automatisch');

    expect(queryHeading('SETTINGS')).toBeOnTheScreen();
  });
});

test('counts and dates follow the language', async () => {
  setDeviceLanguage('ru');
  await seedLibrary(buildHighlights(5), [{ ...WALDEN, updatedAt: new Date(2027, 0, 3).getTime() }]);

  await launchApp();

  const countLabel = russian.common.highlightCount_many.replace('{{count, number}}', '5');
  expect(listLabels('book-row')[0]).toContain(`${countLabel}, 3 янв`);
});

describe('Settings', () => {
  beforeEach(() => launchSettings());

  test('turns the scanlines off', async () => {
    expect(queryScanlines()).toBeOnTheScreen();

    await pressControl('switch', 'Scanlines');

    expect(queryScanlines()).not.toBeOnTheScreen();
  });

  test('reverts a switch that cannot be stored', async () => {
    device.settingsStorage.writeError = new DiskFullError('No space is left for the settings.');

    await pressControl('switch', 'Include notes');

    expect(readToastTitle()).toBe('> DISK FULL');
    expect(screen.getByRole('switch', { name: 'Include notes' })).toBeChecked();
  });

  test('states that the app is offline', () => {
    expect(screen.getByText('QuoteROM works fully offline and sends no data.')).toBeOnTheScreen();
  });

  test('shows the text of a third-party license', async () => {
    const { name, license, text } = licenses[0]!;
    await pressButton('Third-party licences');

    await pressButton(`${name}, ${license}`);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  beforeEach(() => launchSettings([SIMPLIFY]));

  test.each([
    ['', true],
    ['delete', true],
    ['DELETE IT', true],
    [' DELETE ', false],
  ])('with %j typed has Delete disabled: %s', async (text, isDisabled) => {
    await pressButton('Delete all data');

    await typeText(CONFIRMATION_LABEL, text);

    expect(screen.getByRole('button', { name: 'Delete', disabled: isDisabled })).toBeOnTheScreen();
  });

  test('capitalizes what is typed', async () => {
    await pressButton('Delete all data');

    expect(getField(CONFIRMATION_LABEL)).toHaveProp('autoCapitalize', 'characters');
  });

  test('takes the same word in another language', async () => {
    await chooseSetting('Language', 'Deutsch');
    await pressButton(german.settings.deleteAll);

    await typeText(/DELETE/, 'DELETE');

    expect(getButton(german.common.delete)).toBeEnabled();
  });

  test('empties the Library', async () => {
    await deleteAllData();
    await openTab('Library');

    expect(queryHeading('NO BOOKS YET. PRESS SCAN TO BEGIN')).toBeOnTheScreen();
  });

  test('leaves no deleted text in the database file', async () => {
    expect(readDatabaseFile(device.database).includes(SIMPLIFY.text)).toBe(true);

    await deleteAllData();

    expect(readDatabaseFile(device.database).includes(SIMPLIFY.text)).toBe(false);
  });

  test('resets the settings', async () => {
    await pressControl('switch', 'Scanlines');

    await deleteAllData();

    expect(readSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('deletes earlier exports', async () => {
    await device.exporter.createFile('Walden.md');

    await deleteAllData();

    expect(listTemporaryFiles()).toEqual([]);
  });

  test('keeps rows and settings if its write fails', async () => {
    await pressControl('switch', 'Scanlines');
    device.sqlConnection.failStatements(/^COMMIT/);

    await deleteAllData();

    expect(readToastTitle()).toBe('> COULD NOT SAVE');
    expect(readHighlights()).toEqual([SIMPLIFY]);
    expect(readSettings().scanlines).toBe(false);
  });
});

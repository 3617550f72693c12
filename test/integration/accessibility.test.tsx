import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { VERSION_1_TEXT } from '../unit/backup/backupFixtures';
import { pressButton, selectText, typeText } from './support/actions';
import { launchApp } from './support/app';
import { device, seedSettings } from './support/device';
import {
  launchBookDetail,
  launchCamera,
  launchHighlightEdit,
  launchLibrary,
  launchOcrResult,
  launchSettings,
  openNoteSheet,
  pickBackup,
  saveSelection,
  searchLibrary,
} from './support/flows';
import { readHighlights, SIMPLIFY } from './support/library';
import { FIRST_SENTENCE } from './support/pages';
import {
  getButton,
  getLabel,
  PAGE_RANGE_MESSAGE,
  queryButton,
  queryScanlines,
  readToast,
} from './support/queries';
import { listAnnouncements, setReduceMotion } from './support/system';
import { advanceTime, runAndSettle } from './support/time';

const BLINK_PHASE_MS = 530;
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNGestureHandlerButton'];

function findVisibleElements(predicate: (element: ReactTestInstance) => boolean) {
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' && predicate(element) && !isHiddenFromAccessibility(element),
  );
}

function describeControl(element: ReactTestInstance) {
  const isTextInput = String(element.type) === 'TextInput';
  const role = element.props.role ?? element.props.accessibilityRole;
  // A text input has its role from the platform.
  return { role: isTextInput ? 'textbox' : role, label: getLabel(element) };
}

/** React Native's `Pressable` gives its view an `onClick` handler. */
function listControls() {
  return findVisibleElements(
    ({ type, props }) => NATIVE_CONTROL_TYPES.includes(String(type)) || 'onClick' in props,
  ).map(describeControl);
}

/** The number of distinct styles that the cursor has over two blink phases. */
async function countCursorStyles() {
  const styles = new Set<string>();
  for (let phase = 0; phase < 2; phase++) {
    await advanceTime(BLINK_PHASE_MS);
    styles.add(JSON.stringify(screen.getByText('_').props.style));
  }
  return styles.size;
}

test.each<[string, ...(() => unknown)[]]>([
  ['the empty Library', launchApp],
  ['the Library', () => launchLibrary([SIMPLIFY])],
  ['search results', () => launchLibrary([SIMPLIFY]), () => searchLibrary('l')],
  ['Book Detail', () => launchBookDetail([SIMPLIFY])],
  ['the book sheet', launchBookDetail, () => pressButton('Edit book')],
  [
    'a confirmation',
    launchBookDetail,
    () => pressButton('Edit book'),
    () => pressButton('Delete book'),
  ],
  ['Highlight Edit', () => launchHighlightEdit(SIMPLIFY)],
  ['Camera', launchBookDetail, () => pressButton('Scan into this book')],
  ['the denied camera', () => (device.camera.permission = 'denied'), launchCamera],
  ['the book picker', launchCamera, () => pressButton('Book: Walden')],
  ['OCR Result with a selection', launchOcrResult, () => selectText(FIRST_SENTENCE)],
  ['OCR Result with a toast and a badge', launchOcrResult, () => saveSelection(FIRST_SENTENCE)],
  ['sentence mode', () => seedSettings({ selectionMode: 'sentence' }), launchOcrResult],
  ['OCR Result without text', () => (device.textRecognizer.blocks = []), launchOcrResult],
  [
    'the saved list',
    launchOcrResult,
    () => saveSelection('woods'),
    () => saveSelection('life'),
    () => pressButton('2 saved'),
  ],
  ['the Note sheet', launchOcrResult, () => openNoteSheet(FIRST_SENTENCE)],
  ['the photo', launchOcrResult, () => pressButton('View photo')],
  ['Settings', launchSettings],
  ['the language sheet', launchSettings, () => pressButton(/^Language,/)],
  ['the restore sheet', launchSettings, () => pickBackup(VERSION_1_TEXT)],
  ['Delete all data', launchSettings, () => pressButton('Delete all data')],
  ['the licenses', launchSettings, () => pressButton('Third-party licences')],
])('every control of %s has a role and a label', async (_name, ...steps) => {
  for (const runStep of steps) await runStep();

  const controls = listControls();

  expect(controls.length).toBeGreaterThan(1);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});

test('the current tab is selected', async () => {
  await launchSettings();

  expect(screen.getByTestId('settings-tab')).toBeSelected();
  expect(screen.getByTestId('library-tab')).not.toBeSelected();
});

test('a sheet hides the screen below it from screen readers', async () => {
  await launchLibrary();

  await pressButton('+ New book');

  expect(queryButton(/^Walden,/)).not.toBeOnTheScreen();
});

test('the delete action of a card does what a swipe does', async () => {
  await launchBookDetail([SIMPLIFY]);
  const card = getButton(/Simplify/);
  expect(card).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

  await runAndSettle(() =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );

  expect(readHighlights()).toEqual([]);
  expect(readToast()).toEqual(['> DELETED', 'Undo']);
});

test('the scanlines ignore touches and screen readers', async () => {
  await launchApp();

  expect(queryScanlines()).toHaveStyle({ pointerEvents: 'none' });
  expect(isHiddenFromAccessibility(queryScanlines())).toBe(true);
});

describe('announcements', () => {
  beforeEach(() => launchOcrResult());

  test('include PROCESSING', () => {
    expect(listAnnouncements()).toEqual(['PROCESSING…']);
  });

  test('include a toast with its detail and action', async () => {
    await saveSelection(FIRST_SENTENCE);

    expect(listAnnouncements().at(-1)).toBe('SAVED. Walden. Edit');
  });

  test('include an inline error', async () => {
    await typeText('Page', '0');

    expect(listAnnouncements().at(-1)).toBe(PAGE_RANGE_MESSAGE);
  });
});

describe('reduce motion', () => {
  test('at launch keeps the cursor from blinking', async () => {
    await setReduceMotion(true);

    await launchApp();

    expect(await countCursorStyles()).toBe(1);
  });

  test('stops a blinking cursor live', async () => {
    await launchApp();
    expect(await countCursorStyles()).toBe(2);

    await setReduceMotion(true);

    expect(await countCursorStyles()).toBe(1);
  });

  test('removes the sweep line live', async () => {
    device.textRecognizer.gate.holdCalls();
    await launchOcrResult();
    expect(screen.getByTestId('sweep-line')).toBeOnTheScreen();

    await setReduceMotion(true);

    expect(screen.queryByTestId('sweep-line')).not.toBeOnTheScreen();
  });
});

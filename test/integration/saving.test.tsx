import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildHighlight, EMMA, WALDEN } from '../support/records';
import { pressButton, selectRange, selectText, typeText } from './support/actions';
import { device, listTemporaryFiles } from './support/device';
import { launchOcrResult, openNoteSheet, saveSelection } from './support/flows';
import { NOW, readBooks, readHighlights } from './support/library';
import { createBlocks, FIRST_SENTENCE, PAGE_TEXT, SECOND_SENTENCE } from './support/pages';
import {
  getButton,
  getField,
  getLabel,
  queryButton,
  queryHeading,
  readToast,
  readToastTitle,
} from './support/queries';
import { setNativeSelection } from './support/system';

describe('a selection', () => {
  beforeEach(() => launchOcrResult());

  test('adds Save and Save + Note to Save page', async () => {
    expect(queryButton('Save')).not.toBeOnTheScreen();
    expect(queryButton('Save + Note')).not.toBeOnTheScreen();

    await selectText(FIRST_SENTENCE);

    expect(screen.getAllByRole('button', { name: /^Save/ }).map(getLabel).sort()).toEqual([
      'Save',
      'Save + Note',
      'Save page',
    ]);
  });

  test('of only whitespace cannot be saved', async () => {
    await selectText('\n\n');

    expect(queryButton('Save')).not.toBeOnTheScreen();
  });

  test('is saved trimmed', async () => {
    await saveSelection(` ${SECOND_SENTENCE}\n`);

    expect(readHighlights()).toMatchObject([
      { kind: 'selection', text: SECOND_SENTENCE, bookId: WALDEN.id, page: null },
    ]);
  });

  test('that was dragged backwards is saved', async () => {
    await selectRange(FIRST_SENTENCE.length, 0);
    await pressButton('Save');

    expect(readHighlights()).toMatchObject([{ text: FIRST_SENTENCE }]);
  });

  test('is cleared by its save, with the native handles', async () => {
    await saveSelection(FIRST_SENTENCE);

    expect(queryButton('Save')).not.toBeOnTheScreen();
    expect(setNativeSelection).toHaveBeenLastCalledWith(
      FIRST_SENTENCE.length,
      FIRST_SENTENCE.length,
    );
  });

  test('is confirmed with its book and page', async () => {
    await typeText('Page', '42');

    await saveSelection(FIRST_SENTENCE);

    expect(readToast()).toEqual(['> SAVED', 'Walden · p. 42', 'Edit']);
  });

  test('is recorded as activity of its book', async () => {
    await saveSelection(FIRST_SENTENCE);

    expect(readBooks().find(({ id }) => id === WALDEN.id)?.updatedAt).toBeGreaterThan(NOW);
  });

  test('is made in a text view that opens no keyboard', () => {
    const expectedProps =
      Platform.OS === 'ios' ? { editable: false } : { showSoftInputOnFocus: false };

    expect(getField('Recognised text').props).toMatchObject(expectedProps);
  });
});

describe('duplicates', () => {
  test.each([
    ['the same text in the same book', { text: FIRST_SENTENCE }, '> DUPLICATE SAVED'],
    ['the same text in another book', { text: FIRST_SENTENCE, bookId: EMMA.id }, '> SAVED'],
    ['the text in another case', { text: FIRST_SENTENCE.toUpperCase() }, '> SAVED'],
  ])('a save beside %s is stored and shows its toast', async (_name, fields, toastTitle) => {
    await launchOcrResult([buildHighlight('existing', fields)]);

    await saveSelection(FIRST_SENTENCE);

    expect(readToastTitle()).toBe(toastTitle);
    expect(readHighlights()).toHaveLength(2);
  });

  test('include Save page', async () => {
    await launchOcrResult([buildHighlight('existing', { text: PAGE_TEXT })]);

    await pressButton('Save page');

    expect(readToastTitle()).toBe('> DUPLICATE SAVED');
  });
});

test('a page above the text limit is refused with the limit, not truncated', async () => {
  device.textRecognizer.blocks = createBlocks('word '.repeat(4001));
  await launchOcrResult();

  await pressButton('Save page');

  expect(readToast()).toEqual(['> PASSAGE TOO LONG', expect.stringContaining('20,000')]);
  expect(readHighlights()).toEqual([]);
});

describe('the Note sheet', () => {
  beforeEach(async () => {
    await launchOcrResult();
    await openNoteSheet(SECOND_SENTENCE);
  });

  test('shows the excerpt', () => {
    expect(screen.getByText(SECOND_SENTENCE)).toBeOnTheScreen();
  });

  test('cancels without asking or saving, and keeps the selection', async () => {
    await typeText('Note', 'key idea');

    await pressButton('Cancel');

    expect(queryButton('Save + Note')).toBeOnTheScreen();
    expect(readHighlights()).toEqual([]);
  });

  test('asks before its backdrop discards a note', async () => {
    await typeText('Note', 'key idea');

    await pressButton('Close');

    expect(queryHeading('DISCARD CHANGES?')).toBeOnTheScreen();
  });

  test('names the limit of a long note and disables Save', async () => {
    await typeText('Note', 'x'.repeat(5001));

    expect(screen.getByText('Use at most 5,000 characters.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('correcting a saved highlight', () => {
  beforeEach(async () => {
    await launchOcrResult();
    await saveSelection(FIRST_SENTENCE);
  });

  test.each(['Edit', '1 saved'])('through "%s" returns to OCR Result', async (buttonName) => {
    await pressButton(buttonName);
    await typeText('Excerpt', 'I went to the woods.');
    await pressButton('Save');

    expect(readHighlights()).toMatchObject([{ text: 'I went to the woods.' }]);
    expect(queryButton('Save page')).toBeOnTheScreen();
  });

  test('starts from a list if there are several', async () => {
    await saveSelection(SECOND_SENTENCE);

    await pressButton('2 saved');
    await pressButton(/^Our life/);

    expect(getField('Excerpt')).toHaveDisplayValue(SECOND_SENTENCE);
  });

  test('has the photo at hand', async () => {
    await pressButton('Edit');
    await pressButton('View photo');

    expect(screen.getByRole('img', { name: 'Photo' })).toHaveProp('source', {
      uri: listTemporaryFiles()[0],
    });
  });

  test('has no photo once OCR Result has closed', async () => {
    await pressButton('Done');
    await pressButton('Edit');

    expect(getField('Excerpt')).toHaveDisplayValue(FIRST_SENTENCE);
    expect(queryButton('View photo')).not.toBeOnTheScreen();
  });

  test('by deleting it removes the badge', async () => {
    await pressButton('Edit');
    await pressButton('Delete highlight');

    expect(queryButton('Save page')).toBeOnTheScreen();
    expect(queryButton('1 saved')).not.toBeOnTheScreen();
  });
});

test('the thumbnail opens a photo that zooms', async () => {
  await launchOcrResult();
  await pressButton('View photo');

  await pressButton('Zoom in');

  expect(screen.getByTestId('zoomable-photo')).toHaveAnimatedStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 1.6 }],
  });
});

import { screen } from '@testing-library/react-native';

import { blurField, pressButton, typeText } from './support/actions';
import { device } from './support/device';
import { launchOcrResult, saveSelection } from './support/flows';
import { readHighlights, readPages } from './support/library';
import { FIRST_SENTENCE, PAGE_91, SECOND_SENTENCE } from './support/pages';
import { getField, PAGE_RANGE_MESSAGE, readToast, readToastTitle } from './support/queries';

const DETECTED_PAGE_LABEL = 'Page, detected from the photo';

describe('a typed page', () => {
  beforeEach(() => launchOcrResult());

  test('replaces the content of the field, which focus selects', () => {
    expect(getField('Page')).toHaveProp('selectTextOnFocus', true);
  });

  test.each(['０４２', ' 42 '])('%j is saved as 42', async (text) => {
    await typeText('Page', text);
    await pressButton('Save page');

    expect(readPages()).toEqual([42]);
  });

  test.each(['0', '4.5', 'xii', '100000'])('%j names the range and blocks saving', async (text) => {
    await typeText('Page', text);
    await pressButton('Save page');

    expect(screen.getByRole('alert', { name: PAGE_RANGE_MESSAGE })).toBeOnTheScreen();
    expect(readHighlights()).toEqual([]);
  });

  test('is not carried over to the next capture', async () => {
    await typeText('Page', '42');
    await pressButton('Done');
    await pressButton('Capture page');

    expect(getField('Page')).toHaveDisplayValue('');
  });
});

describe('a highlight that was saved without a page', () => {
  beforeEach(async () => {
    await launchOcrResult();
    await saveSelection(FIRST_SENTENCE);
  });

  test('is not written per keystroke', async () => {
    await typeText('Page', '4');

    expect(readPages()).toEqual([null]);
  });

  test.each([
    ['blur', () => blurField('Page')],
    ['the next save', () => saveSelection(SECOND_SENTENCE)],
    ['Done', () => pressButton('Done')],
    ['Retake', () => pressButton('Retake')],
  ])('takes the typed page on %s', async (_name, commitField) => {
    await typeText('Page', '42');

    await commitField();

    expect(readPages()[0]).toBe(42);
  });

  test('records the new page as an update', async () => {
    await typeText('Page', '42');
    const commitTime = Date.now();

    await blurField('Page');

    expect(readHighlights()).toMatchObject([{ updatedAt: commitTime }]);
  });

  test('never takes an invalid page', async () => {
    await typeText('Page', '4.5');
    await blurField('Page');
    await pressButton('Done');

    expect(readPages()).toEqual([null]);
  });

  test('never takes the page of a later capture', async () => {
    await pressButton('Done');
    await pressButton('Capture page');
    await typeText('Page', '42');
    await pressButton('Save page');

    expect(readPages()).toEqual([null, 42]);
  });

  test('takes the page at the next commit after a full disk', async () => {
    await typeText('Page', '42');
    device.sqlConnection.fillDisk();
    await blurField('Page');
    expect(readToastTitle()).toBe('> DISK FULL');

    device.sqlConnection.clearFailure();
    await pressButton('Done');

    expect(readPages()).toEqual([42]);
  });
});

describe('changing the page after a save', () => {
  beforeEach(async () => {
    await launchOcrResult();
    await typeText('Page', '42');
    await saveSelection(FIRST_SENTENCE);
    await typeText('Page', '43');
    await blurField('Page');
  });

  test('only offers to replace the saved page', () => {
    expect(readToast()).toEqual(['> PAGE CHANGED', 'Apply to 1 saved']);
    expect(readPages()).toEqual([42]);
  });

  test('replaces it when the offer is accepted', async () => {
    await pressButton('Apply to 1 saved');

    expect(readPages()).toEqual([43]);
  });

  test('applies to the next save, whose toast ends the offer', async () => {
    await saveSelection(SECOND_SENTENCE);

    expect(readToast()).toEqual(['> SAVED', 'Walden · p. 43', 'Edit']);
    expect(readPages()).toEqual([42, 43]);
  });
});

describe('a detected page', () => {
  beforeEach(async () => {
    device.textRecognizer.blocks = PAGE_91;
    await launchOcrResult();
  });

  test('fills the field and is marked', () => {
    expect(getField(DETECTED_PAGE_LABEL)).toHaveDisplayValue('91');
    expect(screen.getByText('Detected', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('is saved with a highlight', async () => {
    await saveSelection('Still we live meanly');

    expect(readPages()).toEqual([91]);
  });

  test('loses its mark when it is corrected', async () => {
    await typeText(DETECTED_PAGE_LABEL, '97');

    expect(getField('Page')).toHaveDisplayValue('97');
    expect(screen.queryByText('Detected', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('never changes a saved highlight', async () => {
    await saveSelection('Still we live meanly');
    await pressButton('Edit');
    await typeText('Page', '');
    await pressButton('Save');

    await saveSelection('Like pygmies');
    await pressButton('Done');

    expect(readPages()).toEqual([null, 91]);
  });
});

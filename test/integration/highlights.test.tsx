import { screen } from '@testing-library/react-native';

import { buildHighlight, EMMA } from '../support/records';
import { pressButton, typeText } from './support/actions';
import { device } from './support/device';
import { readSharedText } from './support/exports';
import { launchBookDetail, launchHighlightEdit, pickBook } from './support/flows';
import { NOW, readHighlights, readPages, SIMPLIFY } from './support/library';
import { SECOND_SENTENCE } from './support/pages';
import {
  getField,
  listLabels,
  PAGE_RANGE_MESSAGE,
  queryHeading,
  readToast,
  readToastTitle,
} from './support/queries';

const DETAIL = buildHighlight('detail', { text: SECOND_SENTENCE, note: 'key idea', page: 12 });

const MIXED_HIGHLIGHTS = [
  buildHighlight('a', { text: 'Text old.', createdAt: 1 }),
  buildHighlight('b', { text: 'Text 100.', page: 100, createdAt: 2 }),
  buildHighlight('d', { text: 'Text 9 early.', page: 9, createdAt: 3 }),
  buildHighlight('c', { text: 'Text 9 late.', page: 9, createdAt: 4 }),
  buildHighlight('e', { text: 'Text new.', createdAt: 5 }),
];

describe('Book Detail', () => {
  test('lists numbered highlights by page, and then the others newest first', async () => {
    await launchBookDetail(MIXED_HIGHLIGHTS);

    expect(screen.getAllByText(/^Text /).map((text) => text.props.children)).toEqual([
      'Text 9 early.',
      'Text 9 late.',
      'Text 100.',
      'Text new.',
      'Text old.',
    ]);
  });

  test('exports unnumbered highlights oldest first', async () => {
    await launchBookDetail(MIXED_HIGHLIGHTS);

    await pressButton('Export Markdown');

    expect(readSharedText().match(/(?<=^> ).*/gm)).toEqual([
      'Text 9 early.',
      'Text 9 late.',
      'Text 100.',
      'Text old.',
      'Text new.',
    ]);
  });

  test.each([
    ['PAGE ORDER', DETAIL],
    ['NEWEST FIRST', SIMPLIFY],
  ])('names its order as %s', async (orderName, highlight) => {
    await launchBookDetail([highlight]);

    expect(screen.getByText(`1 HIGHLIGHT · ${orderName}`)).toBeOnTheScreen();
  });

  test('limits an excerpt to six lines', async () => {
    await launchBookDetail([SIMPLIFY]);

    expect(screen.getByText(SIMPLIFY.text)).toHaveProp('numberOfLines', 6);
  });

  test('shows the empty state of a book without highlights', async () => {
    await launchBookDetail();

    expect(screen.getByText('> NO HIGHLIGHTS_')).toBeOnTheScreen();
  });
});

describe('Highlight Edit', () => {
  beforeEach(() => launchHighlightEdit(DETAIL));

  test('saves the excerpt, note and page, and returns to the updated list', async () => {
    await typeText('Excerpt', 'Our life is short.');
    await typeText('Note', 'new idea');
    await typeText('Page', '13');
    await pressButton('Save');

    expect(listLabels('highlight-card')).toEqual([
      expect.stringMatching(/^p. 13, Our life is short., new idea,/),
    ]);
  });

  test('removes the page when its field is cleared', async () => {
    await typeText('Page', '');
    await pressButton('Save');

    expect(readPages()).toEqual([null]);
  });

  test('moves the highlight to another book', async () => {
    await pressButton('Book: Walden');
    await pickBook('Emma');
    await pressButton('Save');

    expect(queryHeading('NO HIGHLIGHTS')).toBeOnTheScreen();
    expect(readHighlights()).toMatchObject([{ id: DETAIL.id, bookId: EMMA.id }]);
  });

  test('records an edit as activity of the highlight and its book', async () => {
    await typeText('Note', 'new idea');
    await pressButton('Save');
    await pressButton('Back');

    expect(readHighlights()[0]?.updatedAt).toBeGreaterThan(NOW);
    expect(listLabels('book-row')[0]).toBe('Walden, H. Thoreau, 1 highlight, Today');
  });

  test('writes nothing if nothing changed', async () => {
    await pressButton('Save');

    expect(readHighlights()).toEqual([DETAIL]);
  });

  test.each([
    ['a blank excerpt', 'Excerpt', '  ', 'This cannot be empty.'],
    ['a long excerpt', 'Excerpt', 'x'.repeat(20_001), 'Use at most 20,000 characters.'],
    ['a long note', 'Note', 'x'.repeat(5_001), 'Use at most 5,000 characters.'],
    ['an invalid page', 'Page', 'xii', PAGE_RANGE_MESSAGE],
  ])('refuses %s with the reason', async (_name, label, text, message) => {
    await typeText(label, text);
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();

    await pressButton('Save');

    expect(readToast()).toEqual(['> COULD NOT SAVE', message]);
    expect(readHighlights()).toEqual([DETAIL]);
  });

  test('turns autocorrect off in the excerpt', () => {
    expect(getField('Excerpt')).toHaveProp('autoCorrect', false);
  });

  test('asks before it leaves unsaved edits, and can keep them', async () => {
    await typeText('Note', 'unsaved');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getField('Note')).toHaveDisplayValue('unsaved');
  });

  test('leaves without saving after Discard', async () => {
    await typeText('Note', 'unsaved');

    await pressButton('Back');
    await pressButton('Discard');

    expect(queryHeading('Walden')).toBeOnTheScreen();
    expect(readHighlights()).toEqual([DETAIL]);
  });

  test('deletes a highlight with unsaved edits without asking', async () => {
    await typeText('Note', 'unsaved');

    await pressButton('Delete highlight');

    expect(queryHeading('NO HIGHLIGHTS')).toBeOnTheScreen();
  });

  test('copies the passage with its citation', async () => {
    await pressButton('Copy with citation');

    expect(device.clipboard.copyText).toHaveBeenCalledWith(
      `“${SECOND_SENTENCE}”\n— H. Thoreau, Walden, p. 12`,
    );
    expect(readToastTitle()).toBe('> COPIED');
  });

  test('reports a failed copy', async () => {
    device.clipboard.copyText.mockRejectedValue(new Error('The clipboard is unavailable.'));

    await pressButton('Copy with citation');

    expect(readToastTitle()).toBe('> COULD NOT COPY');
  });
});

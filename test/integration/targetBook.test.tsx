import { screen } from '@testing-library/react-native';

import { buildBook, EMMA, WALDEN } from '../support/records';
import { openTab, pressButton, typeText } from './support/actions';
import { restartApp } from './support/app';
import { seedSettings } from './support/device';
import {
  createBook,
  deleteBook,
  launchBookDetail,
  launchCamera,
  launchLibrary,
  launchOcrResult,
  openNoteSheet,
  pickBook,
  saveSelection,
} from './support/flows';
import { readHighlights, seedLibrary } from './support/library';
import { FIRST_SENTENCE, SECOND_SENTENCE } from './support/pages';
import { getLabel, queryButton, readToast } from './support/queries';

describe('the target book', () => {
  test('is a book that was just created', async () => {
    await launchLibrary();
    await createBook('Beowulf', '');

    await openTab('Scan');

    expect(queryButton('Book: Beowulf')).toBeOnTheScreen();
  });

  test('is the book of "Scan into this book"', async () => {
    seedSettings({ lastBookId: EMMA.id });
    await launchBookDetail();

    await pressButton('Scan into this book');

    expect(queryButton('Book: Walden')).toBeOnTheScreen();
  });

  test('is changed with the chip, and remembered', async () => {
    await launchCamera();
    await pressButton('Book: Walden');
    await pickBook('Emma');

    await restartApp();

    expect(queryButton('Book: Emma')).toBeOnTheScreen();
  });

  test('is unset after the book was deleted', async () => {
    seedSettings({ lastBookId: WALDEN.id });
    await launchBookDetail();
    await deleteBook();

    await openTab('Scan');

    expect(queryButton('Choose book')).toBeOnTheScreen();
  });

  test('is found by filtering a long list', async () => {
    const otherBooks = Array.from({ length: 7 }, (_, index) => buildBook(`other-${index}`));
    await seedLibrary([], otherBooks);
    await launchCamera();
    await pressButton('Book: Walden');

    await typeText('Filter by title or author', 'austen');

    expect(screen.getAllByRole('radio').map(getLabel)).toEqual(['Emma, J. Austen']);
  });
});

describe('a save without a book', () => {
  beforeEach(async () => {
    await launchLibrary();
    await openTab('Scan');
    await pressButton('Capture page');
  });

  test('completes after a book is picked', async () => {
    await saveSelection(FIRST_SENTENCE);
    await pickBook('Emma');

    expect(readHighlights()).toMatchObject([{ text: FIRST_SENTENCE, bookId: EMMA.id }]);
    expect(queryButton('Book: Emma')).toBeOnTheScreen();
  });

  test('completes after a book is created in the picker', async () => {
    await pressButton('Save page');
    await createBook('Beowulf', '');

    expect(readToast()).toEqual(['> SAVED', 'Beowulf', 'Edit']);
    expect(queryButton('Book: Beowulf')).toBeOnTheScreen();
  });

  test('uses an existing book without navigating', async () => {
    await pressButton('Save page');
    await createBook('emma', 'j. austen');
    await pressButton('Use existing book');

    expect(readHighlights()).toMatchObject([{ bookId: EMMA.id }]);
    expect(queryButton('Save page')).toBeOnTheScreen();
  });

  test('continues to the Note sheet', async () => {
    await openNoteSheet(FIRST_SENTENCE);
    await pickBook('Emma');
    await typeText('Note', 'key idea');
    await pressButton('Save');

    expect(readHighlights()).toMatchObject([{ bookId: EMMA.id, note: 'key idea' }]);
  });

  test('keeps the selection if the picker is closed', async () => {
    await saveSelection(FIRST_SENTENCE);
    await pressButton('Close');

    expect(queryButton('Save')).toBeOnTheScreen();
    expect(readHighlights()).toEqual([]);
  });
});

describe('changing the book after a save', () => {
  beforeEach(async () => {
    await launchOcrResult();
    await saveSelection(FIRST_SENTENCE);
    await pressButton('Book: Walden');
    await pickBook('Emma');
  });

  test('only offers to move the saved highlights', () => {
    expect(readToast()).toEqual(['> BOOK CHANGED', 'Move 1 saved']);
    expect(readHighlights()).toMatchObject([{ bookId: WALDEN.id }]);
  });

  test('moves them when the offer is accepted', async () => {
    await pressButton('Move 1 saved');

    expect(readHighlights()).toMatchObject([{ bookId: EMMA.id }]);
  });

  test('ends the offer with the next save', async () => {
    await saveSelection(SECOND_SENTENCE);

    expect(readToast()).toEqual(['> SAVED', 'Emma', 'Edit']);
    expect(readHighlights()).toMatchObject([{ bookId: WALDEN.id }, { bookId: EMMA.id }]);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildBook, buildHighlights, EMMA, WALDEN } from '../support/records';
import { pressButton, typeText } from './support/actions';
import { launchApp } from './support/app';
import { createBook, launchBookDetail, launchLibrary, submitBookForm } from './support/flows';
import { BADLY_DONE, readBooks, seedLibrary, SIMPLIFY } from './support/library';
import { getField, listLabels, queryButton, queryHeading } from './support/queries';
import { runAndSettle } from './support/time';

const DUPLICATE_NOTICE = 'This book is already in your library.';

describe('the Library', () => {
  test('lists books by most recent activity, with count and date', async () => {
    const yesterday = new Date(2027, 0, 9, 23).getTime();
    const lastYear = new Date(2026, 5, 3).getTime();
    await seedLibrary(buildHighlights(2), [
      { ...WALDEN, updatedAt: lastYear },
      { ...EMMA, updatedAt: yesterday },
    ]);

    await launchApp();

    expect(listLabels('book-row')).toEqual([
      'Emma, J. Austen, 0 highlights, Yesterday',
      'Walden, H. Thoreau, 2 highlights, 3 Jun 2026',
    ]);
  });

  test('opens the camera from its empty state', async () => {
    await launchApp();

    await runAndSettle(() => fireEvent.press(screen.getByTestId('empty-library-scan-button')));

    expect(queryButton('Capture page')).toBeOnTheScreen();
  });
});

describe('a new book', () => {
  test('is stored trimmed, and its author is optional', async () => {
    await launchApp();

    await createBook('  Beowulf ', '');

    expect(readBooks()).toMatchObject([{ title: 'Beowulf', author: '' }]);
  });

  test.each([
    ['a blank title', '   ', '', 'This cannot be empty.'],
    ['a long title', 'x'.repeat(201), '', 'Use at most 200 characters.'],
    ['a long author', 'Walden', 'x'.repeat(201), 'Use at most 200 characters.'],
  ])('with %s shows the reason and truncates nothing', async (_name, title, author, message) => {
    await launchApp();

    await createBook(title, author);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(getField('Title')).toHaveDisplayValue(title, { normalizer: (text) => text });
    expect(readBooks()).toEqual([]);
  });

  test.each([
    ['Émile', 'émile'],
    ['Война', 'ВОЙНА'],
    ['Café'.normalize('NFC'), 'Café'.normalize('NFD')],
    ['War and Peace', 'War  and  Peace'],
  ])('is a duplicate of %j when titled %j', async (existingTitle, typedTitle) => {
    await seedLibrary([], [buildBook('existing', { title: existingTitle, author: '' })]);
    await launchApp();

    await createBook(typedTitle, '');

    expect(screen.getByText(DUPLICATE_NOTICE)).toBeOnTheScreen();
    expect(readBooks()).toHaveLength(1);
  });

  test.each([
    ['Résumé', ''],
    ['Resume', 'D. Parker'],
  ])('differs from "Resume" without an author when it is %j by %j', async (title, author) => {
    await seedLibrary([], [buildBook('existing', { title: 'Resume', author: '' })]);
    await launchApp();

    await createBook(title, author);

    expect(listLabels('book-row')).toHaveLength(2);
  });

  test('that exists offers to open the existing one', async () => {
    await launchLibrary([SIMPLIFY]);
    await createBook('walden', 'h. thoreau');

    await pressButton('Open existing book');

    expect(screen.getByText(SIMPLIFY.text)).toBeOnTheScreen();
  });

  test('can be saved once its duplicate title is corrected', async () => {
    await launchLibrary();
    await createBook('Walden', 'H. Thoreau');

    await submitBookForm('Walking', 'H. Thoreau');

    expect(queryButton(/^Walking,/)).toBeOnTheScreen();
  });
});

describe('editing a book', () => {
  beforeEach(async () => {
    await launchBookDetail([...buildHighlights(5), BADLY_DONE]);
    await pressButton('Edit book');
  });

  test('renames it in Book Detail and in the Library', async () => {
    await submitBookForm('Walking', 'Thoreau');

    expect(queryHeading('Walking')).toBeOnTheScreen();
    await pressButton('Back');
    expect(queryButton(/^Walking, Thoreau, 5 highlights/)).toBeOnTheScreen();
  });

  test('may change only the case of its title', async () => {
    await submitBookForm('WALDEN', 'H. Thoreau');

    expect(queryHeading('WALDEN')).toBeOnTheScreen();
  });

  test('offers to open the book that a rename collides with', async () => {
    await submitBookForm('Emma', 'J. Austen');
    await pressButton('Open existing book');

    expect(screen.getByText(BADLY_DONE.text)).toBeOnTheScreen();
    expect(readBooks()).toEqual([EMMA, WALDEN]);
  });

  test('names the highlight count before it deletes', async () => {
    await pressButton('Delete book');

    expect(screen.getByText(/^“Walden” and its 5 highlights will be deleted/)).toBeOnTheScreen();
  });

  test('deletes nothing if the confirmation is canceled', async () => {
    await pressButton('Delete book');
    await pressButton('Cancel');

    expect(queryHeading('EDIT BOOK')).toBeOnTheScreen();
    expect(readBooks()).toEqual([EMMA, WALDEN]);
  });
});

describe('closing the book sheet', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('+ New book');
  });

  test('asks nothing if nothing was typed', async () => {
    await pressButton('Cancel');

    expect(queryHeading('LIBRARY')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Close'])(
    'with %s asks first, and can keep the text',
    async (buttonName) => {
      await typeText('Title', 'Wald');

      await pressButton(buttonName);
      await pressButton('Keep editing');

      expect(getField('Title')).toHaveDisplayValue('Wald');
    },
  );

  test('with Discard stores nothing', async () => {
    await typeText('Title', 'Wald');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(queryHeading('LIBRARY')).toBeOnTheScreen();
    expect(readBooks()).toEqual([]);
  });
});

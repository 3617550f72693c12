import { fireEvent, screen } from '@testing-library/react-native';

import { SEARCH_PAGE_SIZE } from '@/data/queries/search';

import { buildHighlight, buildHighlights } from '../support/records';
import { pressButton, typeText } from './support/actions';
import { device } from './support/device';
import { launchLibrary, searchLibrary } from './support/flows';
import { BADLY_DONE, SIMPLIFY } from './support/library';
import { listLabels, queryHeading } from './support/queries';
import { runAndSettle } from './support/time';

const HIGHLIGHTS = [
  SIMPLIFY,
  BADLY_DONE,
  buildHighlight('pond', { text: 'A café by Walden pond.', note: 'on solitude', page: 7 }),
];
const POND_LABEL = 'Walden, p. 7, A café by Walden pond.';

describe('a search', () => {
  beforeEach(() => launchLibrary(HIGHLIGHTS));

  test.each(['emm', 'AUSTEN'])('for %j finds a book by title or author', async (text) => {
    await searchLibrary(text);

    expect(listLabels('book-row')).toEqual([expect.stringMatching(/^Emma,/)]);
  });

  test('lists books before highlights', async () => {
    await searchLibrary('walden');

    expect(screen.getAllByText(/^(BOOKS|HIGHLIGHTS) ·/).map((text) => text.props.children)).toEqual(
      ['BOOKS · 1', 'HIGHLIGHTS · 1'],
    );
  });

  test('finds several words in any order, and shows book and page', async () => {
    await searchLibrary('pond cafe');

    expect(listLabels('search-hit')).toEqual([POND_LABEL]);
  });

  test('marks the match as it was saved', async () => {
    await searchLibrary('CAFE');

    expect(screen.getByTestId('search-match')).toHaveTextContent('café');
  });

  test('finds a note', async () => {
    await searchLibrary('solitude');

    expect(listLabels('search-hit')).toEqual([`${POND_LABEL}, on solitude`]);
  });

  test('without a match says so', async () => {
    await searchLibrary('whale');

    expect(queryHeading('NO MATCHES')).toBeOnTheScreen();
  });

  test('that is cleared returns to all books', async () => {
    await searchLibrary('whale');

    await pressButton('Clear search');

    expect(listLabels('book-row')).toHaveLength(2);
  });

  test('opens a highlight, and shows its edit on return', async () => {
    await searchLibrary('badly');

    await pressButton(/Badly done/);
    await typeText('Excerpt', 'Badly done, Emma.');
    await pressButton('Save');

    expect(listLabels('search-hit')).toEqual(['Emma, Badly done, Emma.']);
  });

  test('keeps the previous result while the next one is pending', async () => {
    await searchLibrary('pond');
    device.sqlConnection.holdStatements(/searchEntries/);

    await searchLibrary('badly');

    expect(listLabels('search-hit')).toEqual([POND_LABEL]);
    expect(screen.getByTestId('search-match')).toHaveTextContent('pond');
  });

  test('never replaces a newer result with a slow older one', async () => {
    await searchLibrary('pond');
    device.sqlConnection.holdStatements(/searchEntries/);
    await searchLibrary('simplify');
    await searchLibrary('badly');

    await runAndSettle(() => device.sqlConnection.releaseStatements());

    expect(listLabels('search-hit')).toEqual(['Emma, Badly done.']);
  });
});

describe('a long result list', () => {
  const highlightCount = SEARCH_PAGE_SIZE + 5;
  const oldestLabel = 'Walden, Passage 0.';

  /** FlashList's Jest setup measures each row as 100 high, in a viewport of 900. */
  function scrollToRow(rowIndex: number) {
    const nativeEvent = {
      contentOffset: { x: 0, y: rowIndex * 100 - 800 },
      layoutMeasurement: { width: 400, height: 900 },
      contentSize: { width: 400, height: (rowIndex + 1) * 100 },
    };
    return runAndSettle(() =>
      fireEvent.scroll(screen.getByTestId('search-results'), { nativeEvent }),
    );
  }

  beforeEach(async () => {
    await launchLibrary(
      Array.from({ length: highlightCount }, (_, index) =>
        buildHighlight(`passage-${index}`, { text: `Passage ${index}.`, createdAt: index }),
      ),
    );
    await searchLibrary('passage');
  });

  test('counts every match but renders only the first rows', () => {
    expect(queryHeading(`HIGHLIGHTS · ${highlightCount}`)).toBeOnTheScreen();
    expect(listLabels('search-hit').length).toBeLessThan(SEARCH_PAGE_SIZE);
  });

  test('loads the next page at the end of the first', async () => {
    await scrollToRow(SEARCH_PAGE_SIZE);
    await scrollToRow(highlightCount);

    expect(listLabels('search-hit')).toContain(oldestLabel);
  });
});

test('a count above 1,000 matches is shown as a lower bound', async () => {
  await launchLibrary(buildHighlights(1_001, { text: 'A quiet pond.' }));

  await searchLibrary('pond');

  expect(queryHeading('HIGHLIGHTS · 1,000+')).toBeOnTheScreen();
});

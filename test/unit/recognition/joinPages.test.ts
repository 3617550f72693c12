import type { PageAnalysis } from '@/features/recognition/analyzePage';
import { joinPages } from '@/features/recognition/joinPages';

function createAnalysis(mainText: string, footnoteText = ''): PageAnalysis {
  const bodyText = `${mainText}\n\n${footnoteText}`.trim();
  return { text: `HEADER\n\n${bodyText}`, bodyText, pageNumber: null, mainText, footnoteText };
}

test('no pages give no text', () => {
  expect(joinPages([])).toEqual({ text: '', segments: [] });
});

test('one page gives its whole text', () => {
  const page = createAnalysis('Body.', '1 Note.');
  expect(joinPages([page])).toEqual({
    text: page.text,
    segments: [{ start: 0, end: page.text.length, pageIndex: 0 }],
  });
});

test.each([
  ['mends a word', 'the old har-', 'bour wall.', 'the old harbour wall.'],
  ['mends a sentence', 'We came to', 'the wall.', 'We came to the wall.'],
  ['mends a sentence before a name', 'We came to', 'London.', 'We came to London.'],
  ['mends a sentence after an abbreviation', 'We met Dr.', 'Hale.', 'We met Dr. Hale.'],
  ['starts a paragraph after a sentence', 'We left.”', 'It rained.', 'We left.”\n\nIt rained.'],
  [
    'starts a paragraph at a heading',
    'The end',
    'Tides\n\nIt rained.',
    'The end\n\nTides\n\nIt rained.',
  ],
])('%s', (_name, first, second, expected) => {
  expect(joinPages([createAnalysis(first), createAnalysis(second)]).text).toBe(expected);
});

test('moves the footnotes to the end, in page order', () => {
  const pages = [createAnalysis('We came to', '1 First'), createAnalysis('the wall.', '2 Second.')];
  expect(joinPages(pages).text).toBe('We came to the wall.\n\n1 First\n\n2 Second.');
});

test('mends a footnote that runs over the page', () => {
  const pages = [createAnalysis('One.', '1 See the har-'), createAnalysis('Two.', 'bour log.')];
  expect(joinPages(pages).text).toBe('One.\n\nTwo.\n\n1 See the harbour log.');
});

test('attributes every character to its page', () => {
  const pages = [
    createAnalysis('old har-', '1 Note.'),
    createAnalysis(''),
    createAnalysis('bour.'),
  ];
  const { text, segments } = joinPages(pages);
  expect(segments.map(({ start, end, pageIndex }) => [text.slice(start, end), pageIndex])).toEqual([
    ['old har', 0],
    ['bour.\n\n', 2],
    ['1 Note.', 0],
  ]);
});

import fc from 'fast-check';

import { analyzePage } from '@/features/recognition/analyzePage';
import type { RecognitionResult, RecognizedBlock } from '@/services/TextRecognizer';

import {
  BODY_TOP,
  createBlock,
  createPage,
  createParagraph,
  listWordRuns,
  PITCH,
  rotatePage,
  splitIntoLineBlocks,
  transformPage,
} from './layouts';

const LEFT_COLUMN = { left: 100, width: 380 };
const RIGHT_COLUMN = { left: 520, width: 380 };

function getRowTop(rowIndex: number): number {
  return BODY_TOP + rowIndex * PITCH;
}

function createColumns(leftWord: string, rightWord: string, rowIndex: number): RecognizedBlock[] {
  return [
    createParagraph(leftWord, { ...LEFT_COLUMN, top: getRowTop(rowIndex) }),
    createParagraph(rightWord, { ...RIGHT_COLUMN, top: getRowTop(rowIndex) }),
  ];
}

function readOrder(page: RecognitionResult): string {
  return listWordRuns(analyzePage(page).text).join(' ');
}

const oneColumn = createPage([
  createParagraph('two', { top: getRowTop(7) }),
  createParagraph('one', { top: getRowTop(0) }),
  createParagraph('three', { top: getRowTop(14) }),
]);

const twoColumns = createPage([
  ...createColumns('one', 'three', 0),
  ...createColumns('two', 'four', 7),
]);

const threeColumns = createPage(
  ['one', 'two', 'three'].map((word, index) =>
    createParagraph(word, { top: BODY_TOP, left: 100 + 280 * index, width: 240 }),
  ),
);

const headingAcrossColumns = createPage([
  ...createColumns('one', 'two', 0),
  createBlock(['Heading'], { top: getRowTop(7), align: 'center', scale: 1.5 }),
  ...createColumns('three', 'four', 10),
]);

const captionBetweenColumns = createPage([
  ...createColumns('one', 'four', 0),
  createParagraph('two', { top: getRowTop(6), left: 100, width: 240 }),
  createBlock(['Caption caption'], { top: getRowTop(9), align: 'center' }),
  createParagraph('five', { top: getRowTop(6), left: 660, width: 240 }),
  ...createColumns('three', 'six', 12),
]);

const columnsBetweenProse = createPage([
  createParagraph('one', { top: getRowTop(0), lineCount: 12 }),
  ...createColumns('two', 'three', 13),
  createBlock(['Heading'], { top: getRowTop(20) }),
  createParagraph('four', { top: getRowTop(22) }),
]);

const footnoteUnderLeftColumn = createPage([
  ...createColumns('one', 'two', 0),
  createBlock(['1 Note note note.'], { top: getRowTop(7), scale: 0.8 }),
]);

const spread = createPage(
  [
    createBlock(['LEFT'], { top: 80, left: 470 }),
    createParagraph('one', { top: BODY_TOP, lineCount: 20 }),
    createBlock(['1 Note note note.'], { top: getRowTop(21), scale: 0.8 }),
    createBlock(['RIGHT'], { top: 95, left: 1470 }),
    createParagraph('two', { top: BODY_TOP + 15, left: 1100, lineCount: 22 }),
  ],
  2000,
);

const layouts: [string, RecognitionResult, string][] = [
  ['one column', oneColumn, 'one two three'],
  ['two columns', twoColumns, 'one two three four'],
  ['three columns', threeColumns, 'one two three'],
  ['a heading across columns', headingAcrossColumns, 'one two heading three four'],
  ['a caption between columns', captionBetweenColumns, 'one two three four five six caption'],
  ['columns between full-width text', columnsBetweenProse, 'one two three heading four'],
  ['a footnote under the left column', footnoteUnderLeftColumn, 'one two 1 note'],
  ['a spread', spread, 'left one 1 note right two'],
];

describe.each(layouts)('%s', (_name, page, expectedOrder) => {
  test('is read in order', () => {
    expect(readOrder(page)).toBe(expectedOrder);
  });

  test('is read in order when each line is a block', () => {
    expect(readOrder(splitIntoLineBlocks(page))).toBe(expectedOrder);
  });

  test.each([-3, 3])('is read in order from frames alone when rotated by %d°', (degrees) => {
    expect(readOrder(rotatePage(page, degrees, { hasCornerPoints: false }))).toBe(expectedOrder);
  });

  test.each([-12, 90, 180])(
    'is read in order from corner points when rotated by %d°',
    (degrees) => {
      expect(readOrder(rotatePage(page, degrees, { hasCornerPoints: true }))).toBe(expectedOrder);
    },
  );

  test('gives the same analysis for any order of the blocks', () => {
    const shuffledBlocks = fc.shuffledSubarray(page.blocks, { minLength: page.blocks.length });
    fc.assert(
      fc.property(shuffledBlocks, (blocks) => {
        expect(analyzePage({ ...page, blocks })).toEqual(analyzePage(page));
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});

test('keeps a short last line in order where perspective fans the lines out', () => {
  const page = createPage([
    createParagraph('one', { top: getRowTop(0), lineCount: 34 }),
    createBlock(['Two.'], { top: getRowTop(34) }),
    createParagraph('three', { top: getRowTop(35), lineCount: 2 }),
  ]);
  const fannedPage = transformPage(
    page,
    ({ x, y }) => ({ x, y: 700 + (y - 700) * (1 + (x - 500) / 4000) }),
    { hasCornerPoints: true },
  );
  expect(readOrder(fannedPage)).toBe('one two three');
});

test('mends a sentence that runs from one column into the next', () => {
  const page = createPage([
    createBlock(['We walked along the wall of', 'the harbour until we came to'], {
      ...LEFT_COLUMN,
      top: BODY_TOP,
    }),
    createBlock(['London Road, where the last', 'of the carts stood waiting.'], {
      ...RIGHT_COLUMN,
      top: BODY_TOP,
    }),
  ]);
  expect(analyzePage(page).text).toContain('came to London Road');
});

test('reads a table of contents by row', () => {
  const page = createPage([
    createBlock(['The Harbour Wall', 'A Night Crossing', 'The Salt Marshes'], { top: BODY_TOP }),
    createBlock(['11', '27', '43'], { top: BODY_TOP, align: 'right' }),
  ]);
  expect(analyzePage(page).text).toBe(
    'The Harbour Wall 11\n\nA Night Crossing 27\n\nThe Salt Marshes 43',
  );
});

test('keeps a marginal note out of the sentence beside it', () => {
  const page = createPage([
    createParagraph('one', { top: BODY_TOP, width: 660 }),
    createBlock(['Note note', 'note note', 'note'], { top: getRowTop(1), left: 800, scale: 0.8 }),
  ]);
  expect(readOrder(page)).toBe('one note');
});

describe('incomplete results', () => {
  test('an empty result has no text and no page number', () => {
    expect(analyzePage(createPage([]))).toMatchObject({ text: '', bodyText: '', pageNumber: null });
  });

  test('a result of stray marks has no text', () => {
    expect(analyzePage(createPage([createBlock(['|', ' ', '_.'], { top: 0 })])).text).toBe('');
  });

  test('blocks without frames keep the order of the engine', () => {
    const blocks = ['Second, by the har-', 'bour.', 'First.'].map((text) => ({
      text,
      lines: [{ text }],
    }));
    expect(analyzePage(createPage(blocks)).text).toBe('Second, by the harbour.\n\nFirst.');
  });

  test('lines without frames are located by the frame of their block', () => {
    const blocks = [
      { text: 'Second\nblock.', frame: { left: 100, top: 400, width: 80, height: 60 }, lines: [] },
      {
        text: 'First.',
        frame: { left: 100, top: 300, width: 80, height: 30 },
        lines: [{ text: 'First.' }],
      },
    ];
    expect(analyzePage(createPage(blocks)).text).toBe('First.\n\nSecond block.');
  });
});

describe('arbitrary layouts', () => {
  const arbitraryBlock = fc
    .record({
      texts: fc.array(fc.stringMatching(/^[a-cA-C1-3 .-]{1,30}$/), { minLength: 1, maxLength: 5 }),
      top: fc.integer({ min: 0, max: 1300 }),
      left: fc.integer({ min: 0, max: 900 }),
      scale: fc.constantFrom(0.8, 1, 1.5),
    })
    .map(({ texts, ...options }) => createBlock(texts, options));
  const arbitraryBlocks = fc.array(arbitraryBlock, { maxLength: 20 });

  function sortLettersAndDigits(text: string): string[] {
    return (text.match(/\w/g) ?? []).sort();
  }

  test('lose no letter or digit', () => {
    fc.assert(
      fc.property(arbitraryBlocks, (blocks) => {
        const expected = sortLettersAndDigits(blocks.map((block) => block.text).join(''));
        expect(sortLettersAndDigits(analyzePage(createPage(blocks)).text)).toEqual(expected);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('give the same analysis with the blocks reversed', () => {
    fc.assert(
      fc.property(arbitraryBlocks, (blocks) => {
        const reversed = [...blocks].reverse();
        expect(analyzePage(createPage(reversed))).toEqual(analyzePage(createPage(blocks)));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

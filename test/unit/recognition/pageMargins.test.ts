import { analyzePage } from '@/features/recognition/analyzePage';
import type { RecognizedBlock } from '@/services/TextRecognizer';

import {
  BODY_TOP,
  createBlock,
  createPage,
  createParagraph,
  listWordRuns,
  PITCH,
  TEXT_WIDTH,
} from './layouts';

type Options = Partial<Parameters<typeof createBlock>[1]>;

const BODY_LINE_COUNT = 36;
const BODY_BOTTOM = BODY_TOP + BODY_LINE_COUNT * PITCH;
const body = createParagraph('body', { top: BODY_TOP, lineCount: BODY_LINE_COUNT });
const { text: bodyText } = analyzePage(createPage([body]));

function createHeader(text: string, options: Options = {}): RecognizedBlock {
  return createBlock([text], { top: BODY_TOP - 2 * PITCH, ...options });
}

function createFooter(text: string, options: Options = {}): RecognizedBlock {
  return createBlock([text], { top: BODY_BOTTOM + PITCH, ...options });
}

function analyzeWithBody(...blocks: RecognizedBlock[]) {
  return analyzePage(createPage([body, ...blocks]));
}

describe('a printed page number is read and left out of the body', () => {
  test.each<[string, RecognizedBlock[], number]>([
    ['alone at the top', [createHeader('12', { align: 'center' })], 12],
    ['alone at the bottom', [createFooter('12', { align: 'right' })], 12],
    ['close under the body', [createFooter('13', { align: 'center', top: BODY_BOTTOM - 3 })], 13],
    ['in parentheses', [createHeader('(12)', { align: 'center' })], 12],
    ['between dashes', [createFooter('— 12 —', { align: 'center' })], 12],
    ['after a word for page', [createFooter('Page 12', { align: 'center' })], 12],
    ['merged after the header', [createHeader('TIDES 3', { align: 'right', width: 430 })], 3],
    ['merged before the header', [createHeader('48 The Salt Marshes')], 48],
    ['merged with the footer', [createFooter('The Salt Marshes 49', { align: 'right' })], 49],
    ['after a bar', [createHeader('Tides | 49', { align: 'center' })], 49],
    [
      'beside the header',
      [createHeader('7', { align: 'right' }), createHeader('TIDES', { align: 'center' })],
      7,
    ],
    ['opposite a chapter number', [createHeader('3 Tides 45', { width: TEXT_WIDTH })], 45],
    ['beside a year', [createHeader('212 The Winter of 1947', { width: 600 })], 212],
    ['printed twice', [createHeader('12'), createFooter('12')], 12],
    ['under a speck', [createHeader('a', { top: 20 }), createHeader('12')], 12],
    [
      'above a watermark',
      [createFooter('12'), createFooter('Scanned by a library', { top: 1370, scale: 0.7 })],
      12,
    ],
  ])('%s', (_name, blocks, pageNumber) => {
    expect(analyzeWithBody(...blocks)).toMatchObject({ pageNumber, bodyText });
  });
});

describe('there is no page number', () => {
  test.each<[string, RecognizedBlock[]]>([
    ['in a year', [createHeader('1984', { align: 'center' })]],
    ['in a header that ends with a year', [createHeader('Spring 1947', { align: 'right' })]],
    ['in a labeled chapter number', [createHeader('Chapter 13', { align: 'right' })]],
    ['in a large chapter number', [createHeader('3', { align: 'center', scale: 2, top: 60 })]],
    ['in a numbered heading', [createHeader('4 Results')]],
    ['in a section number', [createHeader('3.', { align: 'center' })]],
    ['in a centered title', [createHeader('Sonnet 18', { align: 'center' })]],
    ['in a footnote', [createFooter('12 See Hale, p. 45', { scale: 0.8 })]],
    ['in a signature mark', [createFooter('5', { left: 720 })]],
    ['in a roman numeral', [createFooter('xii', { align: 'center' })]],
    ['when a closing bracket is read as a digit', [createFooter('[631', { align: 'center' })]],
    ['when two candidates conflict', [createHeader('12'), createFooter('47')]],
  ])('%s', (_name, blocks) => {
    expect(analyzeWithBody(...blocks).pageNumber).toBeNull();
  });

  test('in a chapter number that sits low on the page', () => {
    const blocks = [
      createHeader('3', { align: 'center', top: 400 }),
      createParagraph('body', { top: 460 }),
    ];
    expect(analyzePage(createPage(blocks)).pageNumber).toBeNull();
  });

  test('in the first or last entry of a table of contents', () => {
    const entries = ['Tides 11', 'Salt 27', 'Marshes 43'].map((text, index) =>
      createBlock([text], { top: BODY_TOP + index * 1.5 * PITCH, width: TEXT_WIDTH }),
    );
    expect(analyzePage(createPage(entries)).pageNumber).toBeNull();
  });

  test('on a spread that shows two', () => {
    const rightBody = createParagraph('body', { top: BODY_TOP, left: 1100 });
    const blocks = [body, rightBody, createHeader('12'), createHeader('13', { left: 1876 })];
    expect(analyzePage(createPage(blocks, 2000)).pageNumber).toBeNull();
  });
});

describe('the body omits', () => {
  test.each<[string, RecognizedBlock]>([
    ['a running header', createHeader('THE SALT MARSHES', { align: 'center' })],
    ['a running footer', createFooter('The Salt Marshes', { align: 'center' })],
    ['a roman page number', createFooter('xii', { align: 'center' })],
    ['a misread page number', createFooter('l3', { align: 'center' })],
    ['a speck beside the text', createBlock(['a'], { top: 500, left: 970 })],
    ['a facing page', createBlock(['and t', 'of th', 'was a'], { top: 500, left: 940 })],
  ])('%s', (_name, block) => {
    expect(analyzeWithBody(block).bodyText).toBe(bodyText);
  });
});

describe('the body keeps', () => {
  test.each<[string, RecognizedBlock]>([
    [
      'a title in large type',
      createHeader('The Crossing', { align: 'center', scale: 1.6, top: 80 }),
    ],
    ['a chapter label', createHeader('CHAPTER IV', { align: 'center' })],
    ['a side heading', createHeader('Further reading')],
    ['the last line of a paragraph', createHeader('and so it ended.')],
    ['a footnote', createFooter('1 See Hale.', { scale: 0.8 })],
    ['a caption', createFooter('Figure 3 The harbour', { align: 'center' })],
  ])('%s', (_name, block) => {
    expect(analyzeWithBody(block).bodyText).toContain(block.text);
  });

  test('a title that sits low on the page', () => {
    const title = createHeader('THE CROSSING', { align: 'center', top: 400 });
    const page = createPage([title, createParagraph('body', { top: 460 })]);
    expect(analyzePage(page).bodyText).toContain('THE CROSSING');
  });
});

test('the text keeps the header and the page number where they are printed', () => {
  const { text } = analyzeWithBody(createFooter('12'), createHeader('TIDES', { align: 'center' }));
  expect(listWordRuns(text)).toEqual(['tides', 'body', '12']);
});

describe('footnotes', () => {
  test('are separated from the main text', () => {
    const notes = createBlock(['1 See Hale, p. 45.', '2 Ibid.'], {
      top: BODY_BOTTOM + PITCH,
      scale: 0.8,
    });
    expect(analyzeWithBody(notes)).toMatchObject({
      mainText: bodyText,
      footnoteText: '1 See Hale, p. 45.\n\n2 Ibid.',
    });
  });

  test('exclude the text under a large title', () => {
    const title = createHeader('The Crossing', { scale: 1.6, top: 60 });
    expect(analyzeWithBody(title).footnoteText).toBe('');
  });

  test('exclude a numbered list in the type of the body', () => {
    expect(analyzeWithBody(createFooter('1. Mend the nets.')).footnoteText).toBe('');
  });

  test('exclude an inset quotation in smaller type', () => {
    const options = { top: BODY_BOTTOM + PITCH, left: 160, width: 680, scale: 0.8, lineCount: 2 };
    expect(analyzeWithBody(createParagraph('quote', options)).footnoteText).toBe('');
  });
});

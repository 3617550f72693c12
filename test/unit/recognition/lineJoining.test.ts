import { analyzePage } from '@/features/recognition/analyzePage';

import { BODY_TOP, createBlock, createPage, PITCH, splitIntoLineBlocks } from './layouts';

function readBlock(lines: string[]): string {
  return analyzePage(createPage([createBlock(lines, { top: BODY_TOP })])).text;
}

describe('joining the lines of a paragraph', () => {
  test.each([
    ['one\ntwo', 'one two'],
    ['har-\nbour', 'harbour'],
    ['ver-\nändern', 'verändern'],
    ['mo-\nże', 'może'],
    ['pre\u0301-\nparer', 'préparer'],
    ['har\u00AD\nbour', 'harbour'],
    ['har\u2010\nbour', 'harbour'],
    ['Anglo-\nSaxon', 'Anglo-Saxon'],
    ['1914-\n1918', '1914-1918'],
    ['a 19-\nyear lease', 'a 19-year lease'],
    ['disse-\n-lhe', 'disse-lhe'],
    ['left -\nand', 'left - and'],
    ['Geistes-\nund Sozialwissenschaften', 'Geistes- und Sozialwissenschaften'],
    ['Ein-\noder Ausgang', 'Ein- oder Ausgang'],
    ['Ein-\nbzw. Ausgang', 'Ein- bzw. Ausgang'],
    ['Ein-\nsowie Ausgang', 'Ein- sowie Ausgang'],
    ['mis-\nunderstood', 'misunderstood'],
    ['the sea—\nand then', 'the sea—and then'],
    ['das Meer –\nund dann', 'das Meer – und dann'],
    ['雨が\n降る', '雨が降る'],
    ['自由\n意志', '自由意志'],
    ['자유\n의지', '자유 의지'],
    ['ﬁrst ﬂoor', 'first floor'],
    ['x² and ½', 'x² and ½'],
    ['well-\nknown', 'wellknown'],
  ])('%j becomes %j', (input, expected) => {
    expect(readBlock(input.split('\n'))).toBe(expected);
  });

  test('mends a word hyphenated across two blocks', () => {
    const page = createPage([
      createBlock(['the old har-'], { top: BODY_TOP }),
      createBlock(['bour wall'], { top: BODY_TOP + 3 * PITCH }),
    ]);
    expect(analyzePage(page).text).toBe('the old harbour wall');
  });
});

describe('paragraphs', () => {
  const indentedParagraphs = [
    '  The tide came in over the flats before we had',
    'finished, and it took the stakes and the lines.',
    'We let it.',
    '  Nobody spoke on the way back to the village in',
    'the dark, and the dog ran far ahead of the cart.',
    'Mary had kept the fire in.',
  ];
  const expectedText =
    'The tide came in over the flats before we had finished, and it took the stakes and the ' +
    'lines. We let it.\n\nNobody spoke on the way back to the village in the dark, and the dog ' +
    'ran far ahead of the cart. Mary had kept the fire in.';

  test('splits a block that holds two paragraphs', () => {
    expect(readBlock(indentedParagraphs)).toBe(expectedText);
  });

  test('merges blocks that hold one line each', () => {
    const page = createPage([createBlock(indentedParagraphs, { top: BODY_TOP })]);
    expect(analyzePage(splitIntoLineBlocks(page)).text).toBe(expectedText);
  });

  test('separates blocks that stand apart with a blank line', () => {
    const page = createPage([
      createBlock(['first block'], { top: BODY_TOP }),
      createBlock(['second block'], { top: BODY_TOP + 2 * PITCH }),
    ]);
    expect(analyzePage(page).text).toBe('first block\n\nsecond block');
  });

  test('gives each line of dialogue its own paragraph', () => {
    const lines = ['“Is it far from here to the ferry?”', '“A mile.”', '“Then we walk.”'];
    expect(readBlock(lines)).toBe(lines.join('\n\n'));
  });

  test('gives each list item its own paragraph', () => {
    const lines = ['1. Rope and twine for the nets', '2. Tar', '3. Salt'];
    expect(readBlock(lines)).toBe(lines.join('\n\n'));
  });

  test('keeps an entry with a hanging indent together', () => {
    const lines = ['Hale, Mary. The Tides of the Northern Coast.', '  London, 1901.'];
    expect(readBlock(lines)).toBe('Hale, Mary. The Tides of the Northern Coast. London, 1901.');
  });
});

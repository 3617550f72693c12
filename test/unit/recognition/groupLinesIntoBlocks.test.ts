import { groupLinesIntoBlocks } from '@/native/vision/groupLinesIntoBlocks';
import type { RecognitionResult } from '@/services/TextRecognizer';

import { BODY_TOP, createBlock, createPage, createParagraph, PITCH, rotatePage } from './layouts';

const page = createPage([
  createParagraph('one', { top: BODY_TOP, left: 100, width: 380 }),
  createParagraph('two', { top: BODY_TOP, left: 520, width: 380 }),
  createParagraph('three', { top: BODY_TOP + 7 * PITCH }),
]);
const expectedTexts = page.blocks.map((block) => block.text).sort();

function regroupTexts({ blocks }: RecognitionResult): string[] {
  const reversedLines = blocks.flatMap((block) => block.lines).reverse();
  return groupLinesIntoBlocks(reversedLines)
    .map((block) => block.text)
    .sort();
}

test('no lines give no blocks', () => {
  expect(groupLinesIntoBlocks([])).toEqual([]);
});

test('separates columns and spaced paragraphs, whatever the order of the lines', () => {
  expect(regroupTexts(page)).toEqual(expectedTexts);
});

test.each([-10, 90])('groups the lines of a page rotated by %d°', (degrees) => {
  expect(regroupTexts(rotatePage(page, degrees, { hasCornerPoints: true }))).toEqual(expectedTexts);
});

test('gives a block the frame around its lines', () => {
  const { lines } = createBlock(['one', 'three'], { top: 100, left: 50 });
  expect(groupLinesIntoBlocks(lines)).toEqual([
    { text: 'one\nthree', frame: { left: 50, top: 100, width: 60, height: 54 }, lines },
  ]);
});

test('keeps a line without geometry as a block of its own', () => {
  const line = { text: 'one' };
  expect(groupLinesIntoBlocks([line])).toEqual([{ text: 'one', lines: [line] }]);
});

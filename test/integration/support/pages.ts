import type { RecognizedBlock } from '@/services/TextRecognizer';

import { BODY_TOP, createBlock, PITCH, TEXT_WIDTH } from '../../unit/recognition/layouts';

export const FIRST_SENTENCE = 'I went to the woods because I wished to live deliberately.';
export const SECOND_SENTENCE = 'Our life is frittered away by detail.';
export const THIRD_SENTENCE = 'Keep your accounts on your thumb nail.';

/** The text of `PAGE_BLOCKS` after recognition. */
export const PAGE_TEXT = `${FIRST_SENTENCE} ${SECOND_SENTENCE}\n\n${THIRD_SENTENCE}`;

/** Returns one block without frames for each paragraph. A line break separates lines. */
export function createBlocks(...paragraphs: string[]): RecognizedBlock[] {
  return paragraphs.map((paragraph) => ({
    text: paragraph,
    lines: paragraph.split('\n').map((text) => ({ text })),
  }));
}

export const PAGE_BLOCKS = createBlocks(
  'I went to the woods because I wished to live delib-\nerately. Our life is frittered\naway by detail.',
  THIRD_SENTENCE,
);

/** Lays `lines` out as a justified paragraph, with `pageNumber` printed below it. */
function createNumberedPage(pageNumber: number, lines: string[]): RecognizedBlock[] {
  return [
    createBlock(lines, { top: BODY_TOP, width: TEXT_WIDTH }),
    createBlock([String(pageNumber)], {
      top: BODY_TOP + (lines.length + 2) * PITCH,
      align: 'center',
    }),
  ];
}

/** Ends inside a word that `PAGE_92` completes. */
export const PAGE_91 = createNumberedPage(91, [
  'Still we live meanly, like ants, though the fable tells us that we',
  'were long ago changed into men. Like pygmies we fight with cranes,',
  'and it is error upon error, and clout upon clout, and our best',
  'virtue has for its occasion a superfluous and evitable wretchedness.',
  'An honest man has hardly need to count more than his ten fin-',
]);

export const PAGE_92 = createNumberedPage(92, [
  'gers. In extreme cases he may add his ten toes, and lump the rest.',
  'Let your affairs be as two or three, and not a hundred or a thousand.',
  'Instead of three meals a day, if it be necessary eat but one, and',
  'instead of a hundred dishes, five, and reduce all the other things',
  'in proportion, for he must be a great calculator indeed who succeeds.',
]);

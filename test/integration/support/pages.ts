import type { RecognizedBlock } from '@/services/TextRecognizer';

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

import type { RecognizedBlock, RecognizedLine } from '@/services/TextRecognizer';

import { normalizeLineText } from './normalizeLineText';

/** A rule, a page edge or dirt is read as one or two such marks. */
const EMPTY_OR_STRAY_MARK = /^[|¦\\/_=~^`{}<>.,:;'‘-]{0,2}$/;

/** The lines of a block that hold text. A line without a frame gets its share of the block's frame. */
export function readBlockLines({ text, frame, lines }: RecognizedBlock): RecognizedLine[] {
  const sourceLines: RecognizedLine[] =
    lines.length > 0 ? lines : text.split('\n').map((lineText) => ({ text: lineText }));
  const height = (frame?.height ?? 0) / sourceLines.length;
  return sourceLines
    .map((line, index) => ({
      text: normalizeLineText(line.text),
      frame: line.frame ?? (frame && { ...frame, top: frame.top + index * height, height }),
      cornerPoints: line.cornerPoints,
    }))
    .filter((line) => !EMPTY_OR_STRAY_MARK.test(line.text));
}

import type { TextRange } from '@/lib/TextRange';

import type { SavedPassage } from '../captureStore';

export function containsRange(outer: TextRange | null, inner: TextRange): boolean {
  return outer !== null && outer.start <= inner.start && inner.end <= outer.end;
}

/**
 * Returns the selection after a tap on `tapped`. A sentence outside it extends it, one at either
 * end is removed, and one in the middle becomes the whole selection.
 */
export function toggleSentence(
  sentences: TextRange[],
  selection: TextRange | null,
  tapped: TextRange,
): TextRange | null {
  if (!selection) return tapped;
  if (!containsRange(selection, tapped)) {
    return {
      start: Math.min(selection.start, tapped.start),
      end: Math.max(selection.end, tapped.end),
    };
  }
  if (tapped.start !== selection.start && tapped.end !== selection.end) return tapped;

  const remaining = sentences.filter(
    (sentence) => containsRange(selection, sentence) && sentence.start !== tapped.start,
  );
  const [first, last] = [remaining[0], remaining.at(-1)];
  return first && last ? { start: first.start, end: last.end } : null;
}

/** Locates saved passages in `text`, whose offsets shift when a page is added. */
export function findSavedRanges(text: string, passages: SavedPassage[]): TextRange[] {
  return passages.flatMap((passage) => {
    const isUnmoved = text.startsWith(passage.text, passage.start);
    const start = isUnmoved ? passage.start : text.indexOf(passage.text);
    return start < 0 ? [] : [{ start, end: start + passage.text.length }];
  });
}

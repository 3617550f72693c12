import { startsWithLowercase } from '../characters';
import type { TextLine } from './TextLine';

interface Gutter {
  x: number;

  /** Lines left of the gutter that have column text across from them. */
  pairedLines: Set<TextLine>;
}

// In line pitch.
const MIN_COLUMN_WIDTH = 5;
const MIN_GUTTER_WIDTH = 0.3;
const MAX_PAIR_OFFSET = 0.75;
/** A line may reach this far past the middle of the gutter, as when a rule is read as a letter. */
const MAX_OVERHANG = 1;

const MIN_WORD_LENGTH = 4;
export const MIN_PAIR_COUNT = 2;
/** Lines on each side of a line that are searched for its right-hand neighbor. */
const PAIR_WINDOW = 8;

interface LinePair {
  left: TextLine;
  right: TextLine;
}

/** Labels, speakers and the numbers in a table of contents are read by row, not as a column. */
function isColumnText({ text, box }: TextLine, pitch: number): boolean {
  if (text.length < MIN_WORD_LENGTH) return false;
  return box.width >= MIN_COLUMN_WIDTH * pitch || startsWithLowercase(text);
}

function findLinePairs(lines: TextLine[], pitch: number): LinePair[] {
  const columnLines = lines.filter((line) => isColumnText(line, pitch));
  return columnLines.flatMap((left, index) => {
    const [right] = columnLines
      .slice(Math.max(0, index - PAIR_WINDOW), index + PAIR_WINDOW + 1)
      .filter(
        ({ box }) =>
          box.left - left.box.right >= MIN_GUTTER_WIDTH * pitch &&
          Math.abs(box.y - left.box.y) <= MAX_PAIR_OFFSET * pitch,
      )
      .sort((first, second) => first.box.left - second.box.left);
    return right ? [{ left, right }] : [];
  });
}

/** The vertical strip that separates the most pairs of lines. `lines` are sorted from the top. */
export function findGutter(lines: TextLine[], pitch: number): Gutter | null {
  const pairs = findLinePairs(lines, pitch);
  const edges = pairs
    .flatMap(({ left, right }) => [
      { x: left.box.right, change: 1 },
      { x: right.box.left, change: -1 },
    ])
    .sort((first, second) => first.x - second.x);

  let best = { x: 0, pairCount: 0 };
  let pairCount = 0;
  edges.forEach((edge, index) => {
    pairCount += edge.change;
    const width = (edges[index + 1]?.x ?? edge.x) - edge.x;
    if (pairCount > best.pairCount) best = { x: edge.x + width / 2, pairCount };
  });
  if (best.pairCount < MIN_PAIR_COUNT) return null;

  const { x } = best;
  const gutterPairs = pairs.filter(({ left, right }) => left.box.right <= x && x <= right.box.left);
  return { x, pairedLines: new Set(gutterPairs.map(({ left }) => left)) };
}

export function crossesGutter({ box }: TextLine, gutter: Gutter, pitch: number): boolean {
  const overhang = Math.min(gutter.x - box.left, box.right - gutter.x);
  return overhang > Math.min(MAX_OVERHANG * pitch, box.width / 4);
}

export function splitAtGutter(lines: TextLine[], gutter: { x: number }): [TextLine[], TextLine[]] {
  return [
    lines.filter(({ box }) => box.x < gutter.x),
    lines.filter(({ box }) => box.x >= gutter.x),
  ];
}

import type { PageMetrics, Row } from './TextLine';

/** A row with its relation to the margins of its column. */
export interface ColumnRow extends Row {
  isIndented: boolean;
  /** The next row's first word would not have fitted, so the line break is only a wrap. */
  isFull: boolean;
}

// In line pitch.
export const MIN_INDENT = 0.5;
/** Narrower text has no right margin to fill: it is a list, a title or verse. */
const MIN_PROSE_WIDTH = 7;

/** Rows on each side that give the margins. Perspective moves them along the page. */
const MARGIN_WINDOW = 4;
/** Characters of slack beyond the next word, for the space and for variation in letter width. */
const FIT_TOLERANCE = 3;
const AVERAGE_WORD_LENGTH = 5;

export function describeColumnRows(rows: Row[], metrics: PageMetrics): ColumnRow[] {
  const { pitch, characterWidth } = metrics;
  const lefts = rows.map(({ box }) => box.left);
  const rights = rows.map(({ box }) => box.right);
  return rows.map((row, index) => {
    const start = Math.max(0, index - MARGIN_WINDOW);
    const end = index + MARGIN_WINDOW + 1;
    const indent = row.box.left - Math.min(...lefts.slice(start, end));
    const remainingWidth = Math.max(...rights.slice(start, end)) - row.box.right;
    const nextWordLength = rows[index + 1]?.text.split(' ', 1)[0]?.length ?? AVERAGE_WORD_LENGTH;
    return {
      ...row,
      isIndented: indent > MIN_INDENT * pitch,
      isFull:
        row.box.width >= MIN_PROSE_WIDTH * pitch &&
        remainingWidth < (nextWordLength + FIT_TOLERANCE) * characterWidth,
    };
  });
}

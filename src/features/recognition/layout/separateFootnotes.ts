import { getMedian } from '@/lib/geometry/statistics';

import type { PageMetrics, Row } from './TextLine';

// In line pitch.
/** Distance from the last line of the body to the first footnote. */
const MIN_SEPARATION = 1.15;
const MAX_INDENT = 0.5;

/** Type size, relative to the body's, below which text is a note. */
const MAX_TYPE_SIZE = 0.9;
const BODY_SAMPLE_COUNT = 8;

const FOOTNOTE_MARK = /^(?:[*†‡§⁰¹²³⁴-⁹]|[([]?\d{1,3}(?!\d)|[([]?\w[)\]])/;

export function startsWithFootnoteMark(text: string): boolean {
  return FOOTNOTE_MARK.test(text);
}

function measureType(rows: Row[]) {
  const totalWidth = rows.reduce((sum, { box }) => sum + box.width, 0);
  const characterCount = rows.reduce((sum, { text }) => sum + text.length, 0);
  return {
    characterWidth: totalWidth / characterCount,
    lineHeight: getMedian(rows.map(({ box }) => box.height)),
  };
}

function isFootnoteSection(rows: Row[], rowsAbove: Row[], metrics: PageMetrics): boolean {
  const type = measureType(rows);
  // In perspective, the body above the notes can be larger than the page's average. Fewer rows
  // than a full sample may be a title.
  const typeAbove = rowsAbove.length === BODY_SAMPLE_COUNT ? measureType(rowsAbove) : metrics;
  const isNarrower =
    type.characterWidth <
    MAX_TYPE_SIZE * Math.max(metrics.characterWidth, typeAbove.characterWidth);
  const isLower =
    type.lineHeight < MAX_TYPE_SIZE * Math.max(metrics.lineHeight, typeAbove.lineHeight);
  if (startsWithFootnoteMark(rows[0]?.text ?? '')) return isNarrower || isLower;
  // The mark was misread, or the note began on an earlier page. A block quotation is inset.
  const columnLeft = Math.min(...rowsAbove.map(({ box }) => box.left));
  const reachesMargin = rows.some(({ box }) => box.left - columnLeft < MAX_INDENT * metrics.pitch);
  return isNarrower && isLower && reachesMargin;
}

/** The index of the first footnote row, or `rows.length`. */
function findFootnoteStart(rows: Row[], hasTextAbove: boolean, metrics: PageMetrics): number {
  let start = rows.length;
  for (let index = rows.length - 1; index >= 0; index--) {
    const distance = (rows[index]?.box.y ?? 0) - (rows[index - 1]?.box.y ?? -Infinity);
    if (distance < MIN_SEPARATION * metrics.pitch || (index === 0 && !hasTextAbove)) continue;
    const rowsAbove = rows.slice(Math.max(0, index - BODY_SAMPLE_COUNT), index);
    if (!isFootnoteSection(rows.slice(index, start), rowsAbove, metrics)) break;
    start = index;
  }
  return start;
}

/** Separates the notes at the foot of each column. `columns` are in reading order. */
export function separateFootnotes(columns: Row[][], metrics: PageMetrics) {
  const mainColumns: Row[][] = [];
  const footnoteColumns: Row[][] = [];
  let laterMainTop = -Infinity;
  for (const [index, rows] of [...columns.entries()].reverse()) {
    const isAtFoot = (rows.at(-1)?.box.y ?? 0) > laterMainTop;
    const start = isAtFoot ? findFootnoteStart(rows, index > 0, metrics) : rows.length;
    mainColumns.unshift(rows.slice(0, start));
    footnoteColumns.unshift(rows.slice(start));
    if (start > 0) laterMainTop = Math.max(laterMainTop, rows[0]?.box.y ?? 0);
  }
  return { mainColumns, footnoteColumns };
}

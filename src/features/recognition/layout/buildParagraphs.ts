import { startsWithLowercase } from '../characters';
import { endsWithBrokenWord, joinLines } from '../joinLines';
import { endsSentence } from '../sentenceEdges';
import { MIN_INDENT, type ColumnRow } from './ColumnRow';
import { startsWithFootnoteMark } from './separateFootnotes';

// Distances between row centers, in line pitch.
const MIN_PARAGRAPH_GAP = 1.3;
/** Inside a block, where the wording does not show the end of a paragraph. */
const MIN_HEADING_GAP = 1.6;

const LIST_MARKER = /^(?:[•●▪◦*–—-]|\(?\d{1,3}[.)]|\(?[a-z]\))\s/;
const SPEECH_START = /^[“"‘„«»—–]/;
const SPEECH_END = /[”"’»«“]$/;
const DOT_LEADER_END = /\. ?\.[ .]*\d+$/;
const NUMBER = /^\d+$/;

/** An entry of an index or a table of contents fills its line and has no final period. */
function endsWithPageReference({ text, lines }: ColumnRow): boolean {
  return DOT_LEADER_END.test(text) || (lines.length > 1 && NUMBER.test(lines.at(-1)?.text ?? ''));
}

/** A wrapped line can start like an item too: `im⏎19. Jahrhundert`. */
function startsListItem(row: ColumnRow, next: ColumnRow): boolean {
  if (!LIST_MARKER.test(next.text)) return false;
  return !row.isFull || endsSentence(row.text) || LIST_MARKER.test(row.text);
}

/** A block can hold several paragraphs. */
function breaksInsideBlock(row: ColumnRow, next: ColumnRow, pitch: number, third?: ColumnRow) {
  if (startsWithLowercase(next.text)) return false;
  const distance = (next.box.y - row.box.y) / pitch;
  if (!endsSentence(row.text)) return distance > MIN_HEADING_GAP;
  if (distance > MIN_PARAGRAPH_GAP) return true;
  if (SPEECH_END.test(row.text) && SPEECH_START.test(next.text)) return true;

  const hasBreakMark =
    SPEECH_END.test(row.text) || SPEECH_START.test(next.text) || startsWithFootnoteMark(next.text);
  if (!row.isFull) return next.isIndented || row.isIndented || hasBreakMark;
  // After a full line, only a first-line indent counts. A hanging indent continues the entry.
  const isOutdentedAfter =
    third !== undefined && next.box.left - third.box.left > MIN_INDENT * pitch;
  return next.isIndented && !row.isIndented && (hasBreakMark || (next.isFull && isOutdentedAfter));
}

/** A paragraph can be cut into several blocks. */
function breaksBetweenBlocks(row: ColumnRow, next: ColumnRow, pitch: number, third?: ColumnRow) {
  if (next.box.y - row.box.y > MIN_PARAGRAPH_GAP * pitch) return true;
  if (startsWithLowercase(next.text) && !endsSentence(row.text)) return false;
  if (!row.isFull) return true;
  return endsSentence(row.text) && (next.isIndented || breaksInsideBlock(row, next, pitch, third));
}

function breaksBetweenColumns(row: ColumnRow, next: ColumnRow): boolean {
  if (endsSentence(row.text)) return true;
  return !startsWithLowercase(next.text) && (!row.isFull || next.isIndented);
}

function endsParagraph(row: ColumnRow, next: ColumnRow, pitch: number, third?: ColumnRow) {
  if (endsWithBrokenWord(row.text) && startsWithLowercase(next.text)) return false;
  if (endsWithPageReference(row) || startsListItem(row, next)) return true;
  if (next.box.y < row.box.y - pitch / 2) return breaksBetweenColumns(row, next);
  return row.blockIndex === next.blockIndex
    ? breaksInsideBlock(row, next, pitch, third)
    : breaksBetweenBlocks(row, next, pitch, third);
}

/** The text of each paragraph. `rows` are in reading order, and may run through several columns. */
export function buildParagraphs(rows: ColumnRow[], pitch: number): string[] {
  const paragraphs: string[] = [];
  let lines: string[] = [];
  rows.forEach((row, index) => {
    lines.push(row.text);
    const next = rows[index + 1];
    if (next === undefined || endsParagraph(row, next, pitch, rows[index + 2])) {
      paragraphs.push(joinLines(lines));
      lines = [];
    }
  });
  return paragraphs;
}

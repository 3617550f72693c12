import { containsLetter, startsWithLowercase } from '../characters';
import { endsSentence } from '../sentenceEdges';
import { startsWithDivisionLabel } from './divisionLabel';
import type { MarginRow } from './MarginRow';
import { startsWithFootnoteMark } from './separateFootnotes';

// In line pitch.
const MIN_HEADER_SEPARATION = 1.35;
const MIN_FOOTER_SEPARATION = 1.8;
/** From here, even a full line is no part of the body: it is an imprint or a watermark. */
const MIN_DETACHED_SEPARATION = 5;

// Heights relative to a line of the body.
const MAX_TYPE_SIZE = 1.1;
const MAX_INTERRUPTING_TYPE_SIZE = 1.4;
const SMALL_TYPE_SIZE = 0.9;

const ROMAN_PAGE_NUMBER = /^[-–—([ ]*(?=[ivxl])(?:xl|l?x{0,3})(?:ix|iv|v?i{0,3})[-–—)\] ]*$/;
/** `l3`, `[631`, `B 2`: a misread page number or a printer's signature mark. */
const DAMAGED_NUMBER = /^(?=.*\d).{0,5}[^.]$/;
const MIN_TITLE_LENGTH = 4;

function isRunningHeader(row: MarginRow): boolean {
  if (row.separation < MIN_HEADER_SEPARATION || !row.isShort) return false;
  if (row.interruptsSentence) return row.typeSize <= MAX_INTERRUPTING_TYPE_SIZE;
  if (!row.isNearImageEdge || row.typeSize > MAX_TYPE_SIZE) return false;
  if (row.isSpaced) return true;
  if (startsWithDivisionLabel(row.text)) return false;
  if (row.text === row.text.toUpperCase()) return true;
  // The last line of a paragraph, a line of dialogue and a side heading start at the margin.
  return !endsSentence(row.text) && (!row.reachesLeftMargin || row.typeSize < SMALL_TYPE_SIZE);
}

function isRunningFooter(row: MarginRow): boolean {
  return (
    row.separation >= (row.isShort ? MIN_FOOTER_SEPARATION : MIN_DETACHED_SEPARATION) &&
    row.isNearImageEdge &&
    !endsSentence(row.text) &&
    !startsWithFootnoteMark(row.text) &&
    !startsWithDivisionLabel(row.text) &&
    (row.typeSize < SMALL_TYPE_SIZE || !(row.reachesLeftMargin || startsWithLowercase(row.text)))
  );
}

/** Whether `row`, in which no page number was read, is a running header or footer. */
export function isRunningTitle(row: MarginRow): boolean {
  if (ROMAN_PAGE_NUMBER.test(row.text)) return true;
  if (DAMAGED_NUMBER.test(row.text)) {
    const isOutsideBody = row.edge === 'top' ? row.interruptsSentence : row.isNearImageEdge;
    return isOutsideBody && row.separation >= MIN_HEADER_SEPARATION;
  }
  if (row.text.length < MIN_TITLE_LENGTH || !containsLetter(row.text)) return false;
  return row.edge === 'top' ? isRunningHeader(row) : isRunningFooter(row);
}

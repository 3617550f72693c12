import { startsWithLowercase } from '../joinLines';
import { endsSentence } from '../sentenceEdges';
import { startsWithDivisionLabel } from './divisionLabel';
import type { MarginRow } from './MarginRow';

// In line pitch.
const MIN_HEADER_SEPARATION = 1.35;
const MIN_FOOTER_SEPARATION = 1.8;

// Heights relative to a line of the body.
const MAX_TYPE_SIZE = 1.1;
const MAX_INTERRUPTING_TYPE_SIZE = 1.4;
const SMALL_TYPE_SIZE = 0.9;

const ROMAN_PAGE_NUMBER = /^[-–—([ ]*(?=[ivxl])(?:xl|l?x{0,3})(?:ix|iv|v?i{0,3})[-–—)\] ]*$/;
const WORD = /\p{L}{3}/u;
const NOTE_START = /^[\d*†‡([⁰¹²³⁴-⁹]/;

function isRunningHeader(row: MarginRow): boolean {
  if (row.separation < MIN_HEADER_SEPARATION) return false;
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
    row.separation >= MIN_FOOTER_SEPARATION &&
    row.isNearImageEdge &&
    !endsSentence(row.text) &&
    !NOTE_START.test(row.text) &&
    !startsWithDivisionLabel(row.text) &&
    (row.typeSize < SMALL_TYPE_SIZE || !(row.reachesLeftMargin || startsWithLowercase(row.text)))
  );
}

/** Whether `row`, in which no page number was read, is a running header or footer. */
export function isRunningTitle(row: MarginRow): boolean {
  if (ROMAN_PAGE_NUMBER.test(row.text)) return true;
  if (!WORD.test(row.text) || !row.isShort) return false;
  return row.edge === 'top' ? isRunningHeader(row) : isRunningFooter(row);
}

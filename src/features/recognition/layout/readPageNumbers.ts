import { containsLetter } from '../characters';
import { endsWithDivisionLabel } from './divisionLabel';
import type { MarginRow } from './MarginRow';

// In line pitch.
const MIN_SEPARATION = 1.25;
/** A centered chapter number stands further above its text than a page number does. */
const MAX_HEADER_SEPARATION = 4;

/** Height, relative to the body's, above which a row is a title. */
const MAX_TYPE_SIZE = 1.3;
/** Digits have no descenders, so in the body's type they are no higher than its lines. */
const MAX_DIGIT_SIZE = 1.1;
/** Entries of a list are evenly spaced, to within this ratio. */
const MAX_LIST_SEPARATION_RATIO = 1.25;
/** Chapter numbers and printers' signature marks seldom exceed this. */
const MAX_ORDINAL = 60;
/** Below this, a number before a title more often numbers a section or a footnote. */
const MIN_UNSPACED_NUMBER = 10;

// Three digits at most, because four are more often a year.
const LONE_NUMBER = /^(?:p(?:age|ágina|agina|\.)|seite)?(\D*)([1-9]\d{0,2})(\D*)$/i;
const DECORATION = /[-–—~•·([|]/;
const OPENING_BRACKET = /[([]/;
const CLOSING_BRACKET = /[)\]]/;
const LEADING_NUMBER = /^[([]?([1-9]\d{0,2})[)\]]? (.+)$/;
const TRAILING_NUMBER = /^(.+) [([]?([1-9]\d{0,2})[)\]]?$/;
const TITLE_SEPARATOR = /^[|•·/]|[|•·/]$/;
const NOTE_PUNCTUATION = /[.,;]/;

function isLoneNumberPrinted(row: MarginRow, value: number, isDecorated: boolean): boolean {
  if (row.typeSize > MAX_TYPE_SIZE) return false;
  // The last line of a paragraph can be a number too.
  if (row.reachesLeftMargin && row.separation < MIN_SEPARATION) return false;
  const isAtMargin = row.reachesLeftMargin || row.reachesRightMargin;
  if (row.edge === 'bottom') {
    return isAtMargin || row.isCentered || isDecorated || value > MAX_ORDINAL;
  }

  if (row.interruptsSentence || value > MAX_ORDINAL) return true;
  const isAboveTitle = row.innerSeparation > MIN_SEPARATION && row.isCentered && !isDecorated;
  return (
    row.isNearImageEdge &&
    row.typeSize <= MAX_DIGIT_SIZE &&
    (isAtMargin || row.separation <= MAX_HEADER_SEPARATION) &&
    !isAboveTitle
  );
}

interface TitledNumber {
  value: number;
  title: string;
  side: 'left' | 'right';
}

function parseTitledNumbers(text: string): TitledNumber[] {
  const [, leadingDigits, leadingTitle = ''] = LEADING_NUMBER.exec(text) ?? [];
  const [, trailingTitle = '', trailingDigits] = TRAILING_NUMBER.exec(text) ?? [];
  const numbers: TitledNumber[] = [];
  if (leadingDigits)
    numbers.push({ value: Number(leadingDigits), title: leadingTitle, side: 'left' });
  if (trailingDigits) {
    numbers.push({ value: Number(trailingDigits), title: trailingTitle, side: 'right' });
  }
  return numbers.filter(({ title }) => containsLetter(title));
}

/** Left-hand pages have even numbers, and a number is printed on the outer side. */
function isOnOuterSide({ value, side }: TitledNumber): boolean {
  return (value % 2 === 0) === (side === 'left');
}

function isListEntry(row: MarginRow, side: TitledNumber['side']): boolean {
  return (
    row.separation < MAX_LIST_SEPARATION_RATIO * row.innerSeparation &&
    parseTitledNumbers(row.innerRow.text).some((number) => number.side === side)
  );
}

function isTitledNumberPrinted(row: MarginRow, number: TitledNumber): boolean {
  const { value, title, side } = number;
  if (row.separation < MIN_SEPARATION || row.typeSize > MAX_TYPE_SIZE) return false;
  if (isListEntry(row, side)) return false;
  if (side === 'right' && endsWithDivisionLabel(title) && !row.isSpaced) return false;
  if (TITLE_SEPARATOR.test(title) && row.isShort) return true;
  if (!(side === 'left' ? row.reachesLeftMargin : row.reachesRightMargin)) return false;
  if (row.edge === 'bottom' && NOTE_PUNCTUATION.test(title) && !row.isSpaced) return false;
  if (row.isSpaced) return true;
  if (!isOnOuterSide(number) || !row.isShort) return false;
  return row.interruptsSentence || (row.isNearImageEdge && value >= MIN_UNSPACED_NUMBER);
}

/** The numbers in `row` that are placed as a printed page number is. */
export function readPageNumbers(row: MarginRow): number[] {
  const [, prefix = '', digits, suffix = ''] = LONE_NUMBER.exec(row.text) ?? [];
  if (digits !== undefined && !containsLetter(prefix + suffix)) {
    const isDecorated = DECORATION.test(prefix);
    // `3.` numbers a section or a list item, and `§ 3` a paragraph.
    if (prefix.includes('§') || (suffix.startsWith('.') && !isDecorated)) return [];
    // In `[631`, the closing bracket was read as a digit.
    if (OPENING_BRACKET.test(prefix) !== CLOSING_BRACKET.test(suffix)) return [];
    return isLoneNumberPrinted(row, Number(digits), isDecorated) ? [Number(digits)] : [];
  }
  const numbers = parseTitledNumbers(row.text).filter((number) =>
    isTitledNumberPrinted(row, number),
  );
  // A header can hold the chapter's number on its inner side.
  const outerNumbers = numbers.filter(isOnOuterSide);
  return (outerNumbers.length > 0 ? outerNumbers : numbers).map(({ value }) => value);
}

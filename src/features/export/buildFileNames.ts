import { compareOldestFirst } from '@/data/compareRecords';
import type { Book } from '@/data/schemas';

const MAX_NAME_LENGTH = 120;
const MAX_NAME_BYTE_COUNT = 255;
const EXTENSION = '.md';
const FALLBACK_STEM = 'Untitled';

/** What Windows forbids, control characters, and unpaired surrogates. */
const FORBIDDEN_CHARACTER = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
/** A leading dot hides a file, and Windows drops trailing dots and spaces. */
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
/** Windows reserves these names whatever follows the first dot. */
const WINDOWS_DEVICE_NAME = /^(?:con|conin\$|conout\$|prn|aux|nul|(?:com|lpt)[\d¹²³]) *(?:\.|$)/i;

const encoder = new TextEncoder();

function isWithinLimits(name: string): boolean {
  return name.length <= MAX_NAME_LENGTH && encoder.encode(name).length <= MAX_NAME_BYTE_COUNT;
}

/** Drops code points from the end of `stem` until `stem + ending` is within the limits. */
function truncateStem(stem: string, ending: string): string {
  const codePoints = [...stem].slice(0, MAX_NAME_LENGTH);
  while (!isWithinLimits(codePoints.join('') + ending)) codePoints.pop();
  return codePoints.join('').replace(OUTER_DOTS_AND_SPACES, '');
}

function buildStem({ title, author }: Book): string {
  const safeText = (author === '' ? title : `${title} - ${author}`)
    .normalize('NFC')
    .replace(FORBIDDEN_CHARACTER, '_')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const stem = truncateStem(safeText, EXTENSION) || FALLBACK_STEM;
  return WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}` : stem;
}

/** Equal for names that a case-insensitive file system takes for the same file. */
function getCollisionKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFC');
}

function findUnusedName(stem: string, usedKeys: Set<string>): string {
  for (let ordinal = 1; ; ordinal += 1) {
    const ending = ordinal === 1 ? EXTENSION : ` (${ordinal})${EXTENSION}`;
    const name = truncateStem(stem, ending) + ending;
    if (!usedKeys.has(getCollisionKey(name))) return name;
  }
}

/**
 * Returns one unique name per book, in the order of `books`. Older books choose first, so adding a
 * book never renames another.
 */
export function buildFileNames(books: Book[]): string[] {
  const names = new Array<string>(books.length);
  const usedKeys = new Set<string>();
  const oldestFirst = books
    .map((book, index) => ({ book, index }))
    .sort((first, second) => compareOldestFirst(first.book, second.book));
  for (const { book, index } of oldestFirst) {
    const name = findUnusedName(buildStem(book), usedKeys);
    usedKeys.add(getCollisionKey(name));
    names[index] = name;
  }
  return names;
}

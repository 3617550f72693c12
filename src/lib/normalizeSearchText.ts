import { replaceUnstorableCharacters } from './replaceUnstorableCharacters';

/** Applied to lowercase NFKD text: the equivalences that decomposition does not provide. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  // Recomposed before accents are removed, because й is a letter of its own.
  'и\u0306': 'й',
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '\u2010': '-',
  '–': '-',
  '—': '-',
};
const REPLACEABLE = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');

/** Accents, variation selectors, the soft hyphen and zero-width characters. */
const IGNORED = /[\u0300-\u036F\uFE00-\uFE0F\u00AD\u200B-\u200D\u2060]/g;

/**
 * Removes differences of case, accents, width and typographic punctuation. The result is NFC, so a
 * Hangul syllable or a voiced kana stays one character and does not match its parts.
 *
 * The search table stores this function's output: a change to it needs a migration.
 */
export function normalizeSearchText(text: string): string {
  return replaceUnstorableCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACEABLE, (match) => REPLACEMENTS[match] ?? match)
    .replace(IGNORED, '')
    .normalize('NFC');
}

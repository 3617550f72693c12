const LATIN_LIGATURES = /[\uFB00-\uFB06]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[\t\r\n]/g;

/** Expands ligatures only: NFKC over the whole line would also flatten `x²` and `½`. */
export function normalizeLineText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LATIN_LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(IRREGULAR_WHITESPACE, ' ')
    .trim();
}

// eslint-disable-next-line no-control-regex -- NUL is one of the characters to find.
const UNSTORABLE = /\x00|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/**
 * Replaces NUL and lone surrogates with U+FFFD. The phone's SQLite driver reads text only up to
 * the first NUL, and UTF-8 cannot encode a lone surrogate.
 */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE, '\uFFFD');
}

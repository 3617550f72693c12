/* eslint-disable no-control-regex -- NUL is one of the characters to find. */
const NUL_OR_SURROGATE = /[\x00\uD800-\uDFFF]/;
const UNSTORABLE = /\x00|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/**
 * Replaces NUL and lone surrogates with U+FFFD. The phone's SQLite driver reads text only up to
 * the first NUL, and UTF-8 cannot encode a lone surrogate.
 */
export function replaceUnstorableCharacters(text: string): string {
  // The simple pattern is several times faster, and almost no text matches it.
  return NUL_OR_SURROGATE.test(text) ? text.replace(UNSTORABLE, '\uFFFD') : text;
}

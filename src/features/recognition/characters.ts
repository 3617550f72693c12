// Each Unicode property compiles to a large table on first use, so each is declared once.
const LETTER = /\p{L}/u;
const LOWERCASE_LETTER = /^\p{Ll}/u;

export function containsLetter(text: string): boolean {
  return LETTER.test(text);
}

export function startsWithLowercase(text: string): boolean {
  return LOWERCASE_LETTER.test(text);
}

import { containsLetter, startsWithLowercase } from './characters';

/** How a line is attached to the line before it. */
export interface LineJoint {
  /** UTF-16 code units to drop from the end of the earlier line. */
  trimCount: number;
  separator: string;
}

const SOFT_HYPHEN = '\u00AD';
const HYPHENS = `-\u2010${SOFT_HYPHEN}`;
const DASHES = '–—';
/** German shortens a compound before these: `Geistes- und Sozialwissenschaften`. */
const CONJUNCTION_START = /^(?:und|oder|bzw\.|sowie)(?:\s|\/|$)/;
/** Han, kana, their punctuation, and the surrogates of the Han extensions. Hangul is spaced. */
const UNSPACED_END = /(?:[\u3001-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF01-\uFF9F]|[\uD840-\uD8BF].)$/;
const UNSPACED_START = /^[\u3001-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF01-\uFF9F\uD840-\uD8BF]/;

const SPACE: LineJoint = { trimCount: 0, separator: ' ' };
const NO_SPACE: LineJoint = { trimCount: 0, separator: '' };
const DROP_HYPHEN: LineJoint = { trimCount: 1, separator: '' };

/** Whether `text` ends with a hyphen that is attached to a letter. */
export function endsWithBrokenWord(text: string): boolean {
  return HYPHENS.includes(text.slice(-1)) && containsLetter(text.slice(-2, -1));
}

function getHyphenJoint(previous: string, next: string): LineJoint {
  // Portuguese and Polish repeat the hyphen of a compound on the next line.
  if (HYPHENS.includes(next.charAt(0))) return DROP_HYPHEN;
  if (CONJUNCTION_START.test(next)) return { trimCount: 1, separator: '- ' };
  if (endsWithBrokenWord(previous) && startsWithLowercase(next)) return DROP_HYPHEN;
  return { trimCount: 1, separator: '-' };
}

/** `previous` and `next` are trimmed and not empty. */
export function getLineJoint(previous: string, next: string): LineJoint {
  const ending = previous.slice(-2);
  const lastCharacter = ending.charAt(1);
  if (lastCharacter !== '' && !ending.startsWith(' ')) {
    if (HYPHENS.includes(lastCharacter)) return getHyphenJoint(previous, next);
    if (DASHES.includes(lastCharacter)) return NO_SPACE;
  }
  return UNSPACED_END.test(ending) && UNSPACED_START.test(next) ? NO_SPACE : SPACE;
}

/** Joins the lines of one paragraph. */
export function joinLines(lines: readonly string[]): string {
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      if (next === undefined) return line;
      const { trimCount, separator } = getLineJoint(line, next);
      return line.slice(0, line.length - trimCount) + separator;
    })
    .join('');
}

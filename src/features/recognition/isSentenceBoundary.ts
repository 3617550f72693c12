import { startsWithLowercase } from './joinLines';
import {
  AMBIGUOUS_ABBREVIATIONS,
  NUMBER_ABBREVIATIONS,
  ORDINAL_DETERMINERS,
  ORDINAL_NOUNS,
  PREFIX_ABBREVIATIONS,
  SENTENCE_STARTERS,
  SPEECH_VERBS,
} from './sentenceLexicon';

interface BoundaryCandidate {
  /** The end of the current sentence, up to the terminator. */
  before: string;
  terminator: string;
  /** Closing quotes, brackets and footnote marks between the terminator and the space. */
  suffix: string;
  /** The start of the text after the space. */
  after: string;
}

const WORD_SEPARATOR = /[\s—–]+/;
const OPENING_PUNCTUATION = /^[\s"'“”„‘’‚«»‹›([¿¡—–-]+/;
const CONTINUING_PUNCTUATION = /^[.,;:!?…]/;
const WORD_END = /[\s,;:!?'’”)]|$/;
const CLOSING_QUOTE = /["'”’]/;
const DIGIT_START = /^\d/;
const SHORT_NUMBER = /^\d{1,3}$/;
const LIST_LABEL = /^(?:\d{1,3}(?:\.\d+)*|[IVX]+)$/;
const ROMAN_NUMERAL = /^[IVX]+$/;
/** `J`, `p`, `U.S`, `J.-P`, `Ph.D` */
const INITIALS = /^(?:\p{L}{1,2}\.-?)*\p{L}$/u;

function getFirstWord(text: string): string {
  return text.slice(0, text.search(WORD_END));
}

function isPeriodBoundary(before: string, nextText: string): boolean {
  const words = before.split(WORD_SEPARATOR);
  const word = (words[words.length - 1] ?? '').replace(OPENING_PUNCTUATION, '');
  const previousWord = words[words.length - 2];
  const nextWord = getFirstWord(nextText);

  if (PREFIX_ABBREVIATIONS.has(word)) return false;
  if (previousWord === undefined && LIST_LABEL.test(word)) return false;
  if (DIGIT_START.test(nextWord) && NUMBER_ABBREVIATIONS.has(word.toLowerCase())) return false;
  if (SENTENCE_STARTERS.has(nextWord)) return true;
  if (SHORT_NUMBER.test(word)) {
    const hasDeterminer = ORDINAL_DETERMINERS.has(previousWord?.toLowerCase() ?? '');
    return !hasDeterminer && !ORDINAL_NOUNS.has(nextWord.replace('.', ''));
  }
  return !(AMBIGUOUS_ABBREVIATIONS.has(word) || ROMAN_NUMERAL.test(word) || INITIALS.test(word));
}

function startsWithSpeechTag(text: string): boolean {
  const [, verb = ''] = text.split(' ', 2);
  return SPEECH_VERBS.has(getFirstWord(verb).replace('.', ''));
}

export function isSentenceBoundary({ before, terminator, suffix, after }: BoundaryCandidate) {
  const nextText = after.replace(OPENING_PUNCTUATION, '');
  if (before === '' || startsWithLowercase(nextText) || CONTINUING_PUNCTUATION.test(after)) {
    return false;
  }
  if (terminator === '.') return suffix !== '' || isPeriodBoundary(before, nextText);
  return !(CLOSING_QUOTE.test(suffix) && nextText === after && startsWithSpeechTag(after));
}

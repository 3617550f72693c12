import { containsLetter, startsWithLowercase } from './characters';
import {
  AMBIGUOUS_ABBREVIATIONS,
  DATE_ABBREVIATIONS,
  INVERSION_WORDS,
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
const OPENING_PUNCTUATION = /^[\s,"'“”„‘’‚«»‹›([¿¡—–-]+/;
/** `,,` is not a comma but the low opening quote of Dutch, German and Polish. */
const CONTINUING_PUNCTUATION = /^(?:[.;:!?…]|,[^,])/;
const WORD_END = /[\s,;:!?'’”)]|$/;
const CLOSING_QUOTE = /["'”’]/;
const DIGIT_START = /^\d/;
const SHORT_NUMBER = /^\d{1,3}$/;
const LIST_LABEL = /^(?:\d{1,3}(?:\.\d+)*|[IVX]+)$/;
const ROMAN_NUMERAL = /^[IVX]+$/;
/** The shape of `J`, `p`, `U.S`, `J.-P` and `Ph.D`. */
const INITIALS = /^(?:\D{1,2}\.-?)*\D$/;

function getFirstWord(text: string): string {
  return text.slice(0, text.search(WORD_END));
}

function isAmbiguousAbbreviation(word: string): boolean {
  if (AMBIGUOUS_ABBREVIATIONS.has(word) || ROMAN_NUMERAL.test(word)) return true;
  return INITIALS.test(word) && containsLetter(word) && !DATE_ABBREVIATIONS.has(word);
}

/** `said I.` and `so do I.` end with a pronoun, not an initial. */
function precedesPronoun(word: string): boolean {
  return SPEECH_VERBS.has(word) || INVERSION_WORDS.has(word);
}

function isPeriodBoundary({ before, suffix }: BoundaryCandidate, nextText: string): boolean {
  const words = before.split(WORD_SEPARATOR);
  const word = (words[words.length - 1] ?? '').replace(OPENING_PUNCTUATION, '');
  const previousWord = words[words.length - 2];
  const nextWord = getFirstWord(nextText);
  const isBeforeNumber = DIGIT_START.test(suffix || nextWord);

  if (isBeforeNumber && NUMBER_ABBREVIATIONS.has(word.toLowerCase())) return false;
  if (suffix !== '') return true;
  if (PREFIX_ABBREVIATIONS.has(word)) return false;
  if (previousWord === undefined && LIST_LABEL.test(word)) return false;
  if (word === 'I' && precedesPronoun(previousWord ?? '')) return true;
  if (SENTENCE_STARTERS.has(nextWord)) return true;
  if (SHORT_NUMBER.test(word)) {
    const hasDeterminer = ORDINAL_DETERMINERS.has(previousWord?.toLowerCase() ?? '');
    return !hasDeterminer && !ORDINAL_NOUNS.has(nextWord.replace('.', ''));
  }
  return !isAmbiguousAbbreviation(word);
}

function startsWithSpeechTag(text: string): boolean {
  const [, verb = ''] = text.split(' ', 2);
  return SPEECH_VERBS.has(getFirstWord(verb).replace('.', ''));
}

export function isSentenceBoundary(candidate: BoundaryCandidate): boolean {
  const { before, terminator, suffix, after } = candidate;
  const nextText = after.replace(OPENING_PUNCTUATION, '');
  if (before === '' || startsWithLowercase(nextText) || CONTINUING_PUNCTUATION.test(after)) {
    return false;
  }
  if (terminator === '.') return isPeriodBoundary(candidate, nextText);
  return !(CLOSING_QUOTE.test(suffix) && nextText === after && startsWithSpeechTag(after));
}

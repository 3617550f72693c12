import { endsWithBrokenWord, startsWithLowercase } from './joinLines';

/** A terminator, then any closing quotes, brackets and a footnote mark. */
const SENTENCE_END = /[.!?…:。？！][\s"'“”‘’«»‹›)\]」』）*†‡\d⁰¹²³⁴-⁹]*$/;
const ENDING_LENGTH = 8;

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-ENDING_LENGTH));
}

/** Whether the wording alone shows that `next` completes a sentence that `previous` leaves open. */
export function continuesSentence(previous: string, next: string): boolean {
  return endsWithBrokenWord(previous) || (startsWithLowercase(next) && !endsSentence(previous));
}

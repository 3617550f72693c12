import { startsWithLowercase } from './characters';
import { PREFIX_ABBREVIATIONS } from './sentenceLexicon';

/** A terminator, then any closing quotes, brackets and a footnote mark. */
const SENTENCE_END = /[.!?…:。？！][\s"'“”‘’«»‹›)\]」』）*†‡\d⁰¹²³⁴-⁹]*$/;
const ENDING_LENGTH = 8;
const MAX_HEADING_LENGTH = 60;

export function endsSentence(text: string): boolean {
  const ending = text.slice(-ENDING_LENGTH);
  const stem = ending.slice(ending.lastIndexOf(' ') + 1, -1);
  return SENTENCE_END.test(ending) && !(ending.endsWith('.') && PREFIX_ABBREVIATIONS.has(stem));
}

function startsWithHeading(text: string): boolean {
  const length = text.indexOf('\n');
  return length !== -1 && length <= MAX_HEADING_LENGTH && !endsSentence(text.slice(0, length));
}

/** Whether the page text `next` completes a sentence that the page text `previous` leaves open. */
export function continuesAcrossPages(previous: string, next: string): boolean {
  return startsWithLowercase(next) || !(endsSentence(previous) || startsWithHeading(next));
}

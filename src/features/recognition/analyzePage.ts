import type { RecognitionResult } from '@/services/TextRecognizer';

import { joinLines } from './joinLines';
import { normalizeLineText } from './normalizeLineText';

export interface PageAnalysis {
  /** Every recognized word in reading order, with a blank line between paragraphs. */
  text: string;
  /** `text` without running header, footer and page number. */
  bodyText: string;
  pageNumber: number | null;
  /** `bodyText` without the footnotes. */
  mainText: string;
  footnoteText: string;
}

export function analyzePage(result: RecognitionResult): PageAnalysis {
  const text = result.blocks
    .map((block) => joinLines(block.text.split('\n').map(normalizeLineText).filter(Boolean)))
    .filter(Boolean)
    .join('\n\n');
  return { text, bodyText: text, pageNumber: null, mainText: text, footnoteText: '' };
}

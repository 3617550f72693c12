import type { TextRange } from '@/lib/TextRange';

import type { PageAnalysis } from './analyzePage';
import { getLineJoint, startsWithLowercase, type LineJoint } from './joinLines';
import { continuesAcrossPages } from './sentenceEdges';

export interface JoinedPages {
  text: string;
  /** Sorted and contiguous. A separator belongs to the segment before it. */
  segments: (TextRange & { pageIndex: number })[];
}

interface PagePart {
  text: string;
  pageIndex: number;
  isFootnote: boolean;
}

const PARAGRAPH_BREAK: LineJoint = { trimCount: 0, separator: '\n\n' };
const NO_JOINT: LineJoint = { trimCount: 0, separator: '' };

function listParts(pages: PageAnalysis[]): PagePart[] {
  const mainParts = pages.map((page, pageIndex) => ({
    // A page that holds nothing but a header or a number still has to be selectable.
    text: pages.length === 1 || page.bodyText === '' ? page.text : page.mainText,
    pageIndex,
    isFootnote: false,
  }));
  const footnoteParts = pages.map((page, pageIndex) => ({
    text: pages.length === 1 ? '' : page.footnoteText,
    pageIndex,
    isFootnote: true,
  }));
  return [...mainParts, ...footnoteParts].filter((part) => part.text !== '');
}

function getPartJoint(part: PagePart, next: PagePart | undefined): LineJoint {
  if (next === undefined) return NO_JOINT;
  // Footnotes often lack a final period, so only a lowercase start shows that one continues.
  const isContinued = next.isFootnote
    ? part.isFootnote && startsWithLowercase(next.text)
    : continuesAcrossPages(part.text, next.text);
  return isContinued ? getLineJoint(part.text, next.text) : PARAGRAPH_BREAK;
}

/** One page gives its whole text. Several give their main texts, and then their footnotes. */
export function joinPages(pages: PageAnalysis[]): JoinedPages {
  const parts = listParts(pages);
  const joined: JoinedPages = { text: '', segments: [] };
  parts.forEach((part, index) => {
    const { trimCount, separator } = getPartJoint(part, parts[index + 1]);
    const start = joined.text.length;
    joined.text += part.text.slice(0, part.text.length - trimCount) + separator;
    joined.segments.push({ start, end: joined.text.length, pageIndex: part.pageIndex });
  });
  return joined;
}

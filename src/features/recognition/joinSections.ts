import type { TextRange } from '@/lib/TextRange';

import { startsWithLowercase } from './characters';
import { getLineJoint, type LineJoint } from './joinLines';
import { continuesAcrossPages } from './sentenceEdges';

/** A part of one printed page. `margin` is a header, a footer or noise. */
export interface Section {
  role: 'main' | 'footnotes' | 'margin';
  text: string;
}

export const PARAGRAPH_BREAK = '\n\n';

function isContinued(section: Section, next: Section): boolean {
  if (section.role !== next.role || section.role === 'margin') return false;
  // Footnotes often lack a final period, so only a lowercase start shows that one continues.
  return section.role === 'footnotes'
    ? startsWithLowercase(next.text)
    : continuesAcrossPages(section.text, next.text);
}

function getSectionJoint(section: Section, next: Section | undefined): LineJoint {
  if (next === undefined) return { trimCount: 0, separator: '' };
  if (isContinued(section, next)) return getLineJoint(section.text, next.text);
  return { trimCount: 0, separator: PARAGRAPH_BREAK };
}

/** Joins the non-empty sections, and gives each one's range, including the separator after it. */
export function joinSections<Part extends Section>(sections: Part[]) {
  const parts = sections.filter((section) => section.text !== '');
  const ranges: (TextRange & { section: Part })[] = [];
  let text = '';
  parts.forEach((section, index) => {
    const { trimCount, separator } = getSectionJoint(section, parts[index + 1]);
    const start = text.length;
    text += section.text.slice(0, section.text.length - trimCount) + separator;
    ranges.push({ start, end: text.length, section });
  });
  return { text, ranges };
}

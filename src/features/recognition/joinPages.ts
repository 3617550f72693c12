import type { TextRange } from '@/lib/TextRange';

import type { PageAnalysis } from './analyzePage';
import { joinSections, type Section } from './joinSections';

export interface JoinedPages {
  text: string;
  /** Sorted and contiguous. A separator belongs to the segment before it. */
  segments: (TextRange & { pageIndex: number })[];
}

type PageSection = Section & { pageIndex: number };

function listSections(pages: PageAnalysis[]): PageSection[] {
  if (pages.length === 1) return pages.map(({ text }) => ({ role: 'main', text, pageIndex: 0 }));
  return [
    ...pages.map((page, pageIndex): PageSection => ({
      role: 'main',
      text: page.mainText,
      pageIndex,
    })),
    ...pages.map((page, pageIndex): PageSection => ({
      role: 'footnotes',
      text: page.footnoteText,
      pageIndex,
    })),
  ];
}

/** One page gives its whole text. Several give their main texts, and then their footnotes. */
export function joinPages(pages: PageAnalysis[]): JoinedPages {
  const { text, ranges } = joinSections(listSections(pages));
  const segments = ranges.map(({ start, end, section }) => ({
    start,
    end,
    pageIndex: section.pageIndex,
  }));
  return { text, segments };
}

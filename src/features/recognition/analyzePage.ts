import type { RecognitionResult, RecognizedLine } from '@/services/TextRecognizer';

import { startsWithLowercase } from './characters';
import { endsWithBrokenWord, joinLines } from './joinLines';
import { joinSections, PARAGRAPH_BREAK, type Section } from './joinSections';
import { buildParagraphs } from './layout/buildParagraphs';
import { buildRows } from './layout/buildRows';
import { describeColumnRows } from './layout/ColumnRow';
import { locateLines } from './layout/locateLines';
import { measurePage } from './layout/measurePage';
import { separateFootnotes } from './layout/separateFootnotes';
import { separateMargins } from './layout/separateMargins';
import { separateNoise } from './layout/separateNoise';
import { splitColumns } from './layout/splitColumns';
import { splitSpread } from './layout/splitSpread';
import type { PageMetrics, Row, TextLine } from './layout/TextLine';
import { readBlockLines } from './readBlockLines';

export interface PageAnalysis {
  /** Every recognized word in reading order, with a blank line between paragraphs. */
  text: string;
  /** `text` without running header, footer, page number, specks and a cut-off facing page. */
  bodyText: string;
  /** Null unless the photo shows exactly one candidate. */
  pageNumber: number | null;
  /** `bodyText` without the footnotes. */
  mainText: string;
  footnoteText: string;
}

function readColumns(columns: Row[][], metrics: PageMetrics): string {
  const rows = columns.flatMap((column) => describeColumnRows(column, metrics));
  return buildParagraphs(rows, metrics.pitch).join(PARAGRAPH_BREAK);
}

function createMarginSection({ text }: Row): Section {
  return { role: 'margin', text };
}

function analyzePrintedPage(lines: TextLine[], metrics: PageMetrics) {
  const { pitch } = metrics;
  const { headerRows, bodyLines, footerRows, pageNumbers } = separateMargins(lines, metrics);
  const columns = splitColumns(bodyLines, pitch).map((column) => buildRows(column, pitch));
  const { mainColumns, footnoteColumns } = separateFootnotes(columns, metrics);
  const sections: Section[] = [
    ...headerRows.map(createMarginSection),
    { role: 'main', text: readColumns(mainColumns, metrics) },
    { role: 'footnotes', text: readColumns(footnoteColumns, metrics) },
    ...footerRows.map(createMarginSection),
  ];
  return { sections, pageNumbers };
}

/** Keeps the engine's order and blocks, except that a word broken across two blocks is mended. */
function analyzeWithoutGeometry(blocks: RecognizedLine[][]): PageAnalysis {
  const paragraphs: string[][] = [];
  for (const block of blocks) {
    const lines = block.map((line) => line.text);
    const previous = paragraphs.at(-1);
    const isContinued =
      endsWithBrokenWord(previous?.at(-1) ?? '') && startsWithLowercase(lines[0] ?? '');
    if (previous && isContinued) previous.push(...lines);
    else paragraphs.push(lines);
  }
  const text = paragraphs.map(joinLines).join(PARAGRAPH_BREAK);
  return { text, bodyText: text, pageNumber: null, mainText: text, footnoteText: '' };
}

export function analyzePage(result: RecognitionResult): PageAnalysis {
  const blocks = result.blocks.map(readBlockLines).filter((block) => block.length > 0);
  const located = locateLines(blocks, result);
  if (located === null) return analyzeWithoutGeometry(blocks);

  const metrics = measurePage(located.lines, located.imageBox);
  const { pageLines, noiseLines } = separateNoise(located.lines, metrics);
  const pages = splitSpread(pageLines, metrics).map((lines) => analyzePrintedPage(lines, metrics));
  const [pageNumber = null, ...otherNumbers] = new Set(pages.flatMap((page) => page.pageNumbers));

  const sections: Section[] = [
    ...pages.flatMap((page) => page.sections),
    { role: 'margin', text: noiseLines.map(({ text }) => text).join(' ') },
  ];
  return {
    text: joinSections(sections).text,
    bodyText: joinSections(sections.filter(({ role }) => role !== 'margin')).text,
    pageNumber: otherNumbers.length === 0 ? pageNumber : null,
    mainText: joinSections(sections.filter(({ role }) => role === 'main')).text,
    footnoteText: joinSections(sections.filter(({ role }) => role === 'footnotes')).text,
  };
}

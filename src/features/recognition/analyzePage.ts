import type { RecognitionResult, RecognizedLine } from '@/services/TextRecognizer';

import { endsWithBrokenWord, joinLines, startsWithLowercase } from './joinLines';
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
import { continuesAcrossPages } from './sentenceEdges';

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

const PARAGRAPH_BREAK = '\n\n';

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter((paragraph) => paragraph !== '').join(PARAGRAPH_BREAK);
}

/** Joins the texts of the pages of a spread. */
function joinPageTexts(texts: string[]): string {
  const [left = '', right = ''] = texts;
  return continuesAcrossPages(left, right) ? joinLines([left, right]) : joinParagraphs(texts);
}

function readColumns(columns: Row[][], metrics: PageMetrics): string {
  const rows = columns.flatMap((column) => describeColumnRows(column, metrics));
  return joinParagraphs(buildParagraphs(rows, metrics.pitch));
}

function analyzePrintedPage(lines: TextLine[], metrics: PageMetrics) {
  const { pitch } = metrics;
  const { headerRows, bodyLines, footerRows, pageNumbers } = separateMargins(lines, metrics);
  const columns = splitColumns(bodyLines, pitch).map((column) => buildRows(column, pitch));
  const { mainColumns, footnoteColumns } = separateFootnotes(columns, metrics);
  return {
    header: joinParagraphs(headerRows.map(({ text }) => text)),
    main: readColumns(mainColumns, metrics),
    footnotes: readColumns(footnoteColumns, metrics),
    footer: joinParagraphs(footerRows.map(({ text }) => text)),
    pageNumbers,
  };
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
  const text = joinParagraphs(paragraphs.map(joinLines));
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

  const mainText = joinPageTexts(pages.map((page) => page.main));
  const footnoteText = joinParagraphs(pages.map((page) => page.footnotes));
  const bodyText =
    footnoteText === ''
      ? mainText
      : joinParagraphs(pages.flatMap((page) => [page.main, page.footnotes]));
  const hasMargins = pages.some((page) => page.header !== '' || page.footer !== '');
  const pageTexts = hasMargins
    ? pages.flatMap((page) => [page.header, page.main, page.footnotes, page.footer])
    : [bodyText];
  return {
    text: joinParagraphs([...pageTexts, noiseLines.map(({ text }) => text).join(' ')]),
    bodyText,
    pageNumber: otherNumbers.length === 0 ? pageNumber : null,
    mainText,
    footnoteText,
  };
}

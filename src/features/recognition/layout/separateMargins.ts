import { buildRows } from './buildRows';
import { isRunningTitle } from './isRunningTitle';
import { describeMarginRow, type PageEdge } from './MarginRow';
import { readPageNumbers } from './readPageNumbers';
import type { PageMetrics, Row, TextLine } from './TextLine';

/** Rows examined at each edge: a speck or watermark, a title and a number. */
const MAX_MARGIN_ROW_COUNT = 3;
/** Rows that give the margins near an edge. Perspective moves them along the page. */
const BODY_SAMPLE_COUNT = 12;
/** A title is recognized only by its contrast with this many rows of body text. */
const MIN_BODY_ROW_COUNT = 2;
const MAX_SPECK_LENGTH = 3;

/** Finds the header or footer among `rows`, which are sorted from `edge` inward. */
function findMargin(rows: Row[], edge: PageEdge, metrics: PageMetrics) {
  let rowCount = 0;
  for (const [index, row] of rows.slice(0, MAX_MARGIN_ROW_COUNT).entries()) {
    const bodyRows = rows.slice(index + 1, index + 1 + BODY_SAMPLE_COUNT);
    const marginRow = describeMarginRow(row, bodyRows, edge, metrics);
    if (marginRow === null) break;

    // A centered number under a header numbers a section.
    const isUnderHeader = edge === 'top' && rowCount > 0;
    const isSectionNumber = isUnderHeader && marginRow.isCentered && !marginRow.interruptsSentence;
    const pageNumbers = isSectionNumber && !marginRow.isSpaced ? [] : readPageNumbers(marginRow);
    if (pageNumbers.length > 0) return { rowCount: index + 1, pageNumbers };

    if (rowCount === 0 && bodyRows.length >= MIN_BODY_ROW_COUNT && isRunningTitle(marginRow)) {
      rowCount = index + 1;
    } else if (row.text.length > MAX_SPECK_LENGTH) {
      break;
    }
  }
  return { rowCount, pageNumbers: [] };
}

/** Separates the running header, the footer and the candidates for the page number. */
export function separateMargins(lines: TextLine[], metrics: PageMetrics) {
  const rows = buildRows(lines, metrics.pitch);
  const header = findMargin(rows, 'top', metrics);
  const footer = findMargin(rows.slice(header.rowCount).reverse(), 'bottom', metrics);
  const headerRows = rows.slice(0, header.rowCount);
  const footerRows = rows.slice(rows.length - footer.rowCount);
  const marginLines = new Set([...headerRows, ...footerRows].flatMap((row) => row.lines));
  return {
    headerRows,
    footerRows,
    bodyLines: lines.filter((line) => !marginLines.has(line)),
    pageNumbers: [...header.pageNumbers, ...footer.pageNumbers],
  };
}

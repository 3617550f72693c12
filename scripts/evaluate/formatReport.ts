import { METHODS, type Method, type PageEvaluation } from './evaluatePage';

function formatTable(rows: string[][]): string {
  const widths = (rows[0] ?? []).map((_, column) =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0)),
  );
  const padCell = (cell: string, column: number) =>
    column === 0 ? cell.padEnd(widths[0] ?? 0) : cell.padStart(widths[column] ?? 0);
  return rows.map((row) => row.map(padCell).join('  ')).join('\n');
}

function formatRate(rate: number | null): string {
  return rate === null || !Number.isFinite(rate) ? '-' : rate.toFixed(2);
}

function formatCheck(isPassed: boolean): string {
  return isPassed ? 'ok' : 'FAILED';
}

function listErrorRates(pages: PageEvaluation[], method: Method): number[] {
  return pages.flatMap((page) => page.scores[method].errorRate ?? []);
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return computeMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

function formatPages(pages: PageEvaluation[]): string {
  return formatTable([
    [
      'page',
      ...METHODS.map((method) => `${method} %`),
      'printed',
      'found',
      'outcome',
      'shuffle',
      'characters',
    ],
    ...pages.map((page) => [
      page.name,
      ...METHODS.map((method) => formatRate(page.scores[method].errorRate)),
      `${page.expected.pageNumber ?? '-'}`,
      `${page.scores.analyzePage.pageNumber ?? '-'}`,
      page.scores.analyzePage.pageNumberOutcome,
      formatCheck(page.isShuffleInvariant),
      formatCheck(page.keepsEveryCharacter),
    ]),
  ]);
}

function formatErrorRates(label: string, pages: PageEvaluation[]): string {
  const plainRates = listErrorRates(pages, 'plain');
  return formatTable([
    [
      `${label} (${plainRates.length} with text)`,
      'mean %',
      'of plain',
      'median %',
      'of plain',
      'worst change',
    ],
    ...METHODS.map((method) => {
      const rates = listErrorRates(pages, method);
      const changes = rates.map((rate, index) => rate - (plainRates[index] ?? 0));
      return [
        method,
        computeMean(rates),
        computeMean(rates) / computeMean(plainRates),
        computeMedian(rates),
        computeMedian(rates) / computeMedian(plainRates),
        Math.max(...changes),
      ].map((cell) => (typeof cell === 'number' ? formatRate(cell) : cell));
    }),
  ]);
}

function formatPageNumbers(pages: PageEvaluation[]): string {
  const printedCount = pages.filter((page) => page.expected.pageNumber !== null).length;
  const readCount = pages.filter((page) => page.isPageNumberRead).length;
  const outcomes = ['right', 'missed', 'wrong'];
  return formatTable([
    [`page numbers (${printedCount} printed, ${readCount} in the recognized text)`, ...outcomes],
    ...METHODS.map((method) => [
      method,
      ...outcomes.map(
        (outcome) =>
          `${pages.filter((page) => page.scores[method].pageNumberOutcome === outcome).length}`,
      ),
    ]),
  ]);
}

export function formatReport(pages: PageEvaluation[]): string {
  const kinds = [...new Set(pages.map((page) => page.expected.kind))];
  const kindTables = kinds.map((kind) =>
    formatErrorRates(
      kind,
      pages.filter((page) => page.expected.kind === kind),
    ),
  );
  const invariantCount = pages.filter((page) => page.isShuffleInvariant).length;
  const completeCount = pages.filter((page) => page.keepsEveryCharacter).length;
  return [
    formatPages(pages),
    ...(kinds.length > 1 ? kindTables : []),
    formatErrorRates('all', pages),
    formatPageNumbers(pages),
    `Same result with shuffled blocks: ${invariantCount} of ${pages.length} pages.\n` +
      `Every letter and digit kept: ${completeCount} of ${pages.length} pages.`,
  ].join('\n\n');
}

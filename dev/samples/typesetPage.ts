import serifFontUrl from '@fontsource/pt-serif/files/pt-serif-latin-400-normal.woff2?url';

/** In a paragraph, a leading tab indents the first line and `|` marks a hyphenation point. */
export interface PageLayout {
  header: string;
  pageNumber: number;
  fontSize: number;
  /** The paragraphs of each column. */
  columns: string[][];
  footnotes: string[];
}

interface TextArea {
  left: number;
  top: number;
  width: number;
  fontSize: number;
}

type Context = OffscreenCanvasRenderingContext2D;

const PAGE_WIDTH = 1200;
const PAGE_HEIGHT = 1660;
const MARGIN = 104;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const COLUMN_GAP = 56;
const HEADER_BASELINE = 150;
const BODY_TOP = 210;
const FOOTNOTES_TOP = 1410;
const FOOTNOTE_FONT_SIZE = 26;
const LINE_HEIGHT_RATIO = 1.55;

// The font is bundled, so lines break and are recognized alike on every machine.
const serifFont = new FontFace('PageSerif', `url(${serifFontUrl})`);

function formatLine(markedText: string): string {
  return markedText.replace(/\|$/, '-').replaceAll('|', '').trimEnd();
}

function breakLines(context: Context, paragraph: string, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const fragment of paragraph.split(/(?<=[ |])/)) {
    if (context.measureText(formatLine(line + fragment)).width > width) {
      lines.push(formatLine(line));
      line = '';
    }
    line += fragment;
  }
  return [...lines, formatLine(line)];
}

function drawParagraphs(context: Context, paragraphs: string[], area: TextArea): void {
  context.font = `${area.fontSize}px PageSerif`;
  let baseline = area.top + area.fontSize;
  for (const paragraph of paragraphs) {
    const lines = breakLines(context, paragraph.replace('\t', '\u2003'), area.width);
    for (const [index, line] of lines.entries()) {
      const isParagraphEnd = index === lines.length - 1 && !/[\p{L}-]$/u.test(line);
      const extraWidth = isParagraphEnd ? 0 : area.width - context.measureText(line).width;
      context.wordSpacing = `${extraWidth / Math.max(1, line.split(' ').length - 1)}px`;
      context.fillText(line, area.left, baseline);
      context.wordSpacing = '0px';
      baseline += area.fontSize * LINE_HEIGHT_RATIO;
    }
  }
}

function drawHeader(context: Context, { header, pageNumber }: PageLayout): void {
  const isLeftPage = pageNumber % 2 === 0;
  context.save();
  context.font = '40px PageSerif';
  context.letterSpacing = '3px';
  context.textAlign = isLeftPage ? 'left' : 'right';
  context.fillText(String(pageNumber), isLeftPage ? MARGIN : PAGE_WIDTH - MARGIN, HEADER_BASELINE);
  context.textAlign = 'center';
  context.fillText(header, PAGE_WIDTH / 2, HEADER_BASELINE);
  context.restore();
}

/** `shadeWidth` is the width of the gradient from `shadeColor` at the left edge to `color`. */
function createSurface(color: string, shadeColor: string, shadeWidth: number): Context {
  const context = new OffscreenCanvas(PAGE_WIDTH, PAGE_HEIGHT).getContext('2d') as Context;
  const gradient = context.createLinearGradient(0, 0, shadeWidth, 0);
  gradient.addColorStop(0, shadeColor);
  gradient.addColorStop(1, color);
  context.fillStyle = gradient;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  return context;
}

function encodeJpeg(context: Context): Promise<Blob> {
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}

export async function typesetPage(layout: PageLayout): Promise<Blob> {
  document.fonts.add(await serifFont.load());
  const context = createSurface('#f1e8d5', '#c4b9a0', 150);
  context.fillStyle = '#2a241c';
  drawHeader(context, layout);

  const columnPitch = (TEXT_WIDTH + COLUMN_GAP) / layout.columns.length;
  for (const [index, paragraphs] of layout.columns.entries()) {
    drawParagraphs(context, paragraphs, {
      left: MARGIN + index * columnPitch,
      top: BODY_TOP,
      width: columnPitch - COLUMN_GAP,
      fontSize: layout.fontSize,
    });
  }
  drawParagraphs(context, layout.footnotes, {
    left: MARGIN,
    top: FOOTNOTES_TOP,
    width: TEXT_WIDTH,
    fontSize: FOOTNOTE_FONT_SIZE,
  });
  return encodeJpeg(context);
}

export function drawBlankWall(): Promise<Blob> {
  return encodeJpeg(createSurface('#8f8b82', '#6b6861', PAGE_WIDTH));
}

import type {
  Point,
  RecognitionResult,
  RecognizedBlock,
  RecognizedLine,
} from '@/services/TextRecognizer';

export const PITCH = 30;
const TEXT_LEFT = 100;
export const TEXT_WIDTH = 800;
export const BODY_TOP = 160;

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 24;

interface BlockOptions {
  top: number;
  left?: number;
  /** Every line is stretched to this width. */
  width?: number;
  /** Type size relative to the body's. */
  scale?: number;
  /** Position between the margins of the page. Overrides `left`. */
  align?: 'center' | 'right';
}

/** Sets `texts` in a fixed-width type, one per line. Leading spaces indent a line. */
export function createBlock(texts: string[], options: BlockOptions): RecognizedBlock {
  const { top, left = TEXT_LEFT, scale = 1, align } = options;
  const lines = texts.map((indentedText, index) => {
    const text = indentedText.trimStart();
    const indent = (indentedText.length - text.length) * CHARACTER_WIDTH * scale;
    const width = options.width ? options.width - indent : text.length * CHARACTER_WIDTH * scale;
    const slack = (TEXT_WIDTH - width) / (align === 'center' ? 2 : 1);
    const frame = {
      left: align ? TEXT_LEFT + slack : left + indent,
      top: top + index * PITCH * scale,
      width,
      height: LINE_HEIGHT * scale,
    };
    return { text, frame };
  });
  return { text: lines.map((line) => line.text).join('\n'), lines };
}

export function createPage(blocks: RecognizedBlock[], width = 1000): RecognitionResult {
  return { width, height: 1400, blocks };
}

/** A justified paragraph that repeats `word`, so that a test can tell where each paragraph went. */
export function createParagraph(word: string, options: BlockOptions & { lineCount?: number }) {
  const { width = TEXT_WIDTH, lineCount = 6, scale = 1 } = options;
  const wordCount = Math.floor(width / (CHARACTER_WIDTH * scale * (word.length + 1)));
  const line = Array<string>(wordCount).fill(word).join(' ');
  const texts = Array.from({ length: lineCount }, (_, index) => {
    const text = index === 0 ? line.charAt(0).toUpperCase() + line.slice(1) : line;
    return index === lineCount - 1 ? `${text}.` : text;
  });
  return createBlock(texts, { ...options, width });
}

/** The words of `text` in lowercase, with consecutive repeats removed. */
export function listWordRuns(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word, index) => word !== words[index - 1]);
}

export function splitIntoLineBlocks(page: RecognitionResult): RecognitionResult {
  const lines = page.blocks.flatMap((block) => block.lines);
  return { ...page, blocks: lines.map((line) => ({ text: line.text, lines: [line] })) };
}

/** Moves every line's corners through `transform`, and recomputes its axis-aligned frame. */
export function transformPage(
  page: RecognitionResult,
  transform: (point: Point) => Point,
  { hasCornerPoints }: { hasCornerPoints: boolean },
): RecognitionResult {
  function transformLine({ text, frame }: RecognizedLine): RecognizedLine {
    const { left, top, width, height } = frame!;
    const corners = [
      { x: left, y: top },
      { x: left + width, y: top },
      { x: left + width, y: top + height },
      { x: left, y: top + height },
    ].map(transform);
    const xs = corners.map(({ x }) => x);
    const ys = corners.map(({ y }) => y);
    return {
      text,
      frame: {
        left: Math.min(...xs),
        top: Math.min(...ys),
        width: Math.max(...xs) - Math.min(...xs),
        height: Math.max(...ys) - Math.min(...ys),
      },
      cornerPoints: hasCornerPoints ? corners : undefined,
    };
  }
  const blocks = page.blocks.map(({ text, lines }) => ({ text, lines: lines.map(transformLine) }));
  return { ...page, blocks };
}

export function rotatePage(
  page: RecognitionResult,
  degrees: number,
  options: { hasCornerPoints: boolean },
): RecognitionResult {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const isSideways = Math.abs(sine) > Math.abs(cosine);
  const size = isSideways ? { width: page.height, height: page.width } : page;
  function rotatePoint(point: Point): Point {
    const x = point.x - page.width / 2;
    const y = point.y - page.height / 2;
    return {
      x: size.width / 2 + x * cosine - y * sine,
      y: size.height / 2 + x * sine + y * cosine,
    };
  }
  return { ...transformPage(page, rotatePoint, options), width: size.width, height: size.height };
}

import { convertFrameToBox, getBoundingFrame } from '@/lib/geometry/Box';
import { getQuantile } from '@/lib/geometry/statistics';

import type { PageMetrics, TextLine } from './TextLine';

/** Fraction of a full line's width from which a line marks the extent of the text. */
const MIN_TEXT_WIDTH = 0.6;
const FULL_WIDTH_QUANTILE = 0.8;
/** Lines cut off by one edge of the image that show a facing page on that side. */
const MIN_CUT_LINE_COUNT = 3;
/** Distance beside the text, in line pitch, beyond which a speck is not a list label. */
const MAX_LABEL_DISTANCE = 2;
const MAX_SPECK_LENGTH = 2;

const DIGIT = /\d/;

function selectFacingPage(linesBesideText: TextLine[]): TextLine[] {
  const cutLineCount = linesBesideText.filter((line) => line.touchesImageEdge).length;
  return cutLineCount >= MIN_CUT_LINE_COUNT ? linesBesideText : [];
}

/** Separates specks, page edges and the cut-off lines of a facing page from the page's own lines. */
export function separateNoise(lines: TextLine[], { pitch }: PageMetrics) {
  const widths = lines.map(({ box }) => box.width);
  const minWidth = MIN_TEXT_WIDTH * getQuantile(widths, FULL_WIDTH_QUANTILE);
  const wideLines = lines.filter(
    ({ box, text }) => box.width >= minWidth && text.length > MAX_SPECK_LENGTH,
  );
  if (wideLines.length === 0) return { pageLines: lines, noiseLines: [] };

  const textBox = convertFrameToBox(getBoundingFrame(wideLines.map(({ box }) => box)));
  const facingPage = new Set([
    ...selectFacingPage(lines.filter(({ box }) => box.right < textBox.left)),
    ...selectFacingPage(lines.filter(({ box }) => box.left > textBox.right)),
  ]);

  function isNoise(line: TextLine): boolean {
    if (facingPage.has(line)) return true;
    if (line.text.length > MAX_SPECK_LENGTH || DIGIT.test(line.text)) return false;
    const distance = Math.max(textBox.left - line.box.right, line.box.left - textBox.right);
    return distance > MAX_LABEL_DISTANCE * pitch;
  }

  return { pageLines: lines.filter((line) => !isNoise(line)), noiseLines: lines.filter(isNoise) };
}

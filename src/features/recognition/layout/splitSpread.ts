import { getBoundingFrame } from '@/lib/geometry/Box';

import { splitAtGutter } from './findGutter';
import type { PageMetrics, TextLine } from './TextLine';

// In line pitch.
/** Two inner margins together are wider than the gap between columns. */
const MIN_SPINE_WIDTH = 2.2;
const MIN_PAGE_WIDTH = 10;

/** Least width of both pages' text, relative to its height. */
const MIN_ASPECT_RATIO = 0.9;

/** The widest vertical strip that no line enters. */
function findWidestGap(lines: TextLine[]): { x: number; width: number } {
  const boxes = lines.map(({ box }) => box).sort((first, second) => first.left - second.left);
  let widest = { x: 0, width: 0 };
  let right = boxes[0]?.right ?? 0;
  for (const box of boxes) {
    const width = box.left - right;
    if (width > widest.width) widest = { x: right + width / 2, width };
    right = Math.max(right, box.right);
  }
  return widest;
}

/** The lines of each printed page in the photo: two for a spread, otherwise one. */
export function splitSpread(lines: TextLine[], { pitch }: PageMetrics): TextLine[][] {
  const wideLines = lines.filter(({ box }) => box.width >= (MIN_PAGE_WIDTH / 2) * pitch);
  const spine = findWidestGap(wideLines);
  if (spine.width < MIN_SPINE_WIDTH * pitch) return [lines];

  const { width, height } = getBoundingFrame(wideLines.map(({ box }) => box));
  const hasTwoPages = splitAtGutter(wideLines, spine).every(
    (page) => getBoundingFrame(page.map(({ box }) => box)).width >= MIN_PAGE_WIDTH * pitch,
  );
  return hasTwoPages && width >= MIN_ASPECT_RATIO * height ? splitAtGutter(lines, spine) : [lines];
}

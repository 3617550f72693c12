import type { Box } from '@/lib/geometry/Box';
import { measureLinePitch } from '@/lib/geometry/measureLinePitch';
import { getMedian, getQuantile } from '@/lib/geometry/statistics';

import type { PageMetrics, TextLine } from './TextLine';

/** Shorter lines are often specks, and their size depends on which letters they hold. */
const MIN_SAMPLE_LENGTH = 8;
/** Above the median, because footnotes in smaller type can outnumber the lines of the body. */
const BODY_SIZE_QUANTILE = 0.6;

export function measurePage(lines: TextLine[], imageBox: Box): PageMetrics {
  const longLines = lines.filter(({ text }) => text.length >= MIN_SAMPLE_LENGTH);
  const samples = longLines.length > 0 ? longLines : lines;
  const heights = samples.map(({ box }) => box.height);
  return {
    pitch: measureLinePitch(samples.map(({ box }) => box)),
    lineHeight: getQuantile(heights, BODY_SIZE_QUANTILE),
    characterWidth: getMedian(samples.map(({ box, text }) => box.width / text.length)),
    imageBox,
  };
}

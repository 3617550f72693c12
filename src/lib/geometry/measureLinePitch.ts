import { overlapsHorizontally, type Box } from './Box';
import { getMedian, getQuantile } from './statistics';

/** Lines after each line that are searched for the one below it. */
const SEARCH_WINDOW = 12;
/** Low, because every gap between paragraphs exceeds the pitch. */
const PITCH_QUANTILE = 0.3;
const MIN_DISTANCE_SAMPLES = 3;

// In line heights.
const MIN_PITCH = 0.5;
const MAX_PITCH = 2.6;
const DEFAULT_PITCH = 1.4;

/** The distance between consecutive lines of a paragraph. `boxes` are sorted from top to bottom. */
export function measureLinePitch(boxes: readonly Box[]): number {
  const height = getMedian(boxes.map((box) => box.height));
  const distances = boxes
    .map((upper, index) => {
      const lower = boxes
        .slice(index + 1, index + 1 + SEARCH_WINDOW)
        .find((box) => box.y - upper.y > MIN_PITCH * height && overlapsHorizontally(upper, box));
      return lower ? lower.y - upper.y : Infinity;
    })
    .filter((distance) => distance <= MAX_PITCH * height);
  if (distances.length < MIN_DISTANCE_SAMPLES)
    return Math.min(DEFAULT_PITCH * height, ...distances);
  return getQuantile(distances, PITCH_QUANTILE);
}

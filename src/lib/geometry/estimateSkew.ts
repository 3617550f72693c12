import type { Point } from '@/services/TextRecognizer';

import { compareBoxes, createBox, type Box } from './Box';
import type { LineShape } from './LineShape';
import { getMedian, getQuantile } from './statistics';

export interface Skew {
  /** Clockwise rotation of the lines, in radians. */
  angle: number;
  /** Horizontal drift of the margins per pixel of height, after the rotation is undone. */
  shear: number;
}

/** Lines after each line that are searched for one of equal width. */
const MARGIN_WINDOW = 16;
/** Relative difference under which two widths count as equal. */
const WIDTH_TOLERANCE = 0.02;
const MAX_MARGIN_SLOPE = 0.2;
const MIN_SLOPE_SAMPLES = 4;
/** Least height of level text, in character widths. */
const MIN_TEXT_HEIGHT = 1.4;

export function deskewPoint({ x, y }: Point, { angle, shear }: Skew): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const levelY = y * cosine - x * sine;
  return { x: x * cosine + y * sine - shear * levelY, y: levelY };
}

/** Lines of equal width share both margins, so their centers trace the axis of the column. */
function measureMarginSlope(boxes: Box[]): number {
  const sorted = [...boxes].sort(compareBoxes);
  const slopes = sorted.flatMap((upper, index) => {
    const lower = sorted
      .slice(index + 1, index + 1 + MARGIN_WINDOW)
      .findLast(
        (box) =>
          Math.abs(box.width - upper.width) < WIDTH_TOLERANCE * upper.width &&
          Math.abs(box.x - upper.x) < MAX_MARGIN_SLOPE * (box.y - upper.y),
      );
    return lower ? [(lower.x - upper.x) / (lower.y - upper.y)] : [];
  });
  return slopes.length < MIN_SLOPE_SAMPLES ? 0 : getMedian(slopes);
}

/** Slanted margins can be perspective alone. Rotation also makes the frames taller than the text. */
function estimateAngleFromFrames(shapes: LineShape[]): number {
  const slope = measureMarginSlope(shapes.map(({ box }) => box));
  const slopeLimits = shapes.map(
    ({ box, characterCount }) => box.height / box.width - MIN_TEXT_HEIGHT / characterCount,
  );
  const slopeLimit = Math.max(0, getMedian(slopeLimits));
  return -Math.atan(Math.sign(slope) * Math.min(Math.abs(slope), slopeLimit));
}

/** The median relative to one of the angles, because those of an inverted page straddle ±π. */
function getMedianAngle(angles: number[]): number {
  const reference = getMedian(angles);
  const offsets = angles.map((angle) =>
    Math.atan2(Math.sin(angle - reference), Math.cos(angle - reference)),
  );
  return reference + getMedian(offsets);
}

/** The wider lines, whose angle and position are the most precise. */
export function selectLongShapes<Shape extends LineShape>(shapes: Shape[]): Shape[] {
  const widths = shapes.map(({ box }) => box.width);
  const minWidth = 0.75 * getQuantile(widths, 0.75);
  return shapes.filter(({ box }) => box.width >= minWidth);
}

export function estimateSkew(shapes: LineShape[]): Skew {
  const longShapes = selectLongShapes(shapes);
  const angles = longShapes.flatMap(({ angle }) => angle ?? []);
  const angle = angles.length > 0 ? getMedianAngle(angles) : estimateAngleFromFrames(longShapes);
  const levelBoxes = longShapes.map(({ box }) =>
    createBox(deskewPoint(box, { angle, shear: 0 }), box.width, box.height),
  );
  return { angle, shear: measureMarginSlope(levelBoxes) };
}

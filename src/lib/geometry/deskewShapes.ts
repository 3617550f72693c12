import { compareBoxes, createBox, overlapsHorizontally, type Box } from './Box';
import { deskewPoint, selectLongShapes, type Skew } from './estimateSkew';
import type { LineShape } from './LineShape';

/** Lines on each side of a short line that are searched for a long one. */
const NEIGHBOR_WINDOW = 8;
/** A frame keeps at least this fraction of its height when the rotation is subtracted. */
const MIN_HEIGHT_FRACTION = 0.25;

function deskewBox({ box, angle }: LineShape, skew: Skew): Box {
  const rise = angle === null ? box.width * Math.abs(Math.sin(skew.angle)) : 0;
  const height = Math.max(box.height - rise, MIN_HEIGHT_FRACTION * box.height);
  return createBox(deskewPoint(box, skew), box.width, height);
}

/**
 * In perspective, and on a curved page, the slope of the lines varies down the page. Sliding a
 * short line along the nearest long line to that line's center makes their heights comparable.
 */
function alignWithNearest(box: Box, longShapes: LineShape[], skew: Skew): Box {
  const [nearest] = longShapes
    .filter((shape) => overlapsHorizontally(shape.box, box))
    .sort((first, second) => Math.abs(first.box.y - box.y) - Math.abs(second.box.y - box.y));
  if (nearest === undefined || nearest.angle === null) return box;
  const y = box.y - Math.sin(nearest.angle - skew.angle) * (box.x - nearest.box.x);
  return createBox({ x: box.x, y }, box.width, box.height);
}

/** The shapes with boxes in which lines are level and margins vertical, from top to bottom. */
export function deskewShapes<Shape extends LineShape>(shapes: Shape[], skew: Skew): Shape[] {
  const levelShapes = shapes
    .map((shape) => ({ ...shape, box: deskewBox(shape, skew) }))
    .sort((first, second) => compareBoxes(first.box, second.box));
  const longShapes = new Set(selectLongShapes(levelShapes));
  return levelShapes
    .map((shape, index) => {
      if (shape.angle === null || longShapes.has(shape)) return shape;
      const neighbors = levelShapes
        .slice(Math.max(0, index - NEIGHBOR_WINDOW), index + NEIGHBOR_WINDOW + 1)
        .filter((neighbor) => longShapes.has(neighbor));
      return { ...shape, box: alignWithNearest(shape.box, neighbors, skew) };
    })
    .sort((first, second) => compareBoxes(first.box, second.box));
}

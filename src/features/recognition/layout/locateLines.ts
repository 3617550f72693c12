import { compareBoxes, createBox, type Box } from '@/lib/geometry/Box';
import { deskewShapes } from '@/lib/geometry/deskewShapes';
import { deskewPoint, estimateSkew, type Skew } from '@/lib/geometry/estimateSkew';
import { getLineShape, type LineShape } from '@/lib/geometry/LineShape';
import type { RecognitionResult, RecognizedLine } from '@/services/TextRecognizer';

import type { TextLine } from './TextLine';

/** Distance from the image's edge, in line heights, within which a line may be cut off. */
const EDGE_DISTANCE = 0.75;

type LocatedLine = TextLine & LineShape;

function touchesImageEdge({ box, angle }: LineShape, image: RecognitionResult): boolean {
  const reach = box.width / 2 + EDGE_DISTANCE * box.height;
  const reachX = reach * Math.abs(Math.cos(angle ?? 0));
  const reachY = reach * Math.abs(Math.sin(angle ?? 0));
  return (
    reachX >= Math.min(box.x, image.width - box.x) ||
    reachY >= Math.min(box.y, image.height - box.y)
  );
}

function getImageBox({ width, height }: RecognitionResult, skew: Skew): Box {
  const center = deskewPoint({ x: width / 2, y: height / 2 }, skew);
  const isSideways = Math.abs(Math.tan(skew.angle)) > 1;
  return isSideways ? createBox(center, height, width) : createBox(center, width, height);
}

/** A total order, so that no later step depends on the order of the engine's blocks. */
function compareLines(first: TextLine, second: TextLine): number {
  return (
    compareBoxes(first.box, second.box) ||
    first.box.width - second.box.width ||
    Number(first.text > second.text) - Number(first.text < second.text)
  );
}

/** The lines of `blocks`, deskewed and from top to bottom. Null if a line has no geometry. */
export function locateLines(
  blocks: RecognizedLine[][],
  image: RecognitionResult,
): { lines: TextLine[]; imageBox: Box } | null {
  const lines: LocatedLine[] = [];
  for (const [blockIndex, block] of blocks.entries()) {
    for (const line of block) {
      const shape = getLineShape(line);
      if (shape === null) return null;
      const isAtEdge = touchesImageEdge(shape, image);
      lines.push({ ...shape, text: line.text, blockIndex, touchesImageEdge: isAtEdge });
    }
  }
  const skew = estimateSkew(lines.sort(compareLines));
  return { lines: deskewShapes(lines, skew), imageBox: getImageBox(image, skew) };
}

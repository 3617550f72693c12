import type { Point, RecognizedLine } from '@/services/TextRecognizer';

import { convertFrameToBox, createBox, type Box } from './Box';

/** A line in image coordinates. With an `angle`, `box` has the size of the text along that angle. */
export interface LineShape {
  box: Box;
  /** Clockwise radians. Null if the engine gave only an axis-aligned frame. */
  angle: number | null;
  characterCount: number;
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Null if the line has neither four corner points nor a frame with an area. */
export function getLineShape({ text, frame, cornerPoints }: RecognizedLine): LineShape | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints ?? [];
  if (topLeft && topRight && bottomRight && bottomLeft) {
    const start = getMidpoint(topLeft, bottomLeft);
    const end = getMidpoint(topRight, bottomRight);
    const height = (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2;
    const box = createBox(getMidpoint(start, end), getDistance(start, end), height);
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    if (box.width * box.height > 0) return { box, angle, characterCount: text.length };
  }
  if (!frame || !(frame.width * frame.height > 0)) return null;
  return { box: convertFrameToBox(frame), angle: null, characterCount: text.length };
}

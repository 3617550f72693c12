import type { Frame, Point } from '@/services/TextRecognizer';

/** An axis-aligned rectangle, with its derived values stored because layout code reads them often. */
export interface Box extends Frame {
  right: number;
  bottom: number;
  /** Center. */
  x: number;
  y: number;
}

export function createBox({ x, y }: Point, width: number, height: number): Box {
  const left = x - width / 2;
  const top = y - height / 2;
  return { left, top, width, height, right: left + width, bottom: top + height, x, y };
}

export function convertFrameToBox({ left, top, width, height }: Frame): Box {
  return createBox({ x: left + width / 2, y: top + height / 2 }, width, height);
}

/** The smallest frame around `frames`, which must not be empty. */
export function getBoundingFrame(frames: readonly Frame[]): Frame {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Whether the boxes share more than half of the narrower one's width. */
export function overlapsHorizontally(first: Box, second: Box): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlap > Math.min(first.width, second.width) / 2;
}

/** Orders from top to bottom, then from left to right. */
export function compareBoxes(first: Box, second: Box): number {
  return first.y - second.y || first.x - second.x;
}

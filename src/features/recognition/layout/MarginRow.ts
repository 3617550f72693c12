import { convertFrameToBox, getBoundingFrame, type Box } from '@/lib/geometry/Box';

import { startsWithLowercase } from '../characters';
import type { PageMetrics, Row } from './TextLine';

export type PageEdge = 'top' | 'bottom';

/** A row at the top or bottom of the page, with the evidence on whether it belongs to the body. */
export interface MarginRow extends Row {
  edge: PageEdge;
  /** The next row toward the middle of the page. */
  innerRow: Row;
  /** Distance to `innerRow`, in line pitch. */
  separation: number;
  /** Distance from `innerRow` to the row after it, in line pitch. */
  innerSeparation: number;
  /** Height relative to a line of the body. */
  typeSize: number;
  isNearImageEdge: boolean;
  /** The body below starts in mid-sentence, so this row is not a title. */
  interruptsSentence: boolean;
  /** The row holds a gap much wider than a space. */
  isSpaced: boolean;
  reachesLeftMargin: boolean;
  reachesRightMargin: boolean;
  isCentered: boolean;
  /** The row has clearly fewer characters than a full line. */
  isShort: boolean;
}

// In line pitch.
const MARGIN_TOLERANCE = 1.5;
const CENTER_TOLERANCE = 1.5;
const MIN_WIDE_GAP = 1.5;
/** The first lines beside a drop cap are indented, and start in lowercase if it was not read. */
const MIN_DROP_CAP_WIDTH = 0.6;

/** Fraction of the image's height, at its top and bottom, where a header or footer is expected. */
const EDGE_ZONE = 0.16;
/** Width of spaced capitals, relative to the body's characters. */
const MAX_CHARACTER_WIDTH = 1.7;
const MAX_SHORT_FRACTION = 0.85;

function hasWideGap({ lines, text, box }: Row, { pitch, characterWidth }: PageMetrics): boolean {
  const textWidth =
    lines.length > 1
      ? lines.reduce((sum, line) => sum + line.box.width, 0)
      : text.length * characterWidth * MAX_CHARACTER_WIDTH;
  return box.width - textWidth > MIN_WIDE_GAP * pitch;
}

function isCenteredIn(box: Box, container: Box, pitch: number): boolean {
  return Math.abs(box.x - container.x) < CENTER_TOLERANCE * pitch;
}

/** `bodyRows` are the rows nearest to `row`, nearest first. Null if there are none. */
export function describeMarginRow(
  row: Row,
  bodyRows: Row[],
  edge: PageEdge,
  metrics: PageMetrics,
): MarginRow | null {
  const [innerRow, secondRow] = bodyRows;
  if (innerRow === undefined) return null;
  const { pitch, imageBox } = metrics;
  const { box } = row;
  const textBox = convertFrameToBox(getBoundingFrame(bodyRows.map((bodyRow) => bodyRow.box)));
  const edgeDistance = edge === 'top' ? box.y - imageBox.top : imageBox.bottom - box.y;
  return {
    ...row,
    edge,
    innerRow,
    separation: Math.abs(innerRow.box.y - box.y) / pitch,
    innerSeparation: secondRow ? Math.abs(secondRow.box.y - innerRow.box.y) / pitch : 1,
    typeSize: box.height / metrics.lineHeight,
    isNearImageEdge: edgeDistance < EDGE_ZONE * imageBox.height,
    interruptsSentence:
      edge === 'top' &&
      startsWithLowercase(innerRow.text) &&
      innerRow.box.left - textBox.left < MIN_DROP_CAP_WIDTH * pitch,
    isSpaced: hasWideGap(row, metrics),
    reachesLeftMargin: box.left - textBox.left < MARGIN_TOLERANCE * pitch,
    reachesRightMargin: textBox.right - box.right < MARGIN_TOLERANCE * pitch,
    isCentered: isCenteredIn(box, textBox, pitch) || isCenteredIn(box, imageBox, pitch),
    isShort: row.text.length * metrics.characterWidth < MAX_SHORT_FRACTION * textBox.width,
  };
}

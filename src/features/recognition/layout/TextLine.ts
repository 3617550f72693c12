import type { Box } from '@/lib/geometry/Box';

/** A recognized line, in deskewed coordinates. */
export interface TextLine {
  text: string;
  box: Box;
  /** Equal for lines that the engine put in one block. */
  blockIndex: number;
  touchesImageEdge: boolean;
}

/** The lines at one height of a column. Engines split a line at a wide space. */
export interface Row {
  text: string;
  box: Box;
  blockIndex: number;
  /** From left to right. */
  lines: TextLine[];
}

/** Measurements of the body text, in pixels, that thresholds are relative to. */
export interface PageMetrics {
  /** Distance between consecutive lines of a paragraph. */
  pitch: number;
  lineHeight: number;
  characterWidth: number;
  imageBox: Box;
}

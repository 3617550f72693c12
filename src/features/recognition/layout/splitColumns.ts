import { compareBoxes } from '@/lib/geometry/Box';

import { crossesGutter, findGutter, MIN_PAIR_COUNT, splitAtGutter } from './findGutter';
import type { TextLine } from './TextLine';

// In line pitch.
/** Vertical distance within which column text is beside a caption. */
const MAX_FLANK_OFFSET = 0.8;
/** Distance below both columns from which a short line belongs to the text under them. */
const MIN_SECTION_GAP = 1.5;

/** Lines on each side of a line that are searched for column text beside it. */
const FLANK_WINDOW = 4;
const MAX_HEADING_LINE_COUNT = 2;

/** A horizontal slice of the page. */
interface Band {
  /** Lines that lie on one side of the gutter. */
  lines: TextLine[];
  captions: TextLine[];
  /** The line across the gutter that ends the band. */
  spanningLine?: TextLine;
}

/** A caption of a picture between the columns has their text on both sides; a heading has none. */
function isFlanked({ box }: TextLine, neighbors: TextLine[], pitch: number): boolean {
  const beside = neighbors.filter(
    (line) => Math.abs(line.box.y - box.y) < MAX_FLANK_OFFSET * pitch,
  );
  return (
    beside.some((line) => line.box.x < box.left) && beside.some((line) => line.box.x > box.right)
  );
}

function splitBands(lines: TextLine[], isCrossing: (line: TextLine) => boolean, pitch: number) {
  let band: Band = { lines: [], captions: [] };
  const bands = [band];
  lines.forEach((line, index) => {
    const neighbors = lines.slice(Math.max(0, index - FLANK_WINDOW), index + FLANK_WINDOW + 1);
    if (!isCrossing(line)) {
      band.lines.push(line);
    } else if (isFlanked(line, neighbors, pitch)) {
      band.captions.push(line);
    } else {
      band.spanningLine = line;
      band = { lines: [], captions: [] };
      bands.push(band);
    }
  });
  return bands;
}

/** Where a heading that is too short to reach the gutter starts, or else `lines.length`. */
function findTrailingHeading({ lines, spanningLine }: Band, gutterX: number, pitch: number) {
  const gapIndex = lines.findLastIndex(
    ({ box }, index) => box.y - (lines[index - 1]?.box.y ?? box.y) > MIN_SECTION_GAP * pitch,
  );
  const isHeading =
    spanningLine !== undefined &&
    gapIndex > 0 &&
    lines.length - gapIndex <= MAX_HEADING_LINE_COUNT &&
    lines.slice(gapIndex).every(({ box }) => box.x < gutterX);
  return isHeading ? gapIndex : lines.length;
}

/** Cuts `lines`, which are sorted from top to bottom, into single columns in reading order. */
export function splitColumns(lines: TextLine[], pitch: number): TextLine[][] {
  const gutter = findGutter(lines, pitch);
  if (gutter === null) return [lines];

  const columns: TextLine[][] = [];
  let fullWidthLines: TextLine[] = [];
  for (const band of splitBands(lines, (line) => crossesGutter(line, gutter, pitch), pitch)) {
    if (band.lines.filter((line) => gutter.pairedLines.has(line)).length >= MIN_PAIR_COUNT) {
      const headingIndex = findTrailingHeading(band, gutter.x, pitch);
      const sides = splitAtGutter(band.lines.slice(0, headingIndex), gutter);
      columns.push(fullWidthLines, ...sides.flatMap((side) => splitColumns(side, pitch)));
      columns.push(band.captions);
      fullWidthLines = band.lines.slice(headingIndex);
    } else {
      const bandLines = [...band.lines, ...band.captions];
      fullWidthLines.push(
        ...bandLines.sort((first, second) => compareBoxes(first.box, second.box)),
      );
    }
    if (band.spanningLine) fullWidthLines.push(band.spanningLine);
  }
  return [...columns, fullWidthLines].filter((column) => column.length > 0);
}

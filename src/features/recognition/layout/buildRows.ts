import { convertFrameToBox, getBoundingFrame, overlapsHorizontally } from '@/lib/geometry/Box';

import type { Row, TextLine } from './TextLine';

/** Vertical distance, in line pitch, within which lines beside each other form one row. */
const ROW_TOLERANCE = 0.55;

function createRow(lines: TextLine[]): Row {
  const widest = lines.reduce((best, line) => (line.box.width > best.box.width ? line : best));

  lines.sort((first, second) => first.box.left - second.box.left);
  const { left, width } = getBoundingFrame(lines.map(({ box }) => box));
  return {
    text: lines.map(({ text }) => text).join(' '),
    box: convertFrameToBox({ left, width, top: widest.box.top, height: widest.box.height }),
    blockIndex: widest.blockIndex,
    lines,
  };
}

/** `lines` are sorted from top to bottom. */
export function buildRows(lines: TextLine[], pitch: number): Row[] {
  const groups: TextLine[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const isInRow = group?.every(
      ({ box }) =>
        line.box.y - box.y < ROW_TOLERANCE * pitch && !overlapsHorizontally(box, line.box),
    );
    if (group && isInRow) group.push(line);
    else groups.push([line]);
  }
  return groups.map(createRow);
}

import type { RecognizedBlock, RecognizedLine } from '@/services/TextRecognizer';

function isDirectlyBelow({ frame: upper }: RecognizedLine, { frame: lower }: RecognizedLine) {
  if (!upper || !lower) return false;
  const overlapsHorizontally =
    lower.left < upper.left + upper.width && upper.left < lower.left + lower.width;
  return overlapsHorizontally && lower.top > upper.top && lower.top < upper.top + 2 * upper.height;
}

/** Groups vertically adjacent lines, because Vision returns no blocks. */
export function groupLinesIntoBlocks(lines: RecognizedLine[]): RecognizedBlock[] {
  const groups: RecognizedLine[][] = [];
  for (const line of lines) {
    const group = groups.find((members) => isDirectlyBelow(members.at(-1) ?? line, line));
    if (group) group.push(line);
    else groups.push([line]);
  }
  return groups.map((group) => ({ text: group.map(({ text }) => text).join('\n'), lines: group }));
}

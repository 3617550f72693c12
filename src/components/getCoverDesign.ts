import { coverColors } from '@/theme/colors';

const BAR_COUNT = 7;
const BAR_LEVEL_COUNT = 3;
/** Skips the articles and prepositions that open many titles, such as "A", "On" and "The". */
const MIN_INITIAL_WORD_LENGTH = 4;

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function getInitials(title: string): string {
  const words = title.normalize().match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [title];
  const longWords = words.filter((word) => word.length >= MIN_INITIAL_WORD_LENGTH);
  return (longWords.length > 0 ? longWords : words)
    .slice(0, 2)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');
}

/** The color and the bars depend only on `id`, so they survive a rename. */
export function getCoverDesign({ id, title }: { id: string; title: string }) {
  const hash = hashText(id);
  return {
    color: coverColors[hash % coverColors.length] ?? coverColors[0],
    initials: getInitials(title),
    /** From 1 to `BAR_LEVEL_COUNT`. */
    barLevels: Array.from(
      { length: BAR_COUNT },
      (_, index) => 1 + ((hash >>> (4 * index + 4)) % BAR_LEVEL_COUNT),
    ),
  };
}

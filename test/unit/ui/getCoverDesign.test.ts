import { getCoverDesign } from '@/components/getCoverDesign';
import { coverColors } from '@/theme/colors';

const DESIGNS = Array.from({ length: 100 }, (_, index) =>
  getCoverDesign({ id: `book-${index}`, title: 'Walden' }),
);

test.each([
  ['Walden', 'W'],
  ['The Origin of Species', 'OS'],
  ['Twenty Thousand Leagues', 'TT'],
  ['On Art', 'OA'],
  ['“émile”'.normalize('NFD'), 'É'],
  ['Война и мир', 'В'],
  ['1984', '1'],
  ['𠮷野家', '𠮷'],
  ['🌲🌲', '🌲'],
])('the initials of %s are %s', (title, expected) => {
  expect(getCoverDesign({ id: 'book', title }).initials).toBe(expected);
});

test('a rename keeps the color and the bars', () => {
  const { color, barLevels } = getCoverDesign({ id: 'book', title: 'Walden' });

  expect(getCoverDesign({ id: 'book', title: 'Emma' })).toMatchObject({ color, barLevels });
});

test('different ids use every cover color', () => {
  expect(new Set(DESIGNS.map(({ color }) => color))).toEqual(new Set(coverColors));
});

test('bar levels range from 1 to 3', () => {
  expect(new Set(DESIGNS.flatMap(({ barLevels }) => barLevels))).toEqual(new Set([1, 2, 3]));
});

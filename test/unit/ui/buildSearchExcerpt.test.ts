import { buildSearchExcerpt } from '@/features/library/buildSearchExcerpt';
import { parseSearchTerms } from '@/lib/searchTerms';

function buildExcerpt(text: string, searchText: string) {
  return buildSearchExcerpt(text, parseSearchTerms(searchText));
}

test('returns null without a match', () => {
  expect(buildExcerpt('Simplify, simplify.', 'pond')).toBeNull();
});

test('keeps a short text whole, with its accents', () => {
  expect(buildExcerpt('A café by the pond.', 'cafe')).toBe('A café by the pond.');
});

test('joins lines with single spaces', () => {
  expect(buildExcerpt('One.\n\nTwo.', 'two')).toBe('One. Two.');
});

test('starts at a whole word shortly before a late match', () => {
  const text = 'I went to the woods because I wished to live deliberately.';

  expect(buildExcerpt(text, 'deliberately')).toBe('…I wished to live deliberately.');
});

test('is built around the match that comes first in the text', () => {
  expect(buildExcerpt(`Woods ${'and '.repeat(20)}pond.`, 'pond woods')).toMatch(/^Woods /);
});

test('cuts a long text 400 characters after the start of the match', () => {
  expect(buildExcerpt(`pond${'x'.repeat(500)}`, 'pond')).toBe(`pond${'x'.repeat(396)}…`);
});

test('cuts between code points at both ends', () => {
  const text = `${'🌲'.repeat(30)}自由!${'🌲'.repeat(500)}`;

  expect(buildExcerpt(text, '自由')).toBe(`…${'🌲'.repeat(24)}自由!${'🌲'.repeat(397)}…`);
});

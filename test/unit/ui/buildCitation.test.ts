import { buildCitation } from '@/features/highlights/buildCitation';

test.each([
  ['names author, title and page', 'H. Thoreau', 'p. 91', 'H. Thoreau, Walden, p. 91'],
  ['omits a missing page', 'H. Thoreau', null, 'H. Thoreau, Walden'],
  ['omits a missing author', '', 'p. 91', 'Walden, p. 91'],
])('%s', (_name, author, pageLabel, expectedSource) => {
  expect(buildCitation('Simplify.', { title: 'Walden', author }, pageLabel)).toBe(
    `“Simplify.”\n— ${expectedSource}`,
  );
});

test('keeps the line breaks of the passage', () => {
  expect(buildCitation('One.\n\nTwo.', { title: 'Walden', author: '' }, null)).toBe(
    '“One.\n\nTwo.”\n— Walden',
  );
});

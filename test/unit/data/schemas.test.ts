import { highlightSchema, pageFieldSchema } from '@/data/schemas';

import { buildHighlight } from '../../support/records';

describe('pageFieldSchema', () => {
  test.each([
    ['０４２', 42],
    [' 42 ', 42],
    ['1', 1],
    ['99999', 99_999],
    ['', null],
    ['  ', null],
  ])('parses %j as %s', (text, expected) => {
    expect(pageFieldSchema.parse(text)).toBe(expected);
  });

  test.each(['0', '4.5', 'xii', '100000', '-1', '1e2', '0x10', '4 2', '4²'])(
    'rejects %j',
    (text) => {
      expect(pageFieldSchema.safeParse(text).success).toBe(false);
    },
  );
});

test.each(['', 'a\0b', '\uD83D', 'a'.repeat(65)])('highlightSchema rejects the id %j', (id) => {
  expect(highlightSchema.safeParse(buildHighlight(id)).success).toBe(false);
});

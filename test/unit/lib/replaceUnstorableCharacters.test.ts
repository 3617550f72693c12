import { replaceUnstorableCharacters } from '@/lib/replaceUnstorableCharacters';

test.each([
  ['a\0b', 'a\uFFFDb'],
  ['a\uD83D', 'a\uFFFD'],
  ['a\uDCDA\uD83Db', 'a\uFFFD\uFFFDb'],
  ['\uD83D📚\uDCDA', '\uFFFD📚\uFFFD'],
  ['📚\n\u0001', '📚\n\u0001'],
])('converts %j to %j', (text, expected) => {
  expect(replaceUnstorableCharacters(text)).toBe(expected);
});

import { normalizeSearchText } from '@/lib/normalizeSearchText';

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['İstanbul IŞIK ışık', 'istanbul isik isik'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['Ёлка', 'елка'],
  ['Łódź', 'lodz'],
  ['Cœur Æsop Søren Đakovo', 'coeur aesop soren dakovo'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['ﬁrst ＡＢＣ ｶﾞ', 'first abc ガ'],
  ['“don’t” „no“', '"don\'t" "no"'],
  ['1914–1918 well\u2011known', '1914-1918 well-known'],
  ['har\u00ADbour', 'harbour'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['мой', '한국', 'がぱ', '自由', 'किताब', '50%_\\'])('keeps %j', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});

import fc from 'fast-check';

import { splitSentences } from '@/features/recognition/splitSentences';

function listSentences(text: string): string[] {
  return splitSentences(text).map(({ start, end }) => text.slice(start, end));
}

test.each([
  'We met Dr. Hale there.',
  'It is in J. S. Mill and J. A. Hale.',
  'It rose by 3.5 Kelvin.',
  'For the rest cf. p. 12 and No. 5.',
  'Das war im 19. Jahrhundert anders.',
  '“Why?” he asked.',
  '“Why?” Tom asked.',
  'The U.S. Army left St. Paul.',
  'He waited . . . and waited.',
  '1. The first item.',
  'Sie kam am 3. Mai, vgl. Bd. 2, S. 14.',
  'Das gilt z. B. Kindern.',
  '„Warum?“, fragte er.',
  '« Pourquoi ? » demanda M. Dupont.',
  '—¿Por qué? —preguntó el Sr. García.',
  'Lo disse il dott. Rossi a pag. 12.',
  'A Sra. Silva mora na Av. Paulista.',
  'Dat zei dhr. Jansen op blz. 12.',
  'Mieszka przy ul. Długiej, m.in. Anna też.',
  'Bu, II. Dünya Savaşı ve 19. yüzyıl içindir.',
])('%s is one sentence', (text) => {
  expect(listSentences(text)).toEqual([text]);
});

test.each([
  ['It rained.', 'We stayed!', 'Why?', 'Nobody knew…', 'Then it stopped.'],
  ['He said, “Go home.”', 'We went.'],
  ['(It was late.)', 'We left.'],
  ['Das ist das Ende.12', 'Der Rest folgt.'],
  ['It ended in 1918.3', 'Peace followed.'],
  ['It ended.²', 'Peace followed.[3]', 'Trade grew.*', 'Prices fell.'],
  ['She was 19.', 'Mary was 20.'],
  ['They moved to the U.S.', 'The rest stayed.'],
  ['“Yes,” said I.', 'Holmes smiled.'],
  ['Bring rope, tar, etc.', 'Nets are here.'],
  ['»Komm her.«', 'Er kam.', '»Danke.«'],
  ['« Il pleut. »', 'Elle sortit.', '« Attends ! »'],
  ['Llegó tarde.', '¿Por qué?', '¡Nadie lo sabe!'],
  ['Era tardi.', 'È partito.'],
  ['Było to w 1920 r.', 'Nikt nie pamiętał.'],
  ['Het regende.', ',,Kom binnen.”'],
  ['Yağmur yağdı.', 'İnsanlar kaçtı.'],
])('splits after %s', (...sentences) => {
  expect(listSentences(sentences.join(' '))).toEqual(sentences);
});

test('always splits after an ideographic terminator and its closing bracket', () => {
  expect(listSentences('雨だ。「本当？」はい！ok')).toEqual([
    '雨だ。',
    '「本当？」',
    'はい！',
    'ok',
  ]);
});

test('always splits at the end of a paragraph', () => {
  expect(listSentences('Ask Dr.\n\nand then')).toEqual(['Ask Dr.', 'and then']);
});

test('finds no sentence in blank text', () => {
  expect(splitSentences(' \n\n ')).toEqual([]);
});

describe('for arbitrary text', () => {
  const tokens = ['Dr', 'The', 'sea', '12', '.', '?', '。', '”', '»', ')', '😀', ' ', ' ', '\n'];
  const arbitraryText = fc.string({ unit: fc.constantFrom(...tokens), maxLength: 60, size: 'max' });

  test('the ranges cover each non-space character once, in order', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        expect(listSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('no range is empty, or starts or ends with a space', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        expect(listSentences(text).filter((sentence) => /^\s|\s$|^$/.test(sentence))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

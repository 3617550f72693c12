import {
  containsRange,
  findSavedRanges,
  toggleSentence,
} from '@/features/capture/result/sentenceSelection';

const FIRST = { start: 0, end: 4 };
const SECOND = { start: 5, end: 9 };
const THIRD = { start: 10, end: 16 };
const ALL = { start: 0, end: 16 };

describe('containsRange', () => {
  test.each([
    ['an equal range', SECOND, true],
    ['a wider range', ALL, true],
    ['an overlapping range', { start: 6, end: 16 }, false],
    ['no range', null, false],
  ])('for %s', (_name, outer, expected) => {
    expect(containsRange(outer, SECOND)).toBe(expected);
  });
});

describe('toggleSentence', () => {
  test.each([
    ['selects the first tapped sentence', null, SECOND, SECOND],
    ['extends forwards across a gap', FIRST, THIRD, ALL],
    ['extends backwards', THIRD, SECOND, { start: 5, end: 16 }],
    ['removes the first sentence', ALL, FIRST, { start: 5, end: 16 }],
    ['removes the last sentence', ALL, THIRD, { start: 0, end: 9 }],
    ['narrows to a sentence in the middle', ALL, SECOND, SECOND],
    ['deselects the only sentence', SECOND, SECOND, null],
  ])('%s', (_name, selection, tapped, expected) => {
    expect(toggleSentence([FIRST, SECOND, THIRD], selection, tapped)).toEqual(expected);
  });
});

describe('findSavedRanges', () => {
  const passage = { highlightId: 'two', text: 'Two.', start: 5 };

  test.each([
    ['keeps the saved occurrence of a repeated passage', 'Two. Two.', [SECOND]],
    ['finds a passage whose offset has shifted', 'Two. Three.', [FIRST]],
    ['omits a passage that the text no longer contains', 'One. Three.', []],
  ])('%s', (_name, text, expected) => {
    expect(findSavedRanges(text, [passage])).toEqual(expected);
  });
});

import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';

import { analyzePage } from '@/features/recognition/analyzePage';
import { normalizeLineText } from '@/features/recognition/normalizeLineText';
import { groupLinesIntoBlocks } from '@/native/vision/groupLinesIntoBlocks';
import type { RecognitionResult } from '@/services/TextRecognizer';

import type { CorpusPage } from './readCorpus';

const SHUFFLE_COUNT = 20;
const SHUFFLE_SEED = 1;

export const METHODS = ['plain', 'analyzePage', 'regrouped'] as const;
export type Method = (typeof METHODS)[number];

interface MethodScore {
  /** Percent. Null if the page has no expected text. */
  errorRate: number | null;
  pageNumber: number | null;
  /** `none`: the page has no number, and none was reported. */
  pageNumberOutcome: 'right' | 'missed' | 'wrong' | 'none';
}

export interface PageEvaluation extends CorpusPage {
  scores: Record<Method, MethodScore>;
  /** The expected page number occurs in the recognized text. */
  isPageNumberRead: boolean;
  isShuffleInvariant: boolean;
  keepsEveryCharacter: boolean;
}

/** The baseline: blocks in the engine's order, hyphens merged before lowercase, no layout. */
function joinPlainly({ blocks }: RecognitionResult): string {
  return blocks
    .map((block) => block.text.replace(/-\n(?=\p{Ll})/gu, '').replaceAll('\n', ' '))
    .join('\n\n');
}

function normalizeForComparison(text: string): string {
  return text.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"').replace(/\s+/g, ' ').trim();
}

function getErrorRate(actual: string, expected: string): number {
  const expectedText = normalizeForComparison(expected);
  return (100 * distance(normalizeForComparison(actual), expectedText)) / expectedText.length;
}

function getOutcome(actual: number | null, expected: number | null) {
  if (actual === null) return expected === null ? 'none' : 'missed';
  return actual === expected ? 'right' : 'wrong';
}

function scoreMethod(
  { bodyText, pageNumber }: { bodyText: string; pageNumber: number | null },
  { expected }: CorpusPage,
): MethodScore {
  return {
    errorRate: expected.text ? getErrorRate(bodyText, expected.text) : null,
    pageNumber,
    pageNumberOutcome: getOutcome(pageNumber, expected.pageNumber),
  };
}

function sortLettersAndDigits(text: string): string {
  return (normalizeLineText(text).match(/[\p{L}\p{N}]/gu) ?? []).sort().join('');
}

export function evaluatePage(page: CorpusPage): PageEvaluation {
  const { recognition, expected } = page;
  const { blocks } = recognition;
  const plainText = joinPlainly(recognition);
  const analysis = analyzePage(recognition);
  const regroupedBlocks = groupLinesIntoBlocks(blocks.flatMap((block) => block.lines));
  const regrouped = analyzePage({ ...recognition, blocks: regroupedBlocks });
  const shuffles = fc.sample(fc.shuffledSubarray(blocks, { minLength: blocks.length }), {
    numRuns: SHUFFLE_COUNT,
    seed: SHUFFLE_SEED,
  });
  return {
    ...page,
    scores: {
      plain: scoreMethod({ bodyText: plainText, pageNumber: null }, page),
      analyzePage: scoreMethod(analysis, page),
      regrouped: scoreMethod(regrouped, page),
    },
    isPageNumberRead:
      expected.pageNumber !== null &&
      plainText.split(/[^\p{L}\d]+/u).includes(`${expected.pageNumber}`),
    isShuffleInvariant: shuffles.every((shuffled) =>
      isDeepStrictEqual(analyzePage({ ...recognition, blocks: shuffled }), analysis),
    ),
    keepsEveryCharacter: [analysis, regrouped].every(
      ({ text }) => sortLettersAndDigits(text) === sortLettersAndDigits(plainText),
    ),
  };
}

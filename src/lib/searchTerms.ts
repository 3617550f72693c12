import { normalizeSearchText } from './normalizeSearchText';
import type { TextRange } from './TextRange';

/** In code points. Keeps a pasted page within SQLite's limit on expression depth. */
const MAX_QUERY_LENGTH = 500;

/** The smallest part of a text that normalizes independently of its neighbors. */
interface Cluster extends TextRange {
  normalizedText: string;
}

/** Returns the distinct normalized words of `query`. */
export function parseSearchTerms(query: string): string[] {
  const characters = Array.from(normalizeSearchText(query).trim());
  const words = characters.slice(0, MAX_QUERY_LENGTH).join('').match(/\S+/g);
  return Array.from(new Set(words));
}

/** Whether `text` contains every term. An empty `terms` matches any text. */
export function matchesSearchTerms(text: string, terms: string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return terms.every((term) => normalizedText.includes(term));
}

/** Returns every occurrence of every term, as sorted and merged ranges of the original `text`. */
export function findMatchRanges(text: string, terms: string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { 0: word, index: wordStart } of text.matchAll(/\S+/g)) {
    const normalizedWord = normalizeSearchText(word);
    if (!terms.some((term) => normalizedWord.includes(term))) continue;

    const matchMask = createMatchMask(normalizedWord, terms);
    let offset = 0;
    for (const { start, end, normalizedText } of splitClusters(word, wordStart)) {
      if (matchMask.subarray(offset, offset + normalizedText.length).includes(1)) {
        const lastRange = ranges.at(-1);
        if (lastRange?.end === start) lastRange.end = end;
        else ranges.push({ start, end });
      }
      offset += normalizedText.length;
    }
  }
  return ranges;
}

/** Holds 1 at each offset of `normalizedText` that is inside an occurrence of a term. */
function createMatchMask(normalizedText: string, terms: string[]): Uint8Array {
  const matchMask = new Uint8Array(normalizedText.length);
  for (let offset = 0; offset < normalizedText.length; offset += 1) {
    for (const term of terms) {
      if (normalizedText.startsWith(term, offset)) matchMask.fill(1, offset, offset + term.length);
    }
  }
  return matchMask;
}

function splitClusters(word: string, wordStart: number): Cluster[] {
  const clusters: Cluster[] = [];
  let clusterText = '';
  let end = wordStart;
  for (const character of word) {
    end += character.length;
    const cluster = clusters.at(-1);
    const normalizedText = normalizeSearchText(character);
    const joinedText = normalizeSearchText(clusterText + character);
    const isMark = /^(\p{M}|$)/u.test(normalizedText);
    if (cluster && (isMark || joinedText !== cluster.normalizedText + normalizedText)) {
      clusterText += character;
      cluster.end = end;
      cluster.normalizedText = joinedText;
    } else {
      clusterText = character;
      clusters.push({ start: end - character.length, end, normalizedText });
    }
  }
  return clusters;
}

import getEditDistance from 'damerau-levenshtein';

export interface TypoCandidate {
  id: string;
  /** The stored search key: titles or names, separated by "|". */
  key: string;
  popularity: number;
}

type EditCounter = (queryWord: string, word: string, isLast: boolean) => number;

// Both are in units of popularity, the natural logarithm of the ratings count.
const EDIT_PENALTY = 4;
const EXTRA_WORD_PENALTY = 1;
const MAX_PENALIZED_WORD_COUNT = 3;

/** Returns the ids of the `candidates` that have all `words` but for typos, best first. */
export function rankTypoCandidates(
  words: readonly string[],
  candidates: readonly TypoCandidate[],
): string[] {
  const countEdits = createEditCounter();
  return candidates
    .map(({ id, key, popularity }) => {
      const penalties = key
        .split('|')
        .map((variant) => getPenalty(words, variant.trim().split(' '), countEdits));
      return { id, score: popularity - Math.min(...penalties) };
    })
    .filter(({ score }) => Number.isFinite(score))
    .sort((left, right) => right.score - left.score)
    .map(({ id }) => id);
}

function getPenalty(
  queryWords: readonly string[],
  words: readonly string[],
  countEdits: EditCounter,
): number {
  // Joined neighbors match a query that lacks a space: "catch22", "leguin".
  const targets = [...words, ...joinNeighbors(words)];
  const joinedQueryWords = joinNeighbors(queryWords);
  let editCount = 0;
  for (const [index, queryWord] of queryWords.entries()) {
    const isLast = index === queryWords.length - 1;
    // The query may also have a space too many: "mocking bird".
    const isSplitWord = joinedQueryWords
      .slice(Math.max(index - 1, 0), index + 1)
      .some((word) => words.includes(word));
    editCount += isSplitWord
      ? 0.5
      : Math.min(...targets.map((word) => countEdits(queryWord, word, isLast)));
    if (editCount === Infinity) {
      return Infinity;
    }
  }
  const extraWordCount = Math.min(
    Math.max(words.length - queryWords.length, 0),
    MAX_PENALIZED_WORD_COUNT,
  );
  return editCount * EDIT_PENALTY + extraWordCount * EXTRA_WORD_PENALTY;
}

function joinNeighbors(words: readonly string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index] ?? ''}${word}`);
}

/** Memoizes `computeEditCount`, since the candidates of one query share most of their words. */
function createEditCounter(): EditCounter {
  const countsByPair = new Map<string, number>();
  return (queryWord, word, isLast) => {
    const pair = `${queryWord} ${word} ${String(isLast)}`;
    const editCount = countsByPair.get(pair) ?? computeEditCount(queryWord, word, isLast);
    countsByPair.set(pair, editCount);
    return editCount;
  };
}

/** Returns Infinity beyond the edits that the word's length allows. The last may be unfinished. */
function computeEditCount(queryWord: string, word: string, isLast: boolean): number {
  if (word.startsWith(queryWord)) {
    return 0;
  }
  const maxEditCount = queryWord.length >= 6 ? 2 : 1;
  if (Math.abs(word.length - queryWord.length) <= maxEditCount) {
    const { steps } = getEditDistance(queryWord, word);
    if (steps <= maxEditCount) {
      return steps;
    }
  }
  const isMistypedPrefix =
    isLast &&
    queryWord.length >= 5 &&
    getEditDistance(queryWord, word.slice(0, queryWord.length)).steps === 1;
  return isMistypedPrefix ? 2 : Infinity;
}

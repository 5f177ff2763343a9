import { listHighest } from './ranking.js';
import type { SlotRule } from './slot-rules.js';

const CANDIDATE_COUNT = 5;
const SHORTLIST_SIZE = 25;
const BASE_PICK_CHANCE = 0.05;

const WIDELY_READ_SHARE = 0.1;
const MAX_WIDELY_READ_COUNT = 200;

/**
 * Returns the ascending indexes of a slot's candidates. The rule ignores likelihood, so one weak
 * candidate that it favors spoils the set. Among the likeliest books, the set therefore takes those
 * of least regret: the likelihood lost if the rule picks the book, times the chance that it does.
 */
export function selectCandidates(rule: SlotRule, likelihoods: Float64Array): Int32Array {
  const shortlist = listHighest(
    rule.qualifiedIndexes,
    SHORTLIST_SIZE,
    (index) => likelihoods[index] ?? 0,
  ).map((index) => ({
    index,
    likelihood: likelihoods[index] ?? 0,
    ruleScore: rule.scores[index] ?? 0,
  }));

  const bestLikelihood = shortlist[0]?.likelihood ?? 0;
  const candidates = listHighest(shortlist, CANDIDATE_COUNT, ({ likelihood, ruleScore }) => {
    const outrankedCount = shortlist.filter((other) => other.ruleScore < ruleScore).length;
    const pickChance = BASE_PICK_CHANCE + (outrankedCount / shortlist.length) ** 2;
    return (likelihood - bestLikelihood) * pickChance;
  });
  return Int32Array.from(candidates, ({ index }) => index).sort();
}

/** Returns the most rated of the ascending `bookIndexes`: the source of Popular's candidates. */
export function listWidelyRead(bookIndexes: Int32Array): Int32Array {
  const count = Math.min(bookIndexes.length * WIDELY_READ_SHARE, MAX_WIDELY_READ_COUNT);
  return bookIndexes.subarray(0, Math.max(count, CANDIDATE_COUNT));
}

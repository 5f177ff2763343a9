// LIKE patterns over stored keys such as "| the hobbit | hobbit |", whose format is defined in
// migrations/0003_create_search_functions.sql.
import { removeArticle } from '../book-text.js';
import type { SearchQuery } from '../books.schemas.js';

/** Added to the natural logarithm of a book's ratings count if its key matches `pattern`. */
interface RankingBonus {
  pattern: string;
  bonus: number;
}

/** Exceeds any other bonus plus popularity, so that even an unrated exact match comes first. */
const EXACT_MATCH_BONUS = 26;
const MAX_TRANSPOSED_LENGTH = 6;

/** Returns the words that a book must have. A title may lack the query's leading article. */
export function getRequiredWords(key: string, by: SearchQuery['by']): string[] {
  return [...new Set((by === 'title' ? removeArticle(key) : key).split(' '))];
}

export function getWordPatterns(key: string, by: SearchQuery['by']): string[] {
  return getRequiredWords(escapeLike(key), by).map((word) => `% ${word}%`);
}

/** A book gets the first bonus that it matches. */
export function getRankingBonuses(key: string, by: SearchQuery['by']): RankingBonus[] {
  const phrase = escapeLike(key);
  if (by === 'author') {
    const words = phrase.split(' ');
    const surnameLast = [...words.slice(1), ...words.slice(0, 1)].join(' ');
    return [
      { pattern: `%| ${phrase} |%`, bonus: EXACT_MATCH_BONUS + 2 },
      { pattern: `%| ${surnameLast} |%`, bonus: EXACT_MATCH_BONUS },
      { pattern: `% ${phrase} |%`, bonus: 6 },
      { pattern: `% ${phrase} %`, bonus: 3 },
    ];
  }
  const barePhrase = removeArticle(phrase);
  // A pattern that ends in "|%" cannot match the series name, which ends the key.
  return [
    { pattern: `| ${phrase} |%`, bonus: EXACT_MATCH_BONUS + 2 },
    ...['', 'the ', 'a ', 'an '].map((article) => ({
      pattern: `| ${article}${barePhrase} |%`,
      bonus: EXACT_MATCH_BONUS,
    })),
    { pattern: `%| ${barePhrase} |%`, bonus: 9 },
    { pattern: `%| ${phrase} %|%`, bonus: 7 },
    { pattern: `%| ${phrase}%|%`, bonus: 6 },
    { pattern: `% ${phrase} %`, bonus: 4 },
    { pattern: `% ${phrase}%|%`, bonus: 3 },
  ];
}

/** Matches `key` with two adjacent letters swapped, which leaves a short word no common trigram. */
export function getTranspositionPatterns(key: string): string[] {
  const letters = key.length <= MAX_TRANSPOSED_LENGTH ? Array.from(key) : [];
  return letters.slice(1).map((letter, index) => {
    const swappedLetters = letters.toSpliced(index, 2, letter, letters[index] ?? '');
    return `% ${escapeLike(swappedLetters.join(''))} %`;
  });
}

/** A typo spoils a smaller share of a long key's trigrams, and a higher threshold is faster. */
export function getMinSimilarity(key: string): number {
  return Math.min(Math.max(key.length * 0.035, 0.4), 0.6);
}

function escapeLike(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

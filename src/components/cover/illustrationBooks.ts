import type { CoverBook } from './coverDesign';

function createBook(
  title: string,
  author: string,
  mainSubject: string,
  overrides?: Partial<CoverBook>,
): CoverBook {
  return { title, authors: [author], categories: [mainSubject], is_fiction: true, ...overrides };
}

/** Decorative books. Their fields match the bundled catalog, so each has the same cover there. */
export const ILLUSTRATION_BOOKS = {
  beloved: createBook('Beloved', 'Toni Morrison', 'Literary fiction'),
  circe: createBook('Circe', 'Madeline Miller', 'Myth retelling'),
  colorPurple: createBook('The Color Purple', 'Alice Walker', 'Literary fiction'),
  demonCopperhead: createBook('Demon Copperhead', 'Barbara Kingsolver', 'Literary fiction'),
  dune: createBook('Dune', 'Frank Herbert', 'Science fiction', { series_name: 'Dune' }),
  dutchHouse: createBook('The Dutch House', 'Ann Patchett', 'Literary fiction'),
  emma: createBook('Emma', 'Jane Austen', 'Classics'),
  fifthSeason: createBook('The Fifth Season', 'N. K. Jemisin', 'Fantasy', {
    series_name: 'The Broken Earth',
  }),
  hamnet: createBook('Hamnet', "Maggie O'Farrell", 'Historical fiction'),
  james: createBook('James', 'Percival Everett', 'Historical fiction'),
  leftHandOfDarkness: createBook(
    'The Left Hand of Darkness',
    'Ursula K. Le Guin',
    'Science fiction',
  ),
  madameBovary: createBook('Madame Bovary', 'Gustave Flaubert', 'Classics'),
  mobyDick: createBook('Moby-Dick', 'Herman Melville', 'Classics'),
  nightCircus: createBook('The Night Circus', 'Erin Morgenstern', 'Fantasy'),
  normalPeople: createBook('Normal People', 'Sally Rooney', 'Literary fiction'),
  norwegianWood: createBook('Norwegian Wood', 'Haruki Murakami', 'Literary fiction'),
  persuasion: createBook('Persuasion', 'Jane Austen', 'Classics'),
  rebecca: createBook('Rebecca', 'Daphne du Maurier', 'Gothic mystery'),
  walkInTheWoods: createBook('A Walk in the Woods', 'Bill Bryson', 'Travel', { is_fiction: false }),
};

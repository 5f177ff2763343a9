import { isSameAuthor, parseAuthorName } from '../../books/author-name.js';
import type { GoodbooksWork } from './read-works.js';

const AUTHOR_ROLE = /^$|author|^writer|pseudonym|pen name|alias|^story|^text|^script|^with$/i;
const MAX_AUTHOR_COUNT = 4;
/** Further names on a work older than this are nearly always its editors and translators. */
const MIN_COAUTHORED_YEAR = 1930;

/** Returns the names that the dataset credits with another role, and never as first author. */
export function findNonAuthors(works: readonly GoodbooksWork[]): Set<string> {
  const names = new Set(
    works
      .flatMap((work) => work.contributors)
      .filter(({ role }) => /translat|illustrat|narrat|read|edit/i.test(role))
      .map(({ name }) => name),
  );
  for (const { contributors } of works) {
    names.delete(contributors[0]?.name ?? '');
  }
  return names;
}

/** Many roles are blank, so a further name also has to be plausible as a co-author. */
export function selectAuthors(work: GoodbooksWork, nonAuthors: ReadonlySet<string>): string[] {
  const credited = work.contributors.filter(({ role }) => AUTHOR_ROLE.test(role));
  // An anthology has only an editor.
  const [firstName = '', ...otherNames] = (
    credited.length > 0 ? credited : work.contributors.slice(0, 1)
  ).map(({ name }) => name);

  const isOldWork = (work.original_publication_year ?? Infinity) < MIN_COAUTHORED_YEAR;
  const firstAuthor = parseAuthorName(firstName);
  const coauthors = otherNames.filter(
    (name) =>
      !nonAuthors.has(name) &&
      !isSameAuthor(parseAuthorName(name), firstAuthor) &&
      isLatinScript(name) === isLatinScript(firstName) &&
      (!isOldWork || parseAuthorName(name).surname === firstAuthor.surname),
  );
  return [...new Set([firstName, ...coauthors])].slice(0, MAX_AUTHOR_COUNT).map(spaceInitials);
}

function isLatinScript(name: string): boolean {
  return /\p{Script=Latin}/u.test(name);
}

/** "J.K. Rowling" becomes "J. K. Rowling", as in the bundled catalog. */
function spaceInitials(name: string): string {
  return name.replace(/(?<=\b\p{Lu}\.)(?=\p{Lu})/gu, ' ');
}

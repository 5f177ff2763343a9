/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function formatAuthors(authors: readonly string[]): string {
  if (authors.length < 3) return authors.join(' and ');
  return `${authors.slice(0, -1).join(', ')} and ${authors.at(-1)}`;
}

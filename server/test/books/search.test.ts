import { describe, expect, it } from 'vitest';

import { seedCatalog } from '../../src/catalog/seed-catalog.js';
import { startTestServer } from '../support/test-server.js';

const { database, guest, createReader, insertBooks } = await startTestServer();
await seedCatalog(database);
await insertBooks([
  { id: 'percent', title: '100% Wool' },
  { id: 'underscore', title: 'snake_case' },
  { id: 'punctuation', title: '?!' },
  { id: 'cyrillic', title: 'Сад у реки', authors: ['Фёдор Иванов'] },
  { id: 'japanese', title: '海辺の果樹園' },
  { id: 'arabic', title: 'بستان الملح' },
  { id: 'translated', title: 'The Salt Orchard', alternative_titles: ['Der Salzgarten'] },
  { id: 'companion', title: 'Harry Potter: The Unofficial Atlas', ratings_count: 5000 },
  ...Array.from({ length: 45 }, (_, index) => ({
    id: `tied-${index + 10}`,
    title: 'Zephyrine Tales',
  })),
]);

async function search(query: object, client: Pick<typeof guest, 'get'> = guest) {
  return (await client.get('/books/search').query(query).expect(200)).body;
}

async function searchIds(query: object, client?: Pick<typeof guest, 'get'>): Promise<string[]> {
  return (await search(query, client)).items.map((book: { id: string }) => book.id);
}

describe('by title', () => {
  it.each([
    ['an exact short title', 'It', 'It'],
    ['a partial word', 'hobb', 'The Hobbit'],
    ['partial words', 'pride & prej', 'Pride and Prejudice'],
    ['missing accents', 'les miserables', 'Les Misérables'],
    ['a straight apostrophe', "handmaid's tale", "The Handmaid's Tale"],
    ['a curly apostrophe', 'handmaid’s tale', "The Handmaid's Tale"],
    ['no apostrophe', 'handmaids tale', "The Handmaid's Tale"],
    ['stop words only', 'and then there', 'And Then There Were None'],
    ['a missing article', 'road', 'The Road'],
    ['an extra article', 'the dune', 'Dune'],
    ['an extra subtitle', 'Sapiens: A Brief History of Humankind', 'Sapiens'],
    ['a series name', 'harry potter', "Harry Potter and the Sorcerer's Stone"],
    ['missing letters', 'hary poter', "Harry Potter and the Sorcerer's Stone"],
    ['swapped letters', 'great gastby', 'The Great Gatsby'],
    ['swapped letters in a short word', 'dnue', 'Dune'],
    ['a missing space', 'catch22', 'Catch-22'],
    ['an extra space', 'to kill a mocking bird', 'To Kill a Mockingbird'],
    ["the author's name too", 'dune herbert', 'Dune'],
    ['an alternative title', 'salzgarten', 'The Salt Orchard'],
    ['quotes', '"rebecca"', 'Rebecca'],
    ['Cyrillic', 'САД У РЕК', 'Сад у реки'],
    ['part of a Japanese title', '果樹園', '海辺の果樹園'],
    ['Arabic', 'الملح', 'بستان الملح'],
  ])('ranks the intended book first for %s', async (_, q, title) => {
    expect((await search({ q, by: 'title' })).items[0].title).toBe(title);
  });

  it.each([
    ['100%', ['percent']],
    ['snake_c', ['underscore']],
    ['?!', ['punctuation']],
    ['%%', []],
    ['__', []],
    ['r_becca', []],
    ['reb%', []],
    ['\\\\', []],
    ["'; DROP TABLE books; --", []],
    ['zzqxv', []],
  ])('treats %s as text', async (q, ids) => {
    expect(await searchIds({ q })).toEqual(ids);
  });
});

describe('by author', () => {
  it.each([
    ['missing accents', 'garcia marquez', 'Gabriel García Márquez'],
    ['joined initials', 'jk rowling', 'J. K. Rowling'],
    ['initials with periods', 'J.R.R. Tolkien', 'J. R. R. Tolkien'],
    ['the surname first', 'King, Stephen', 'Stephen King'],
    ['a surname that starts longer ones', 'king', 'Stephen King'],
    ['missing middle initials', 'george martin', 'George R. R. Martin'],
    ['a curly apostrophe', 'tim o’brien', "Tim O'Brien"],
    ['a typo', 'tolkein', 'J. R. R. Tolkien'],
    ['another spelling', 'steven king', 'Stephen King'],
    ['Cyrillic', 'федор иванов', 'Фёдор Иванов'],
  ])('ranks the intended author first for %s', async (_, q, author) => {
    expect((await search({ q, by: 'author' })).items[0].authors).toContain(author);
  });

  it('does not match titles', async () => {
    expect(await searchIds({ q: 'zephyrine tales', by: 'author' })).toEqual([]);
  });
});

describe('paging', () => {
  it.each(['zephyrine', 'zephyine'])('returns each of 45 tied matches of %s once', async (q) => {
    const pages = await Promise.all([1, 2, 3, 4].map((page) => search({ q, page })));
    expect(pages.map(({ items, page, has_more }) => [page, items.length, has_more])).toEqual([
      [1, 20, true],
      [2, 20, true],
      [3, 5, false],
      [4, 0, false],
    ]);
    expect(new Set(pages.flatMap(({ items }) => items).map(({ id }) => id)).size).toBe(45);
  });

  it.each([{ q: 'a' }, { q: ' a ' }, { q: 'dune', page: 0 }, { q: 'du\0ne' }])(
    'refuses %j',
    async (query) => {
      await guest.get('/books/search').query(query).expect(400);
    },
  );
});

describe('an own book', async () => {
  const [owner, otherReader] = [await createReader(), await createReader()];
  const addBook = async (title: string) =>
    (await owner.api.post('/books').send({ title, author: 'Mara Venn' }).expect(201)).body.id;
  const id = await addBook('Brinewick !!');

  it.each(['brinewick', 'brinewik', 'brinewick venn', '!!'])(
    'is found by its owner only, as %s',
    async (q) => {
      expect(await searchIds({ q }, owner.api)).toEqual([id]);
      expect(await searchIds({ q }, otherReader.api)).toEqual([]);
      expect(await searchIds({ q })).toEqual([]);
    },
  );

  it('ranks above popular partial matches of its exact title', async () => {
    const harryId = await addBook('Harry');
    expect((await searchIds({ q: 'harry' }, owner.api))[0]).toBe(harryId);
  });
});

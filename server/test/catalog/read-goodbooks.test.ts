import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { readGoodbooks } from '../../src/catalog/goodbooks/read-goodbooks.js';
import { getArchivePath, type WorkFixture, writeGoodbooks } from '../support/catalog-fixtures.js';

const title = 'The Salt Orchard';

async function readBooks(...works: WorkFixture[]) {
  return readGoodbooks(await writeGoodbooks(works));
}

async function readVolumes(...works: WorkFixture[]) {
  return (await readBooks(...works)).map((book) => [book.series_name, book.series_index]);
}

async function editFile(path: string, edit: (text: string) => string) {
  await writeFile(path, edit(await readFile(path, 'latin1')), 'latin1');
}

describe('a book', () => {
  it('takes its details from its own elements, with no cover and no accolades', async () => {
    const shelves = { 'to-read': 900, fantasy: 100, 'hugo-award': 80 };
    expect(await readBooks({ title, originalTitle: 'Der Salzgarten', shelves })).toEqual([
      {
        id: 'goodreads-101',
        goodreads_id: '101',
        title: 'The Salt Orchard',
        alternative_titles: ['Der Salzgarten'],
        authors: ['Mara Venn'],
        categories: ['Fantasy'],
        is_fiction: true,
        description: 'The imported synopsis.',
        cover_url: null,
        page_count: 320,
        published_year: 2001,
        avg_rating: 4.3,
        ratings_count: 12_345,
        is_rating_approximate: false,
        isbn13: '9780000000002',
        info_link: 'https://search.worldcat.org/search?q=The+Salt+Orchard+Mara+Venn',
        accolades: [],
        series_name: null,
        series_index: null,
        is_box_set: false,
      },
    ]);
  });

  it.each([
    [
      '<b>Salt</b> &amp; <a href="https://example.com">sea</a>.<br /><br />Ash.',
      'Salt & sea.\n\nAsh.',
    ],
    ['<i>Alternate cover edition here.</i><br /><br />Salt.', 'Salt.'],
    ['', null],
  ])('turns the description %j into text', async (description, expected) => {
    expect(await readBooks({ title, description })).toMatchObject([{ description: expected }]);
  });

  it('is kept once if the dataset lists it twice', async () => {
    expect(await readBooks({ title }, { title })).toMatchObject([{ id: 'goodreads-101' }]);
  });
});

describe('authors', () => {
  it.each<[string, Omit<WorkFixture, 'title'>, string[]]>([
    [
      'keeps co-authors',
      { contributors: [['Mara Venn'], ['Ivo Holt']] },
      ['Mara Venn', 'Ivo Holt'],
    ],
    [
      'drops translators',
      { contributors: [['Mara Venn'], ['Ivo Holt', 'Translator']] },
      ['Mara Venn'],
    ],
    [
      'drops an illustrator listed first',
      { contributors: [['Ivo Holt', 'Illustrator'], ['Mara Venn']] },
      ['Mara Venn'],
    ],
    [
      'drops the name in another script',
      { contributors: [['Mara Venn'], ['Мара Венн']] },
      ['Mara Venn'],
    ],
    [
      'drops further names of an old work',
      { year: 1850, contributors: [['Mara Venn'], ['Ivo Holt']] },
      ['Mara Venn'],
    ],
    ['keeps the editor of an anthology', { contributors: [['Ivo Holt', 'Editor']] }, ['Ivo Holt']],
    ['spaces initials', { contributors: [['M.J.  Venn']] }, ['M. J. Venn']],
  ])('%s', async (_, work, authors) => {
    expect(await readBooks({ title, ...work })).toMatchObject([{ authors }]);
  });
});

describe('subjects', () => {
  it.each([
    ['adds up spellings', { 'sci-fi': 40, scifi: 40, horror: 45 }, ['Science fiction', 'Horror']],
    [
      'ranks a specific shelf above a broad one',
      { mystery: 100, 'cozy-mystery': 40 },
      ['Cozy mystery', 'Mystery'],
    ],
    ['reads a shelf by category', { nonfiction: 100, fiction: 3, crime: 50 }, ['True crime']],
    ['ignores a rare shelf', { fantasy: 1000, romance: 5 }, ['Fantasy']],
    ['ignores a common mistake', { memoir: 100, biography: 40, nonfiction: 90 }, ['Memoir']],
    ['marks fiction without a genre', { fiction: 50, poetry: 80 }, ['Poetry', 'Fiction']],
    [
      'marks non-fiction without a genre',
      { 'non-fiction': 20, cookbooks: 80 },
      ['Food', 'Non-fiction'],
    ],
  ])('%s', async (_, shelves, categories) => {
    expect(await readBooks({ title, shelves })).toMatchObject([{ categories }]);
  });
});

describe('series', () => {
  it('gives one name to volumes whose titles spell it differently', async () => {
    expect(
      await readVolumes(
        { title: 'Ebb (Tides, #1)', series: [[7, 'The Tides', '1']] },
        { title: 'Slack (Tides Trilogy #1.5)', series: [[7, 'The Tides', '1.5']] },
        { title: 'Flood', series: [[7, 'The Tides', '2']] },
      ),
    ).toEqual([
      ['The Tides', 1],
      ['The Tides', 1.5],
      ['The Tides', 2],
    ]);
  });

  it('prefers the series that most titles name first', async () => {
    const volumes = await readVolumes(
      { title: 'Ebb (Tides, #1)' },
      { title: 'Flood (Tides, #2)' },
      { title: 'Neap (Moons, #1; Tides, #3)' },
    );
    expect(volumes[2]).toEqual(['Tides', 3]);
  });

  it('numbers a comic by its volume', async () => {
    expect(await readVolumes({ title: 'Tides, Vol. 02: Flood' })).toEqual([['Tides', 2]]);
  });

  it("ignores a publisher's collection", async () => {
    expect(await readVolumes({ title, series: [[9, 'Pocket Crime', '112']] })).toEqual([
      [null, null],
    ]);
  });

  it("separates two authors' series of the same name", async () => {
    expect(
      await readVolumes(
        { title: 'Ebb (Tides, #1)', series: [[7, 'Tides', '1']] },
        { title: 'Surf (Tides, #1)', series: [[8, 'Tides', '1']], contributors: [['Ivo Holt']] },
      ),
    ).toEqual([
      ['Tides', 1],
      ['Tides (Ivo Holt)', 1],
    ]);
  });

  it.each<[WorkFixture, boolean]>([
    [{ title: 'The Tides (Tides, #1-3)' }, true],
    [{ title: 'Tides Boxed Set' }, true],
    [{ title: 'The Ebb Tide / The Flood' }, true],
    [{ title: 'The Tides Trilogy', series: [[7, 'Tides', '1-3']] }, true],
    [{ title: 'A Long Novel', series: [[7, 'A Long Novel', '1-3']] }, false],
    [{ title: 'Early Stories (Tides, #0.1-0.5)' }, false],
    [{ title: '10/12/84' }, false],
  ])('decides whether %j is a box set', async (work, is_box_set) => {
    expect(await readBooks(work)).toMatchObject([{ is_box_set }]);
  });
});

describe('a damaged directory', () => {
  it.each<[string, (csvPath: string, archivePath: string) => Promise<void>, RegExp]>([
    ['books.csv is missing', (csv) => rm(csv), /books\.csv: ENOENT/],
    ['the archive is missing', (_, archive) => rm(archive), /books_xml\.zip: ENOENT/],
    ['books.csv is empty', (csv) => writeFile(csv, ''), /books\.csv: The file has no books/],
    [
      'books.csv ends within a row',
      (csv) => editFile(csv, (text) => text.slice(0, -12)),
      /books\.csv: Invalid Record Length/,
    ],
    [
      'books.csv lacks its last row',
      (csv) => editFile(csv, (text) => text.replace(/^2,.*/m, '')),
      /books\.csv: It lacks 1 of the books/,
    ],
    [
      'a rating is no number',
      (csv) => editFile(csv, (text) => text.replace('4.26', 'x')),
      /books\.csv, row 1: .*average_rating/s,
    ],
    [
      'a document is missing',
      (csv) => editFile(csv, (text) => text.replace('102', '103')),
      /103\.xml in .*Entry not found/,
    ],
    [
      'the archive is truncated',
      (_, archive) => editFile(archive, (text) => text.slice(0, 500)),
      /books_xml\.zip: /,
    ],
    [
      'a byte of the archive changed',
      (_, archive) => editFile(archive, (text) => text.replace('Mara', 'Mira')),
      /101\.xml in .*Invalid CRC/,
    ],
  ])('is refused if %s', async (_, damage, message) => {
    const directory = await writeGoodbooks([{ title }, { title: 'Ebb' }]);
    await damage(join(directory, 'books.csv'), getArchivePath(directory));
    await expect(readGoodbooks(directory)).rejects.toThrow(message);
  });
});

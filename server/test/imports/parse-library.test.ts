import { parse } from 'csv-parse/sync';
import { type Options, stringify } from 'csv-stringify/sync';
import { describe, expect, it } from 'vitest';

import { parseLibrary } from '../../src/imports/parsing/parse-library.js';
import { buildCsv, type CsvRow, readFixture } from './import-helpers.js';

const SAMPLE = readFixture('goodreads-23-columns').replace('2099/01/01', '');
const SHORT_HEADER = 'Title,Authors,Read Status\n';

function parseText(text: string) {
  return parseLibrary(Buffer.from(text), '2026-12-31');
}

function parseRow(row: CsvRow) {
  return parseText(buildCsv(row)).rows[0];
}

function rewriteSample(options: Options, mapCells = (cells: string[]) => cells) {
  return stringify(parse(SAMPLE).map(mapCells), options);
}

function rewriteDates(replacement: string) {
  return SAMPLE.replace(/(\d{4})\/(\d\d)\/(\d\d)/g, replacement);
}

describe('a file that a spreadsheet saved again', () => {
  it.each(
    Object.entries({
      'a byte order mark': `\uFEFF${SAMPLE}`,
      CRLF: SAMPLE.replaceAll('\n', '\r\n'),
      CR: SAMPLE.replaceAll('\n', '\r'),
      semicolons: rewriteSample({ delimiter: ';' }),
      tabs: rewriteSample({ delimiter: '\t' }),
      'a separator line': `sep=;\n${rewriteSample({ delimiter: ';' })}`,
      'spaces after commas': rewriteSample({ delimiter: ', ', quoted: true }),
      'reversed columns': rewriteSample({}, (cells) => cells.toReversed()),
      'an uppercase header': SAMPLE.replace(/.*/, (header) => header.toUpperCase()),
      'rows of separators': `${SAMPLE},,,\n,,,\n`,
      'decimal commas': SAMPLE.replace('2.5', '"2,5"'),
      'decomposed accents': SAMPLE.normalize('NFD'),
      'day-first dates': rewriteDates('$3.$2.$1'),
      'month-first dates': rewriteDates('$2/$3/$1'),
    }),
  )('gives the same result with %s', (_, text) => {
    expect(parseText(text)).toEqual(parseText(SAMPLE));
  });

  it('numbers rows as the spreadsheet does', () => {
    const { rows } = parseText(`My books\n\n${SHORT_HEADER}"A\nB",X,read\n\n  \nC,X,read\n`);

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 7]);
  });

  it('drops and reports an ambiguous date', () => {
    expect(parseRow({ 'Date Read': '01/02/2024' })).toMatchObject({
      records: [{ finished_on: null }],
      warnings: ['The date read “01/02/2024” could mean more than one day, so it was left out.'],
    });
  });
});

describe('a damaged file', () => {
  it.each([
    ['an unclosed quote', '"Open,X,read'],
    ['an extra cell', 'One,X,read,extra'],
    ['a missing cell', 'One,read'],
  ])('skips only the row with %s', (_, line) => {
    const { rows, skipped } = parseText(
      `${SHORT_HEADER}Á,X,read\n${line}\nB,X,read\n"C, D",X,read\n`,
    );

    expect(rows.map((row) => row.book.title)).toEqual(['Á', 'B', 'C, D']);
    expect(skipped).toMatchObject([{ row_number: 3 }]);
  });

  it('reads a quote inside an unquoted cell as text', () => {
    expect(parseText(`${SHORT_HEADER}The 7" Single,X,read`).rows[0]?.book.title).toBe(
      'The 7" Single',
    );
  });

  it('removes control characters', () => {
    expect(parseRow({ Title: 'Field\tNotes\0' })?.book.title).toBe('Field Notes');
  });
});

describe('cells', () => {
  it.each([
    [{ ISBN: '="080442957X"' }, '9780804429573'],
    [{ ISBN13: '="9780141439587"' }, '9780141439587'],
    [{ ISBN13: '978-0-14-143958-7' }, '9780141439587'],
    [{ ISBN: '0141439580', ISBN13: '9.78014E+12' }, '9780141439587'],
    [{ ISBN: '141439580' }, null],
    [{ ISBN13: '9780141439588' }, null],
    [{ ISBN13: '9780200000000' }, null],
  ])('reads the ISBN of %j', (row, isbn13) => {
    expect(parseRow(row)?.book.isbn13).toBe(isbn13);
  });

  it.each([
    ['', null],
    ['0.25', 1],
    ['3.49', 3],
    ['4.5', 5],
  ])('rounds the rating "%s" to %s', (cell, rating) => {
    expect(parseRow({ 'My Rating': cell })).toMatchObject({ records: [{ rating }], warnings: [] });
  });

  it.each(['6', '-1', 'n/a'])('drops and reports the rating "%s"', (cell) => {
    expect(parseRow({ 'My Rating': cell })).toMatchObject({
      records: [{ rating: null }],
      warnings: [`The rating “${cell}” isn’t 1 to 5 stars, so it was left out.`],
    });
  });

  it('reports the rating of an unread book', () => {
    expect(parseRow({ 'My Rating': '2', 'Exclusive Shelf': 'did-not-finish' })?.warnings).toEqual([
      'The rating was left out, because the book isn’t marked as read.',
    ]);
  });

  it.each([
    ['To Read', 'saved'],
    ['paused', 'saved'],
    ['DNF', 'dismissed'],
  ])('maps the status "%s" to %s', (status, list) => {
    expect(parseRow({ 'Exclusive Shelf': status })?.records).toMatchObject([{ list }]);
  });

  it.each([
    ['favorites, fiction', true],
    ['nonfiction', false],
    ['science-fiction', null],
  ])('takes the category from the shelves "%s"', (shelves, isFiction) => {
    expect(parseRow({ Bookshelves: shelves })?.book.is_fiction).toBe(isFiction);
  });

  it.each(['1,216', '1.216', '1 216,0', '1216.0'])('reads the page count %s', (cell) => {
    expect(parseRow({ 'Number of Pages': cell })?.book.page_count).toBe(1216);
  });

  it('keeps a suffix with its name in a list of authors', () => {
    const { rows } = parseText(`${SHORT_HEADER}A,"Ann Example, Jr., Bo Sample",read`);

    expect(rows[0]?.book.authors).toEqual(['Ann Example, Jr.', 'Bo Sample']);
  });
});

it('accepts exactly 20,000 rows', () => {
  expect(parseText(SHORT_HEADER + 'a,b,read\n'.repeat(20_000)).rows).toHaveLength(20_000);
});

import { describe, expect, it } from 'vitest';

import type { Slot } from '../../src/recommendations/slot.js';
import {
  type BookFixture,
  buildCatalog,
  pickSet,
  type RecordFixtures,
} from './selection-fixtures.js';

const REBECCA = { id: 'Rebecca', categories: ['Gothic mystery', 'Classics', 'Marriage'] };
const EMMA = { id: 'Emma', categories: ['Comedy of manners', 'Classics', 'Romance'] };
const GOTHIC = { id: 'pick', categories: ['Gothic mystery', 'Classics', 'Family'] };
const OTHER_CLASSICS = ['a', 'b', 'c', 'd'].map((id) => ({
  id,
  categories: ['Classics'],
  is_box_set: true,
}));

/** `book` is the only eligible book. */
function explain(slot: Slot, book: BookFixture, records: RecordFixtures) {
  const catalog = buildCatalog([REBECCA, EMMA, ...OTHER_CLASSICS, book]);
  return pickSet(catalog, records, { slots: [slot], shownIds: ['Rebecca', 'Emma'] })[0];
}

describe('taste reason', () => {
  it.each(['loved', 'read', 'saved'] as const)('says that a similar book was %s', (kind) => {
    expect(explain('taste', GOTHIC, { Rebecca: kind })).toMatchObject({
      reason: `Because you ${kind} Rebecca`,
      reason_emphasis: 'Rebecca',
    });
  });

  it('prefers a close read book to a distant loved one', () => {
    expect(explain('taste', GOTHIC, { Emma: 'loved', Rebecca: 'read' })?.reason).toBe(
      'Because you read Rebecca',
    );
  });

  it('names a book by the same author', () => {
    const book = { id: 'pick', authors: ['Author of Emma'] };

    expect(explain('taste', book, { Emma: 'loved' })?.reason).toBe('Because you loved Emma');
  });

  it('names the subject if the books share only a broad one', () => {
    expect(explain('taste', GOTHIC, { Emma: 'loved' })?.reason).toBe('Because you loved a classic');
  });

  it('names the link if the books share only a theme', () => {
    const book = { id: 'pick', categories: ['Marriage', 'Western'] };

    expect(explain('taste', book, { Rebecca: 'loved' })).toMatchObject({
      reason: 'Like Rebecca, it touches on marriage',
      reason_emphasis: 'Rebecca',
    });
  });

  it('does not call a story collection a novel', () => {
    const book = { id: 'pick', categories: ['War fiction', 'Short stories'] };

    expect(explain('taste', book, { Rebecca: 'loved' })?.reason).toBe(
      'Something different: a work of war fiction',
    );
  });

  it('claims no difference from an empty taste profile', () => {
    expect(explain('taste', GOTHIC, {})?.reason).toBe('To start with: a gothic mystery');
  });

  it.each([['dismissed'], [1]] as const)('claims no link to a disliked book: %s', (record) => {
    expect(explain('taste', GOTHIC, { Rebecca: record })?.reason).toBe(
      'Something different: a gothic mystery',
    );
  });
});

describe('popular reason', () => {
  it('names the most specific subject that the reader likes', () => {
    expect(explain('popular', GOTHIC, { Rebecca: 'loved' })?.reason).toBe(
      'A much-read gothic mystery',
    );
  });

  it('prefers a shared genre to a shared theme', () => {
    const book = { id: 'pick', categories: ['Marriage', 'Classics'] };

    expect(explain('popular', book, { Rebecca: 'loved' })?.reason).toBe('A much-read classic');
  });

  it("gives the book's own genre beside a shared theme", () => {
    const book = { id: 'pick', categories: ['Western', 'Marriage'] };

    expect(explain('popular', book, { Rebecca: 'loved' })?.reason).toBe(
      'A much-read western that touches on marriage',
    );
  });

  it('does not call a book with few ratings much-read', () => {
    expect(explain('popular', { ...GOTHIC, ratings_count: 12 }, { Rebecca: 'loved' })?.reason).toBe(
      'Because you loved Rebecca',
    );
  });
});

describe('acclaimed reason', () => {
  it.each([
    [{ accolades: ['Pulitzer Prize, 1988', 'Other, 1989'] }, 'Won the Pulitzer Prize, 1988'],
    [{ avg_rating: 4.5 }, 'Rated 4.5 stars by 5,000 readers'],
    [{ is_rating_approximate: true }, 'Readers rate it about 4.0 stars'],
  ])('describes %j', (fields, expectedReason) => {
    expect(explain('acclaimed', { ...GOTHIC, ...fields }, {})?.reason).toBe(expectedReason);
  });
});

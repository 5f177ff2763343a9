import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createApp } from '../../src/create-app.js';
import { books } from '../../src/database/tables/books.js';
import { recommendationSets } from '../../src/database/tables/recommendations.js';
import { startTestServer } from '../support/test-server.js';
import { addHistory, buildBookRows, createSet, getActiveSet, getBookIds } from './set-requests.js';

const { config, database, createReader, insertBooks } = await startTestServer();
await insertBooks([
  ...buildBookRows('read', 5, ['Fantasy']),
  ...buildBookRows('novel', 30, ['Fantasy']),
  ...buildBookRows('memoir', 6, ['Memoir']),
]);

async function createReadyReader(profile?: Parameters<typeof createReader>[0]) {
  const reader = await createReader(profile);
  await addHistory(reader);
  return reader;
}

async function startSecondInstance() {
  const app = await createApp({ config });
  onTestFinished(() => app.close());
  await app.listen(0, '127.0.0.1');
  return app.getUrl();
}

afterEach(() => {
  vi.useRealTimers();
});

describe('POST /sets', () => {
  it('returns a labeled book with a reason for each slot', async () => {
    const set = await createSet(await createReadyReader());

    expect(set).toMatchObject({
      category: 'fiction',
      items: [
        { slot: 'taste', label: 'Taste match', score: 10, book: { id: 'novel-1' } },
        { slot: 'popular', label: 'Popular', reason: 'A much-read fantasy' },
        { slot: 'acclaimed', label: 'Critically loved', reason_emphasis: '4.0 stars' },
      ],
    });
  });

  it('draws only from the requested category', async () => {
    const set = await createSet(await createReadyReader(), 'nonfiction');

    expect(getBookIds(set)).toEqual(['memoir-1', 'memoir-2', 'memoir-3']);
  });

  it('excludes books that are read, saved or dismissed', async () => {
    const reader = await createReadyReader();
    await reader.api.put('/history/novel-1').send({ kind: 'read', source: 'detail' });
    await reader.api.put('/saved/novel-2');
    await reader.api.put('/dismissed/novel-3');

    expect(getBookIds(await createSet(reader))).toEqual(['novel-4', 'novel-5', 'novel-6']);
  });

  it('shows a book again only after five other sets', async () => {
    const reader = await createReadyReader({ is_premium: true });
    const tasteBookIds = [];
    for (let count = 0; count < 7; count++) {
      tasteBookIds.push(getBookIds(await createSet(reader))[0]);
    }

    expect(tasteBookIds.join()).toBe('novel-1,novel-4,novel-7,novel-10,novel-13,novel-16,novel-1');
  });

  it('keeps the exclusions and the history count after the taste profile is cleared', async () => {
    const reader = await createReadyReader();
    await reader.api.put('/saved/novel-1');
    await reader.api.delete('/taste');

    expect((await createSet(reader)).items[0]).toMatchObject({
      score: 0,
      reason: 'To start with: a fantasy',
      book: { id: 'novel-2' },
    });
  });

  it('refuses a reader with four history entries', async () => {
    const reader = await createReadyReader();
    await reader.api.delete('/history/read-5');
    await reader.api.put('/saved/read-5');

    const { body } = await reader.api.post('/sets?category=fiction').expect(409);
    expect(body.code).toBe('history_too_short');
  });

  it('counts own books as history and never recommends them', async () => {
    const reader = await createReader();
    await insertBooks(
      buildBookRows('own', 6, ['Fantasy']).map((book) => ({ ...book, owner_id: reader.id })),
    );
    await addHistory(reader, 'own');

    expect(getBookIds(await createSet(reader))).toEqual(['novel-1', 'read-1', 'novel-2']);
  });

  it('counts no usage when too few books are eligible', async () => {
    const reader = await createReadyReader();
    await createSet(reader, 'nonfiction');
    await createSet(reader, 'nonfiction');

    const { body } = await reader.api.post('/sets?category=nonfiction').expect(409);
    expect(body.code).toBe('not_enough_candidates');
    expect((await getActiveSet(reader, 'nonfiction')).remaining_set_count).toBe(1);
  });

  it('follows a change to the catalog', async () => {
    await createSet(await createReadyReader());
    await insertBooks([{ id: 'new', accolades: ['Hugo Award, 2020'] }]);
    onTestFinished(async () => {
      await database.client.delete(books).where(eq(books.id, 'new'));
    });

    expect(getBookIds(await createSet(await createReadyReader()))[2]).toBe('new');
  });
});

describe('GET /sets/active', () => {
  it('has no set for a new reader', async () => {
    expect(await getActiveSet(await createReader())).toEqual({
      set: null,
      remaining_set_count: 3,
      history_entry_count: 0,
    });
  });

  it('returns the latest set of the category', async () => {
    const reader = await createReadyReader();
    await createSet(reader);
    const set = await createSet(reader);
    await createSet(reader, 'nonfiction');

    expect(await getActiveSet(reader)).toEqual({
      set,
      remaining_set_count: 1,
      history_entry_count: 5,
    });
  });
});

describe('daily limit', () => {
  async function createReaderAtLimit(profile?: Parameters<typeof createReader>[0]) {
    const reader = await createReadyReader(profile);
    for (let count = 0; count < 3; count++) {
      await createSet(reader);
    }
    return reader;
  }

  it('refuses the fourth set of a free reader', async () => {
    const reader = await createReaderAtLimit();

    const { body } = await reader.api.post('/sets?category=fiction').expect(402);
    expect(body.code).toBe('daily_limit_reached');
  });

  it('applies to each category separately', async () => {
    const reader = await createReaderAtLimit();

    await reader.api.post('/sets?category=nonfiction').expect(201);
  });

  it.each([
    ['Asia/Tokyo', 201],
    ['America/New_York', 402],
  ])('resets at midnight in the time zone of the device: %s', async (timeZone, status) => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2030-06-01T16:00:00Z') });
    const reader = await createReaderAtLimit();

    await reader.api.post('/sets?category=fiction').set('X-Time-Zone', timeZone).expect(status);
  });

  it('does not apply to a premium reader', async () => {
    const reader = await createReaderAtLimit({ is_premium: true });

    await reader.api.post('/sets?category=fiction').expect(201);
    expect((await getActiveSet(reader)).remaining_set_count).toBeNull();
  });

  it('applies again once premium has expired', async () => {
    const reader = await createReaderAtLimit({ is_premium: true, premium_expires_at: new Date(0) });

    await reader.api.post('/sets?category=fiction').expect(402);
  });

  it('grants exactly three of 50 concurrent requests across two instances', async () => {
    const reader = await createReadyReader();
    const second = supertest.agent(await startSecondInstance());
    const agents = [reader.api, second.auth(reader.token, { type: 'bearer' })];

    const responses = await Promise.all(
      Array.from({ length: 25 }).flatMap(() =>
        agents.map((agent) => agent.post('/sets?category=fiction')),
      ),
    );
    const sets = await database.client
      .select()
      .from(recommendationSets)
      .where(eq(recommendationSets.user_id, reader.id));

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
    expect(responses.filter(({ status }) => status === 402)).toHaveLength(47);
    expect(sets.map((set) => set.status).sort()).toEqual(['active', 'superseded', 'superseded']);
  });
});

describe('Idempotency-Key', () => {
  it('returns the same set to a retry at no cost', async () => {
    const reader = await createReadyReader();
    const [first, retry] = await Promise.all(
      [1, 2].map(() => reader.api.post('/sets?category=fiction').set('Idempotency-Key', 'a')),
    );

    expect(retry?.body).toEqual(first?.body);
    expect((await getActiveSet(reader)).remaining_set_count).toBe(2);
  });

  it("does not return another reader's set", async () => {
    const [owner, other] = [await createReadyReader(), await createReader()];
    await owner.api.post('/sets?category=fiction').set('Idempotency-Key', 'a').expect(201);

    await other.api.post('/sets?category=fiction').set('Idempotency-Key', 'a').expect(409);
  });

  it('rejects a key of 201 characters', async () => {
    const { api } = await createReadyReader();

    const response = await api
      .post('/sets?category=fiction')
      .set('Idempotency-Key', 'a'.repeat(201));
    expect(response.body).toEqual({
      code: 'invalid_input',
      message: 'Idempotency-Key: Expected 1 to 200 characters',
    });
  });
});

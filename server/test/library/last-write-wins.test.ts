import fc from 'fast-check';
import { expect, it } from 'vitest';

import { LIST_NAMES } from '../../src/library/book-records.js';
import { startTestServer, type TestReader } from '../support/test-server.js';

const { createReader, insertBooks } = await startTestServer();
await insertBooks([{ id: 'a' }, { id: 'b' }]);

const EARLIER = { changed_at: '2025-01-01T00:00:00Z' };
const LATER = { changed_at: '2025-01-02T00:00:00Z' };

it('does not resurrect a deleted record from a stale write', async () => {
  const { api } = await createReader();
  await api.delete('/saved/a').query(LATER);

  const { body } = await api.put('/saved/a').send(EARLIER);

  expect(body.saved).toBeNull();
});

it('ignores a stale deletion', async () => {
  const { api } = await createReader();
  await api.put('/saved/a').send(LATER);

  const { body } = await api.delete('/saved/a').query(EARLIER);

  expect(body.saved).toMatchObject({ book_id: 'a' });
});

it('keeps a newer save when a stale dismissal arrives', async () => {
  const { api } = await createReader();
  await api.put('/saved/a').send(LATER);

  const { body } = await api.put('/dismissed/a').send(EARLIER);

  expect(body).toMatchObject({ saved: { book_id: 'a' }, dismissed: null });
});

it('clamps a future changed_at, so that it does not block later writes', async () => {
  const { api } = await createReader();
  await api.put('/saved/a').send({ changed_at: '2999-01-01T00:00:00Z' }).expect(200);

  const { body } = await api.delete('/saved/a');

  expect(body.saved).toBeNull();
});

const writeArbitrary = fc.record({
  device: fc.constantFrom('phone', 'tablet'),
  isDeletion: fc.boolean(),
  list: fc.constantFrom(...LIST_NAMES),
  bookId: fc.constantFrom('a', 'b'),
  entry: fc.record({
    kind: fc.constantFrom('read', 'loved'),
    keep_loved: fc.boolean(),
    source: fc.constantFrom('burst', 'detail'),
    rating: fc.constantFrom(undefined, null, 1, 5),
    finished_on: fc.constantFrom(undefined, null, '2024-05-01'),
  }),
});

type Write = (typeof writeArbitrary extends fc.Arbitrary<infer T> ? T : never) & {
  changed_at: string;
};

async function replayWrites({ api }: TestReader, writes: Write[]) {
  for (const { isDeletion, list, bookId, entry, changed_at } of writes) {
    const path = `/${list}/${bookId}`;
    await (isDeletion
      ? api.delete(path).query({ changed_at }).expect(200)
      : api
          .put(path)
          .send({ ...entry, changed_at })
          .expect(200));
  }
}

/** Reads everything except list positions, which follow the first write to arrive. */
async function readState({ api }: TestReader) {
  const records: Record<string, unknown> = {};
  for (const list of LIST_NAMES) {
    for (const item of (await api.get(`/${list}`)).body.items) {
      records[`${list}/${item.book_id}`] = { ...item, created_at: undefined };
    }
  }
  return { records, taste: (await api.get('/taste')).body };
}

function interleaveQueues(writes: Write[], phoneTurns: boolean[]) {
  const phone = writes.filter(({ device }) => device === 'phone');
  const tablet = writes.filter(({ device }) => device === 'tablet');
  const delivered = phoneTurns.flatMap((isPhone) => (isPhone ? phone : tablet).splice(0, 1));
  return [...delivered, ...tablet, ...phone];
}

it("converges for any interleaving of two devices' queues", async () => {
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, { minLength: 4, maxLength: 12 }),
    fc.array(fc.boolean()),
    async (untimedWrites, phoneTurns) => {
      const writes = untimedWrites.map((write, index) => ({
        ...write,
        changed_at: new Date(Date.UTC(2025, 0, 1, index)).toISOString(),
      }));
      const [inOrder, interleaved] = [await createReader(), await createReader()];

      await replayWrites(inOrder, writes);
      await replayWrites(interleaved, interleaveQueues(writes, phoneTurns));

      expect(await readState(interleaved)).toEqual(await readState(inOrder));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

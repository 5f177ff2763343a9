import { describe, expect, it } from 'vitest';

import { dismissals } from '../../src/database/tables/library.js';
import { startTestServer, type TestReader } from '../support/test-server.js';
import { addHistory, buildBookRows, createSet, getActiveSet, getBookIds } from './set-requests.js';

const { database, createReader, insertBooks } = await startTestServer();
await insertBooks([
  ...buildBookRows('read', 5, ['Fantasy']),
  ...buildBookRows('novel', 12, ['Fantasy']),
  ...buildBookRows('memoir', 4, ['Memoir']),
]);

/** The set shows the books 1, 2 and 3 of the category. */
async function createReaderWithSet(category = 'fiction') {
  const reader = await createReader();
  await addHistory(reader);
  return { reader, set: await createSet(reader, category) };
}

async function getActiveBookIds(reader: TestReader, category = 'fiction') {
  return getBookIds((await getActiveSet(reader, category)).set);
}

describe('dismissing a shown book', () => {
  it('replaces its slot only', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-2');

    expect(await getActiveBookIds(reader)).toEqual(['novel-1', 'novel-4', 'novel-3']);
  });

  it('counts no usage', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');

    expect((await getActiveSet(reader)).remaining_set_count).toBe(2);
  });

  it('replaces the slot once when the request is repeated', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');
    await reader.api.put('/dismissed/novel-1');

    expect(await getActiveBookIds(reader)).toEqual(['novel-4', 'novel-2', 'novel-3']);
  });

  it('scores the replacement with the dismissal counted', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');

    expect((await getActiveSet(reader)).set.items[0].score).toBe(8.5);
  });

  it('leaves the slot empty when no book is left', async () => {
    const { reader } = await createReaderWithSet('nonfiction');
    await reader.api.put('/dismissed/memoir-1');
    await reader.api.put('/dismissed/memoir-4').expect(200);

    expect(await getActiveBookIds(reader, 'nonfiction')).toEqual(['memoir-2', 'memoir-3']);
  });

  it('changes nothing if a newer save outranks the dismissal', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/saved/novel-1');
    await reader.api.put('/dismissed/novel-1').send({ changed_at: '2020-01-01T00:00:00Z' });

    expect(await getActiveBookIds(reader)).toEqual(['novel-1', 'novel-2', 'novel-3']);
  });
});

describe('undoing a dismissal', () => {
  it('returns the book to its slot', async () => {
    const { reader, set } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');
    await reader.api.delete('/dismissed/novel-1');

    expect((await getActiveSet(reader)).set).toEqual(set);
  });

  it('returns the book when its save is restored', async () => {
    const { reader, set } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');
    await reader.api.put('/saved/novel-1');

    expect((await getActiveSet(reader)).set).toEqual(set);
  });

  it('still counts the replacement as shown', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');
    await reader.api.delete('/dismissed/novel-1');

    expect(getBookIds(await createSet(reader))).toEqual(['novel-5', 'novel-6', 'novel-7']);
  });

  it('leaves a newer set unchanged', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');
    const newerSet = await createSet(reader);
    await reader.api.delete('/dismissed/novel-1');

    expect((await getActiveSet(reader)).set).toEqual(newerSet);
  });
});

describe('marking a book', () => {
  it('leaves a saved or read book in its slot', async () => {
    const { reader, set } = await createReaderWithSet();
    await reader.api.put('/saved/novel-1');
    await reader.api.put('/history/novel-2').send({ kind: 'read', source: 'detail' });

    expect((await getActiveSet(reader)).set).toEqual(set);
  });

  it('does not return a dismissed book that is marked read', async () => {
    const { reader } = await createReaderWithSet();
    await reader.api.put('/dismissed/novel-1');
    await reader.api.put('/history/novel-1').send({ kind: 'read', source: 'detail' });

    expect(await getActiveBookIds(reader)).toEqual(['novel-4', 'novel-2', 'novel-3']);
  });
});

describe('POST /sets/:id/slots/:slot/replace', () => {
  async function replaceTasteSlot({ api }: TestReader, setId: string) {
    return getBookIds((await api.post(`/sets/${setId}/slots/taste/replace`).expect(200)).body);
  }

  it('grants no new pick for a book that is not dismissed', async () => {
    const { reader, set } = await createReaderWithSet();

    expect(await replaceTasteSlot(reader, set.id)).toEqual(['novel-1', 'novel-2', 'novel-3']);
  });

  it('replaces a dismissed book', async () => {
    const { reader, set } = await createReaderWithSet();
    await database.client.insert(dismissals).values({ user_id: reader.id, book_id: 'novel-1' });

    expect(await replaceTasteSlot(reader, set.id)).toEqual(['novel-4', 'novel-2', 'novel-3']);
  });

  it('fills an empty slot once a book is eligible', async () => {
    const { reader, set } = await createReaderWithSet('nonfiction');
    await reader.api.put('/saved/memoir-4');
    await reader.api.put('/dismissed/memoir-1');
    await reader.api.delete('/saved/memoir-4');

    expect(await replaceTasteSlot(reader, set.id)).toEqual(['memoir-4', 'memoir-2', 'memoir-3']);
  });

  it('leaves a superseded set unchanged', async () => {
    const { reader, set } = await createReaderWithSet();
    await createSet(reader);
    await reader.api.put('/dismissed/novel-1');

    expect(await replaceTasteSlot(reader, set.id)).toEqual(['novel-1', 'novel-2', 'novel-3']);
  });

  it("does not find another reader's set", async () => {
    const { set } = await createReaderWithSet();
    const { api } = await createReader();

    const { body } = await api.post(`/sets/${set.id}/slots/taste/replace`).expect(404);
    expect(body.code).toBe('set_not_found');
  });
});

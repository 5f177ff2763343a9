import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/test-server.js';

const { createReader, insertBooks } = await startTestServer();
await insertBooks([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);

const READ = { kind: 'read', source: 'detail' };

describe('history', () => {
  it('stores an entry with its book', async () => {
    const { api } = await createReader();
    await api.put('/history/a').send({ ...READ, rating: 4, finished_on: '2024-02-29' });

    const { body } = await api.get('/history');

    expect(body).toMatchObject({
      items: [{ kind: 'read', rating: 4, finished_on: '2024-02-29', book: { title: 'Title a' } }],
      next_cursor: null,
    });
  });

  it('keeps one entry when a write is repeated', async () => {
    const { api } = await createReader();
    await api.put('/history/a').send(READ);
    await api.put('/history/a').send(READ);

    expect((await api.get('/history')).body.items).toHaveLength(1);
  });

  it('keeps the fields that a write omits', async () => {
    const { api } = await createReader();
    await api.put('/history/a').send({ ...READ, rating: 4, finished_on: '2024-02-29' });

    const { body } = await api.put('/history/a').send(READ);

    expect(body.history).toMatchObject({ rating: 4, finished_on: '2024-02-29' });
  });

  it.each([
    [true, 'loved'],
    [false, 'read'],
  ])('marks a loved book read with keep_loved %s as %s', async (keepLoved, expectedKind) => {
    const { api } = await createReader();
    await api.put('/history/a').send({ ...READ, kind: 'loved' });

    const { body } = await api.put('/history/a').send({ ...READ, keep_loved: keepLoved });

    expect(body.history.kind).toBe(expectedKind);
  });

  it('clears a field that is set to null', async () => {
    const { api } = await createReader();
    await api.put('/history/a').send({ ...READ, rating: 4 });

    const { body } = await api.put('/history/a').send({ ...READ, rating: null });

    expect(body.history.rating).toBeNull();
  });

  it.each([0, 6, 3.5, '4'])('rejects the rating %j', async (rating) => {
    const { api } = await createReader();

    const { body } = await api
      .put('/history/a')
      .send({ ...READ, rating })
      .expect(400);

    expect(body).toEqual({ code: 'invalid_input', message: expect.stringMatching(/^rating: /) });
  });

  it('names the body if it is missing', async () => {
    const { api } = await createReader();

    const { body } = await api.put('/history/a').expect(400);

    expect(body.message).toBe('body: Invalid input: expected object, received undefined');
  });

  it.each(['2999-01-01', '2023-02-29', '0000-01-01'])(
    'rejects the finish date %s',
    async (date) => {
      const { api } = await createReader();

      const { body } = await api
        .put('/history/a')
        .send({ ...READ, finished_on: date })
        .expect(400);

      expect(body.message).toMatch(/^finished_on: /);
    },
  );

  it.each([
    ['Pacific/Kiritimati', 200],
    ['Pacific/Pago_Pago', 400],
  ])("answers today's date at UTC+14, sent from %s, with %i", async (timeZone, status) => {
    const { api } = await createReader();
    const finishedOn = new Date(Date.now() + 14 * 3_600_000).toISOString().slice(0, 10);

    const response = await api
      .put('/history/a')
      .set('X-Time-Zone', timeZone)
      .send({ ...READ, finished_on: finishedOn });

    expect(response.status).toBe(status);
  });

  it('rejects an unknown time zone', async () => {
    const { api } = await createReader();

    const { body } = await api.put('/history/a').set('X-Time-Zone', 'Mars/Base').send(READ);

    expect(body.message).toBe('X-Time-Zone: Expected an IANA time zone name');
  });
});

describe('conflicting records', () => {
  it('keeps the save when a saved book is marked read', async () => {
    const { api } = await createReader();
    await api.put('/saved/a');

    const { body } = await api.put('/history/a').send(READ);

    expect(body).toMatchObject({ history: { book_id: 'a' }, saved: { book_id: 'a' } });
  });

  it('deletes the dismissal when a dismissed book is marked read', async () => {
    const { api } = await createReader();
    await api.put('/dismissed/a').expect(200);
    await api.put('/history/a').send(READ);

    expect((await api.get('/dismissed')).body.items).toEqual([]);
  });

  it('deletes the dismissal when a dismissed book is saved', async () => {
    const { api } = await createReader();
    await api.put('/dismissed/a').expect(200);
    await api.put('/saved/a');

    expect((await api.get('/dismissed')).body.items).toEqual([]);
  });

  it('deletes the save when a saved book is dismissed', async () => {
    const { api } = await createReader();
    await api.put('/saved/a').expect(200);
    await api.put('/dismissed/a');

    expect((await api.get('/saved')).body.items).toEqual([]);
  });
});

describe('lists', () => {
  it('pages newest first', async () => {
    const { api } = await createReader();
    await api.put('/saved/a').send({ changed_at: '2025-01-01T00:00:00Z' });
    await api.put('/saved/b').send({ changed_at: '2025-03-01T00:00:00Z' });
    await api.put('/saved/c').send({ changed_at: '2025-02-01T00:00:00Z' });

    const first = await api.get('/saved').query({ limit: 2 });
    const second = await api.get('/saved').query({ limit: 2, cursor: first.body.next_cursor });

    expect(first.body.items).toMatchObject([{ book_id: 'b' }, { book_id: 'c' }]);
    expect(second.body).toMatchObject({ items: [{ book_id: 'a' }], next_cursor: null });
  });

  it('restores the position of a removed record from created_at', async () => {
    const { api } = await createReader();
    await api.put('/saved/b');
    await api.put('/saved/a').send({ created_at: '2020-01-01T00:00:00Z' });

    const { body } = await api.get('/saved');

    expect(body.items).toMatchObject([{ book_id: 'b' }, { book_id: 'a' }]);
  });

  it('rejects a malformed cursor', async () => {
    const { api } = await createReader();

    const { body } = await api.get('/saved').query({ cursor: 'x' }).expect(400);

    expect(body.message).toBe('cursor: Expected the next_cursor of a previous page');
  });

  it('accepts the deletion of a record that does not exist', async () => {
    const { api } = await createReader();

    const { body } = await api.delete('/saved/a').expect(200);

    expect(body).toEqual({ history: null, saved: null, dismissed: null });
  });

  it('answers 404 for an unknown book', async () => {
    const { api } = await createReader();

    const { body } = await api.put('/saved/unknown').expect(404);

    expect(body.code).toBe('book_not_found');
  });
});

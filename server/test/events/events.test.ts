import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { events } from '../../src/database/tables/events.js';
import { readAllTables } from '../support/table-rows.js';
import { startTestServer } from '../support/test-server.js';

const { database, guest, createReader } = await startTestServer();

it('stores only the install id, the name and the hour, even with a token', async () => {
  const { api } = await createReader();

  await api
    .post('/events')
    .send({ install_id: 'install-1', events: [{ name: 'book_saved', book_id: 'rebecca' }] })
    .expect(202);

  const rows = (await readAllTables(database)).events?.map((json) => JSON.parse(json));
  expect(rows).toEqual([
    { install_id: 'install-1', name: 'book_saved', received_at: expect.stringMatching(/:00[+-]/) },
  ]);
});

it('stores nothing of a batch with an unknown name', async () => {
  await guest
    .post('/events')
    .send({ install_id: 'install-2', events: [{ name: 'app_opened' }, { name: 'rebecca' }] })
    .expect(400);

  expect(await database.client.$count(events, eq(events.install_id, 'install-2'))).toBe(0);
});

it('rejects an email address as the install id', async () => {
  const { body } = await guest
    .post('/events')
    .send({ install_id: 'reader@example.com', events: [{ name: 'app_opened' }] });

  expect(body.message).toMatch(/^install_id: /);
});

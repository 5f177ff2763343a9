import { expect, it } from 'vitest';

import { startApiProcess } from '../support/api-process.js';
import { createFixtures } from '../support/fixtures.js';
import { startTestServer } from '../support/test-server.js';

const { database, environment, messages } = await startTestServer();

it('logs requests and failures without a token, password, address or search text', async () => {
  const { url, child, exitCode, getOutput } = await startApiProcess(environment);
  const { guest, createClient } = createFixtures(database, url);
  const credentials = { email: 'secret@example.com', password: 'secret password' };
  await guest.post('/auth/magic-link').send(credentials).expect(202);
  const linkToken = /token=([\w-]+)/.exec(messages[0]?.text ?? '')?.[1];
  await guest.get('/sign-in').query({ token: linkToken }).expect(200);
  const { body } = await guest.post('/auth/verify').send({ token: linkToken }).expect(200);
  const api = createClient(body.token);
  await api.put('/account/password').send(credentials).expect(204);
  await api.get('/books/search?q=secret').expect(200);
  await api.get('/books/secret').expect(404);
  await api.get('/secret').expect(404);
  await guest.post('/auth/password').type('json').send('{"password": secret').expect(400);
  // PostgreSQL's error for this constraint quotes the address.
  await database.client.execute('ALTER TABLE magic_links ADD CHECK (email::int > 0) NOT VALID');
  await guest.post('/auth/magic-link').send(credentials).expect(500);

  child.kill();
  await exitCode;

  const log = getOutput().replace(url, '');
  expect(log).toContain('"method":"GET","route":"/books/:id","status":404');
  expect(log).toContain('SQLSTATE 22P02');
  for (const secret of ['secret', '127.0.0.1', linkToken, body.token]) {
    expect(log).not.toContain(secret);
  }
});

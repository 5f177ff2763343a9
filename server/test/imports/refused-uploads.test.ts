import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/test-server.js';
import { buildCsv, postImport } from './import-helpers.js';

const { createReader, guest } = await startTestServer();

describe('refused uploads', () => {
  const oversizedFile = Buffer.alloc(10 * 1024 * 1024 + 1, 'a');

  it.each([
    ['unknown columns', 'Name,Price\nTea,3\n', /Goodreads.*StoryGraph/],
    ['no content', '', /empty.*Goodreads.*StoryGraph/],
    ['Latin-1 text', Buffer.from(buildCsv({ Author: 'Brontë' }), 'latin1'), /UTF-8/],
    ['UTF-16 text', Buffer.from(`\uFEFF${buildCsv({})}`, 'utf16le'), /UTF-8/],
  ])('refuses a file with %s', async (_, file, message) => {
    const { api } = await createReader();

    const { body } = await postImport(api, file).expect(400);

    expect(body).toEqual({ code: 'invalid_file', message: expect.stringMatching(message) });
  });

  it.each([
    ['10 MB', oversizedFile],
    ['20,000 rows', `Title,Authors,Read Status\n${'a,b,read\n'.repeat(20_001)}`],
  ])('refuses a file of more than %s', async (limit, file) => {
    const { api } = await createReader();

    const { body } = await postImport(api, file).expect(413);

    expect(body).toEqual({ code: 'file_too_large', message: expect.stringContaining(limit) });
  });

  it('checks the token before the size', async () => {
    await guest.post('/imports').type('text/csv').send(oversizedFile).expect(401);
  });

  it('refuses another media type', async () => {
    const { api } = await createReader();

    await api.post('/imports').send({ title: 'Title a' }).expect(415);
  });
});

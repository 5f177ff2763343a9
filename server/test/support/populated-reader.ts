import { addHistory, buildBookRows, createSet } from '../recommendations/set-requests.js';
import type { TestReader } from './test-server.js';

export const CATALOG_ROWS = [
  ...buildBookRows('read', 5, ['Fantasy']),
  ...buildBookRows('unread', 30, ['Fantasy']),
];

export type ReaderResources = Awaited<ReturnType<typeof populateReader>>;

/** Gives `reader` every kind of data through the API. The catalog must hold `CATALOG_ROWS`. */
export async function populateReader(reader: TestReader) {
  const { api, email } = reader;
  await addHistory(reader);
  await api.put('/saved/unread-1').expect(200);
  await api.put('/dismissed/unread-2').expect(200);
  const { body: ownBook } = await api
    .post('/books')
    .send({ title: 'Private Diary', author: 'Secret Writer', category: 'fiction' })
    .expect(201);
  await api.put(`/saved/${ownBook.id as string}`).expect(200);
  const set = await createSet(reader);
  const receipt = `fake:${reader.id}`;
  await api.post('/entitlements/verify').send({ store: 'app_store', receipt }).expect(200);
  await api.post('/auth/magic-link').send({ email }).expect(202);
  return { bookId: ownBook.id as string, setId: set.id, receipt };
}

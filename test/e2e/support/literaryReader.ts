import { createReader } from './readers';

const LOVED_BOOK_IDS = [
  'jane-eyre-bronte',
  'atonement-mcewan',
  'hamnet-ofarrell',
  'wuthering-heights-bronte',
  'rebecca-du-maurier',
];

/** The reader in the pictures of the main screens. */
export async function createLiteraryReader(email?: string) {
  const reader = await createReader({ email });
  for (const bookId of LOVED_BOOK_IDS) {
    await reader.api.put(`/history/${bookId}`, { kind: 'loved', source: 'detail' });
  }
  return reader;
}

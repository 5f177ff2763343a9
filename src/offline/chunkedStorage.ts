import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createSerialRunner } from '@/lib/createSerialRunner';

/** Android cannot read a row over 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const CHUNK_LENGTH = 400_000;

export const offlineDatabase = createAsyncStorage('tercet-offline');

const runInOrder = createSerialRunner();

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  for (let start = 0; start < value.length;) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair does not survive encoding as UTF-8.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

async function readChunkKeys(key: string): Promise<string[]> {
  const chunkCount = Number(await offlineDatabase.getItem(key));
  return Array.from({ length: chunkCount }, (_, index) => `${key}.${index}`);
}

async function readValue(key: string): Promise<string | null> {
  const chunkKeys = await readChunkKeys(key);
  if (chunkKeys.length === 0) return null;
  const chunks = await offlineDatabase.getMany(chunkKeys);
  return chunkKeys.map((chunkKey) => chunks[chunkKey]).join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const chunks = splitIntoChunks(value);
  const surplusKeys = (await readChunkKeys(key)).slice(chunks.length);
  // One call, so that the count and the chunks change together.
  await offlineDatabase.setMany({
    [key]: String(chunks.length),
    ...Object.fromEntries(chunks.map((chunk, index) => [`${key}.${index}`, chunk])),
  });
  if (surplusKeys.length > 0) await offlineDatabase.removeMany(surplusKeys);
}

/** Stores a value of any size: `key` holds the chunk count, and `key.<index>` each chunk. */
export const chunkedStorage = {
  getItem: (key: string): Promise<string | null> => runInOrder(() => readValue(key)),
  setItem: (key: string, value: string): Promise<void> => runInOrder(() => writeValue(key, value)),
  removeItem: (key: string): Promise<void> => runInOrder(() => writeValue(key, '')),
};

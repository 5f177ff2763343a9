import { chunkedStorage, offlineDatabase } from '@/offline/chunkedStorage';

async function readEncodedRows() {
  const rows = await offlineDatabase.getMany(await offlineDatabase.getAllKeys());
  return Object.values(rows).map((row) => Buffer.from(row ?? ''));
}

afterEach(() => offlineDatabase.clear());

test("a 9 MB value is stored in rows under Android's limit and read back whole", async () => {
  const value = '本'.repeat(3_000_000);

  await chunkedStorage.setItem('key', value);

  expect(Math.max(...(await readEncodedRows()).map((row) => row.length))).toBe(1_200_000);
  expect((await chunkedStorage.getItem('key')) === value).toBe(true);
});

test('no row ends inside a surrogate pair', async () => {
  await chunkedStorage.setItem('key', `a${'📚'.repeat(300_000)}`);

  expect((await readEncodedRows()).some((row) => row.includes('\uFFFD'))).toBe(false);
});

test('a shorter value leaves no chunk of the previous one', async () => {
  void chunkedStorage.setItem('key', 'a'.repeat(1_000_000));
  await chunkedStorage.setItem('key', 'b');

  expect(await offlineDatabase.getAllKeys()).toEqual(['key', 'key.0']);
});

test('a removed value reads as null', async () => {
  await chunkedStorage.setItem('key', 'a');
  await chunkedStorage.removeItem('key');

  expect(await chunkedStorage.getItem('key')).toBeNull();
});

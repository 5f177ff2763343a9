import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { books } from '../../src/database/tables/books.js';
import { CatalogIndexRepository } from '../../src/recommendations/catalog-index/catalog-index.repository.js';
import { CatalogIndexService } from '../../src/recommendations/catalog-index/catalog-index.service.js';
import { startTestServer } from '../support/test-server.js';

const { app, database, createReader, insertBooks } = await startTestServer();
const service = app.get(CatalogIndexService);
const repository = app.get(CatalogIndexRepository);

afterEach(() => {
  vi.restoreAllMocks();
});

describe('catalog index', () => {
  it('is not reloaded for an own book', async () => {
    const index = await service.getIndex();
    await insertBooks([{ id: 'own', owner_id: (await createReader()).id }]);
    await database.client.delete(books).where(eq(books.id, 'own'));

    expect(await service.getIndex()).toBe(index);
  });

  it('is reloaded when a book is updated', async () => {
    await insertBooks([{ id: 'renamed' }]);
    await service.getIndex();
    await database.client.update(books).set({ title: 'New' }).where(eq(books.id, 'renamed'));

    expect((await service.getIndex()).booksById.get('renamed')?.title).toBe('New');
  });

  it('is served in its previous version while a slow reload runs', async () => {
    const previousIndex = await service.getIndex();
    await insertBooks([{ id: 'late' }]);
    const snapshot = await repository.readSnapshot();
    let finishLoad = () => {};
    vi.spyOn(repository, 'readSnapshot').mockReturnValue(
      new Promise((resolve) => {
        finishLoad = () => {
          resolve(snapshot);
        };
      }),
    );

    expect(await service.getIndex()).toBe(previousIndex);
    finishLoad();
    await expect
      .poll(async () => (await service.getIndex()).booksById.has('late'), { timeout: 30_000 })
      .toBe(true);
  });

  it('retries a failed load on the next request', async () => {
    await insertBooks([{ id: 'retried' }]);
    vi.spyOn(repository, 'readSnapshot').mockRejectedValueOnce(new Error('Connection lost'));

    await expect(service.getIndex()).rejects.toThrow('Connection lost');
    expect((await service.getIndex()).booksById.has('retried')).toBe(true);
  });
});

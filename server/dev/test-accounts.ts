import type { INestApplication } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';

import { ProfilesRepository } from '../src/account/profiles.repository.js';
import { hashPassword } from '../src/auth/passwords.js';
import { Database } from '../src/database/database.js';
import { books } from '../src/database/tables/books.js';
import type { LibraryWrite } from '../src/library/apply-write.js';
import { LibraryService } from '../src/library/library.service.js';

export const EMPTY_ACCOUNT_EMAIL = 'new@example.com';
export const FULL_ACCOUNT_EMAIL = 'reader@example.com';
export const TEST_PASSWORD = 'three-books';

const DAY_MS = 86_400_000;
const LIBRARY_SIZE = 48;
const RATINGS = [5, 4, null, 5, 3, 4, 4];

/** Creates the test logins that do not exist yet. Existing ones keep their records. */
export async function seedTestAccounts(app: INestApplication): Promise<void> {
  const database = app.get(Database);
  await database.runInTransaction(async () => {
    await createMissingAccount(app, EMPTY_ACCOUNT_EMAIL);
    const userId = await createMissingAccount(app, FULL_ACCOUNT_EMAIL);
    if (!userId) {
      return;
    }
    for (const [index, bookId] of (await selectBookIds(database)).entries()) {
      await app.get(LibraryService).commitWrite(userId, createWrite(bookId, index));
    }
  });
}

async function createMissingAccount(app: INestApplication, email: string): Promise<string | null> {
  const profiles = app.get(ProfilesRepository);
  if (await profiles.findByEmail(email)) {
    return null;
  }
  const { id } = await profiles.findOrCreate(email);
  await profiles.update(id, { password_hash: await hashPassword(TEST_PASSWORD) });
  return id;
}

/** Takes every fifth of the most rated books, which leaves well-known ones to recommend. */
async function selectBookIds(database: Database): Promise<string[]> {
  const rows = await database.client
    .select({ id: books.id })
    .from(books)
    .where(
      and(
        isNotNull(books.ratings_count),
        or(isNull(books.series_index), eq(books.series_index, 1)),
      ),
    )
    .orderBy(desc(books.ratings_count), books.id)
    .limit(LIBRARY_SIZE * 5);
  return rows.filter((_, index) => index % 5 === 0).map(({ id }) => id);
}

function createWrite(bookId: string, index: number): LibraryWrite {
  const changedAt = new Date(Date.now() - (index * 9 + 2) * DAY_MS);
  const write = { action: 'put', book_id: bookId, changed_at: changedAt } as const;
  if (index % 4 === 1) {
    return { ...write, list: 'saved' };
  }
  if (index % 12 === 7) {
    return { ...write, list: 'dismissed' };
  }
  const rating = RATINGS[index % RATINGS.length];
  return {
    ...write,
    list: 'history',
    kind: rating === 5 ? 'loved' : 'read',
    source: 'detail',
    rating,
    finished_on: changedAt.toISOString().slice(0, 10),
  };
}

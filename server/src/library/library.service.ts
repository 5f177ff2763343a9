import { Injectable } from '@nestjs/common';

import { createBookNotFoundError } from '../books/book-errors.js';
import { ProfileLock } from '../database/profile-lock.js';
import { SlotsService } from '../recommendations/slots.service.js';
import { TasteService } from '../taste/taste.service.js';
import { applyWrite, type LibraryWrite } from './apply-write.js';
import type { BookRecords, ListName } from './book-records.js';
import { type LibraryItem, LibraryRepository } from './library.repository.js';
import type { PageQuery } from './library.schemas.js';
import { formatCursor } from './page-cursor.js';

@Injectable()
export class LibraryService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly library: LibraryRepository,
    private readonly taste: TasteService,
    private readonly slots: SlotsService,
  ) {}

  async listPage<List extends ListName>(
    userId: string,
    list: List,
    { cursor, limit }: PageQuery,
  ): Promise<{ items: LibraryItem<List>[]; next_cursor: string | null }> {
    const rows = await this.library.listItems(userId, list, { cursor, limit: limit + 1 });
    const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
    return { items: rows.slice(0, limit), next_cursor: lastItem ? formatCursor(lastItem) : null };
  }

  /** Applies `write` and everything that follows from it in one transaction. */
  commitWrite(userId: string, write: LibraryWrite): Promise<BookRecords> {
    return this.profileLock.runExclusively(userId, async (profile) => {
      const found = await this.library.findBookState(userId, write.book_id);
      if (!found) {
        throw createBookNotFoundError();
      }
      const { book, state: previous } = found;
      const next = applyWrite(previous, write, new Date());

      await this.library.saveBookState(userId, book.id, previous, next);
      await this.taste.applyRecordChange(profile, book, previous.records, next.records);
      await this.slots.applyRecordChange(userId, book.id, previous.records, next.records);
      return next.records;
    });
  }
}

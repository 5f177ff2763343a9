import { Injectable } from '@nestjs/common';

import { BooksService } from '../books/books.service.js';
import { ProfileLock } from '../database/profile-lock.js';
import { SlotsService } from '../recommendations/slots.service.js';
import { TasteService } from '../taste/taste.service.js';
import { type BookChange, buildChanges } from './build-changes.js';
import { ImportsRepository } from './imports.repository.js';
import type { ImportReport } from './imports.schemas.js';
import { BookMatcherService } from './matching/book-matcher.service.js';
import { parseLibrary } from './parsing/parse-library.js';
import { planImport } from './plan-import.js';

interface ImportOptions {
  isDryRun: boolean;
  localDate: string;
  timeZone: string;
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly imports: ImportsRepository,
    private readonly matchers: BookMatcherService,
    private readonly books: BooksService,
    private readonly taste: TasteService,
    private readonly slots: SlotsService,
  ) {}

  async importLibrary(
    userId: string,
    file: Uint8Array,
    { isDryRun, localDate, timeZone }: ImportOptions,
  ): Promise<ImportReport> {
    const parsed = parseLibrary(file, localDate);
    const matcher = await this.matchers.getMatcher();

    return this.profileLock.runExclusively(userId, async (profile) => {
      const library = await this.imports.readLibrary(userId);
      const { report, ownBooks, rows } = planImport(parsed, matcher, library);
      if (isDryRun || rows.length === 0) {
        return report;
      }
      const changes = buildChanges(rows, library.statesByBookId, timeZone, new Date());
      await this.books.addOwnBooks(userId, ownBooks);
      await this.imports.saveChanges(userId, changes);
      await this.taste.recomputeVectors(profile);
      await this.updateActiveSets(userId, changes);
      return report;
    });
  }

  private async updateActiveSets(userId: string, changes: readonly BookChange[]): Promise<void> {
    const shownBookIds = await this.imports.listActiveSetBookIds(userId);
    for (const { bookId, previous, next } of changes) {
      if (shownBookIds.has(bookId)) {
        await this.slots.applyRecordChange(userId, bookId, previous.records, next.records);
      }
    }
  }
}

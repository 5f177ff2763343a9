import { Injectable } from '@nestjs/common';

import { BooksRepository } from '../books/books.repository.js';
import type { Book } from '../books/books.schemas.js';
import type { Category } from '../books/category.js';
import { findBooks } from './catalog-index/catalog-index.js';
import { CatalogIndexService } from './catalog-index/catalog-index.service.js';
import { ReaderRepository } from './reader.repository.js';
import { pickBooks, type SlotPick } from './selection/pick-books.js';
import { buildReader } from './selection/reader.js';
import type { Slot } from './slot.js';

interface Picks {
  items: (SlotPick & { book: Book })[];
  historyEntryCount: number;
}

/** Gathers the inputs of `pickBooks`, and the full records of the books that it picks. */
@Injectable()
export class PicksService {
  constructor(
    private readonly catalogIndex: CatalogIndexService,
    private readonly readers: ReaderRepository,
    private readonly books: BooksRepository,
  ) {}

  async pickItems(
    userId: string,
    category: Category,
    slots: readonly Slot[],
    keptBookIds: readonly string[] = [],
  ): Promise<Picks> {
    const catalog = await this.catalogIndex.getIndex();
    const { groups, vectors, shownBookIds } = await this.readers.readPickInputs(userId, category);
    const reader = buildReader(catalog, groups);
    const picks = pickBooks({
      catalog,
      reader,
      vectors,
      category,
      slots,
      shownBooks: findBooks(catalog, shownBookIds),
      keptBooks: findBooks(catalog, keptBookIds),
    });

    const books = await this.books.listByIds(picks.map((pick) => pick.book_id));
    const items = picks.flatMap((pick) =>
      books.filter((book) => book.id === pick.book_id).map((book) => ({ ...pick, book })),
    );
    return { items, historyEntryCount: reader.historyEntryCount };
  }
}

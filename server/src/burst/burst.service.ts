import { Injectable } from '@nestjs/common';

import { BooksRepository } from '../books/books.repository.js';
import type { BookList } from '../books/books.schemas.js';
import { findBooks } from '../recommendations/catalog-index/catalog-index.js';
import { CatalogIndexService } from '../recommendations/catalog-index/catalog-index.service.js';
import { ReaderRepository } from '../recommendations/reader.repository.js';
import { buildReader } from '../recommendations/selection/reader.js';
import type { BurstQuery } from './burst.schemas.js';
import { selectCards } from './select-cards.js';

@Injectable()
export class BurstService {
  constructor(
    private readonly catalogIndex: CatalogIndexService,
    private readonly readers: ReaderRepository,
    private readonly books: BooksRepository,
  ) {}

  async listCards(userId: string, { category, skipped, excluded }: BurstQuery): Promise<BookList> {
    const catalog = await this.catalogIndex.getIndex();
    const cards = selectCards({
      catalog,
      reader: buildReader(catalog, await this.readers.listRecordGroups(userId)),
      category,
      skippedBooks: findBooks(catalog, skipped),
      dealtBooks: findBooks(catalog, excluded),
    });
    return { items: await this.books.listByIds(cards.map(({ id }) => id)) };
  }
}

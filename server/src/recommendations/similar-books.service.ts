import { Injectable } from '@nestjs/common';

import { createBookNotFoundError } from '../books/book-errors.js';
import type { BookList } from '../books/books.schemas.js';
import { CatalogIndexService } from './catalog-index/catalog-index.service.js';
import { RecommendedBooksRepository } from './recommended-books.repository.js';
import { selectSimilarBooks } from './selection/similar-books.js';

@Injectable()
export class SimilarBooksService {
  constructor(
    private readonly catalogIndex: CatalogIndexService,
    private readonly books: RecommendedBooksRepository,
  ) {}

  /** A reader's own book has no similar books. */
  async listSimilarBooks(userId: string | undefined, bookId: string): Promise<BookList> {
    const catalog = await this.catalogIndex.getIndex();
    const book = catalog.booksById.get(bookId);
    if (book) {
      return { items: await this.books.listBooks(selectSimilarBooks(catalog, book)) };
    }
    if (await this.books.isBookVisible(userId, bookId)) {
      return { items: [] };
    }
    throw createBookNotFoundError();
  }
}

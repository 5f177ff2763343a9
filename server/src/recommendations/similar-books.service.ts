import { Injectable } from '@nestjs/common';

import { createBookNotFoundError } from '../books/book-errors.js';
import { BooksRepository } from '../books/books.repository.js';
import type { BookList } from '../books/books.schemas.js';
import { CatalogIndexService } from './catalog-index/catalog-index.service.js';
import { selectSimilarBooks } from './selection/similar-books.js';

@Injectable()
export class SimilarBooksService {
  constructor(
    private readonly catalogIndex: CatalogIndexService,
    private readonly books: BooksRepository,
  ) {}

  /** A reader's own book has no similar books. */
  async listSimilarBooks(userId: string | undefined, bookId: string): Promise<BookList> {
    const catalog = await this.catalogIndex.getIndex();
    const book = catalog.booksById.get(bookId);
    if (book) {
      const ids = selectSimilarBooks(catalog, book).map(({ id }) => id);
      return { items: await this.books.listByIds(ids) };
    }
    if (await this.books.findVisible(userId, bookId)) {
      return { items: [] };
    }
    throw createBookNotFoundError();
  }
}

import { Injectable } from '@nestjs/common';

import { CatalogIndexRepository } from '../../recommendations/catalog-index/catalog-index.repository.js';
import { BookMatcher } from './book-matcher.js';
import { BookMatcherRepository } from './book-matcher.repository.js';

/** Builds the matcher at the first import, and again when the catalog version has changed. */
@Injectable()
export class BookMatcherService {
  private cache?: { version: number | undefined; matcher: Promise<BookMatcher> };

  constructor(
    private readonly catalog: CatalogIndexRepository,
    private readonly books: BookMatcherRepository,
  ) {}

  async getMatcher(): Promise<BookMatcher> {
    const version = await this.catalog.getVersion();
    if (!this.cache || this.cache.version !== version) {
      this.cache = { version, matcher: this.buildMatcher() };
    }
    return this.cache.matcher;
  }

  private async buildMatcher(): Promise<BookMatcher> {
    try {
      return new BookMatcher(await this.books.listCatalogBooks());
    } catch (error) {
      this.cache = undefined;
      throw error;
    }
  }
}

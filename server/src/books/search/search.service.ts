import { Injectable } from '@nestjs/common';

import { splitSubtitle } from '../book-text.js';
import { BooksRepository } from '../books.repository.js';
import type { Book, SearchPage, SearchQuery } from '../books.schemas.js';
import { getRequiredWords } from './search-patterns.js';
import { type RowRange, SearchRepository, type SearchScope } from './search.repository.js';
import { rankTypoCandidates } from './typo-ranking.js';

type Finder = (range: RowRange) => Promise<Book[]>;

const PAGE_SIZE = 20;
/** Trigrams ignore "%" and "_", so a query with them would act as if they were wildcards. */
const CORRECTABLE_KEY = /^[^%_]{4,}$/;

@Injectable()
export class SearchService {
  constructor(
    private readonly search: SearchRepository,
    private readonly books: BooksRepository,
  ) {}

  async searchBooks(userId: string | undefined, { q, by, page }: SearchQuery): Promise<SearchPage> {
    const range = { offset: (page - 1) * PAGE_SIZE, limit: PAGE_SIZE + 1 };
    for (const find of await this.listFinders({ userId, by }, q)) {
      const rows = await find(range);
      // All pages come from the first finder that has any result, even pages past its end.
      if (rows.length > 0 || (page > 1 && (await find({ offset: 0, limit: 1 })).length > 0)) {
        return { items: rows.slice(0, PAGE_SIZE), page, has_more: rows.length > PAGE_SIZE };
      }
    }
    return { items: [], page, has_more: false };
  }

  /** Returns the ways to match `text`, from the strictest to the most tolerant. */
  private async listFinders(scope: SearchScope, text: string): Promise<Finder[]> {
    const key = await this.search.normalizeQuery(scope.by, text);
    if (key === '') {
      return [(range) => this.search.findByText(scope, text, range)];
    }
    const finders: Finder[] = [(range) => this.search.findByWords(scope, key, range)];

    const { mainTitle } = splitSubtitle(text);
    const mainKey = mainTitle === text ? '' : await this.search.normalizeQuery(scope.by, mainTitle);
    if (mainKey !== '') {
      finders.push((range) => this.search.findByWords(scope, mainKey, range));
    }
    if (CORRECTABLE_KEY.test(key)) {
      finders.push((range) => this.findWithTypos(scope, key, range));
    }
    if (key.includes(' ')) {
      finders.push((range) => this.search.findAcrossFields(scope, key, range));
    }
    return finders;
  }

  private async findWithTypos(scope: SearchScope, key: string, range: RowRange): Promise<Book[]> {
    const words = getRequiredWords(key, scope.by);
    const candidates = await this.search.findTypoCandidates(scope, words.join(' '));
    const ids = rankTypoCandidates(words, candidates).slice(
      range.offset,
      range.offset + range.limit,
    );
    return ids.length > 0 ? this.books.listByIds(ids) : [];
  }
}

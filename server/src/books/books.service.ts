import { HttpStatus, Injectable } from '@nestjs/common';

import { ProfileLock } from '../database/profile-lock.js';
import { ApiError } from '../http/api-error.js';
import { TasteService } from '../taste/taste.service.js';
import { createBookNotFoundError } from './book-errors.js';
import { BooksRepository, type OwnBookRow } from './books.repository.js';
import type { Book, NewBook } from './books.schemas.js';
import { buildOwnBook, MAX_OWN_BOOK_COUNT } from './own-book.js';

@Injectable()
export class BooksService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly books: BooksRepository,
    private readonly taste: TasteService,
  ) {}

  async getBook(userId: string | undefined, id: string): Promise<Book> {
    const book = await this.books.findVisible(userId, id);
    if (!book) {
      throw createBookNotFoundError();
    }
    return book;
  }

  /** Adding a book again returns the same book, with the new `category` if one is given. */
  createOwnBook(userId: string, { title, author, category }: NewBook): Promise<Book> {
    const is_fiction = category ? category === 'fiction' : null;
    const book = buildOwnBook(userId, { title, authors: [author], is_fiction });
    return this.profileLock.runExclusively(userId, async (profile) => {
      await this.addOwnBooks(userId, [book]);
      const storedBook = await this.getBook(userId, book.id);
      if (is_fiction === null || is_fiction === storedBook.is_fiction) {
        return storedBook;
      }
      await this.books.updateIsFiction(book.id, is_fiction);
      await this.taste.recomputeVectors(profile);
      return { ...storedBook, is_fiction };
    });
  }

  /**
   * Adds those of `rows` that the reader does not have yet. The caller holds the profile lock, whose
   * transaction rolls back if they exceed the limit.
   */
  async addOwnBooks(userId: string, rows: readonly OwnBookRow[]): Promise<void> {
    await this.books.insertOwnBooks(userId, rows);
    if ((await this.books.countOwnBooks(userId)) > MAX_OWN_BOOK_COUNT) {
      const message = `A reader can have at most ${MAX_OWN_BOOK_COUNT} own books`;
      throw new ApiError(HttpStatus.CONFLICT, 'own_book_limit_reached', message);
    }
  }
}

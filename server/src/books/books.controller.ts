import { Body, Controller, Get, HttpStatus, Param, Post, Query } from '@nestjs/common';

import { Public } from '../auth/public.decorator.js';
import { UserId } from '../auth/session.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type Book,
  type BookParams,
  bookParamsSchema,
  bookSchema,
  type NewBook,
  newBookSchema,
  type SearchPage,
  searchPageSchema,
  type SearchQuery,
  searchQuerySchema,
} from './books.schemas.js';
import { BooksService } from './books.service.js';
import { SearchService } from './search/search.service.js';

@Controller('books')
export class BooksController {
  constructor(
    private readonly books: BooksService,
    private readonly search: SearchService,
  ) {}

  @Get('search')
  @Public()
  @RespondsWith(searchPageSchema)
  searchBooks(
    @UserId() userId: string | undefined,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ): Promise<SearchPage> {
    return this.search.searchBooks(userId, query);
  }

  @Get(':id')
  @Public()
  @RespondsWith(bookSchema)
  getBook(
    @UserId() userId: string | undefined,
    @Param({ schema: bookParamsSchema }) params: BookParams,
  ): Promise<Book> {
    return this.books.getBook(userId, params.id);
  }

  @Post()
  @RespondsWith(bookSchema, HttpStatus.CREATED)
  createOwnBook(
    @UserId() userId: string,
    @Body({ schema: newBookSchema }) body: NewBook,
  ): Promise<Book> {
    return this.books.createOwnBook(userId, body);
  }
}

import { Controller, Get, Param } from '@nestjs/common';

import { Public } from '../auth/public.decorator.js';
import { UserId } from '../auth/session.decorator.js';
import {
  type BookList,
  bookListSchema,
  type BookParams,
  bookParamsSchema,
} from '../books/books.schemas.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { SimilarBooksService } from './similar-books.service.js';

@Controller('books')
export class SimilarBooksController {
  constructor(private readonly similarBooks: SimilarBooksService) {}

  @Get(':id/similar')
  @Public()
  @RespondsWith(bookListSchema)
  listSimilarBooks(
    @UserId() userId: string | undefined,
    @Param({ schema: bookParamsSchema }) params: BookParams,
  ): Promise<BookList> {
    return this.similarBooks.listSimilarBooks(userId, params.id);
  }
}

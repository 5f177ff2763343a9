import { HttpStatus } from '@nestjs/common';

import { ApiError } from '../http/api-error.js';

export function createBookNotFoundError(): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, 'book_not_found', 'No book has this id');
}

import { HttpStatus } from '@nestjs/common';

import { ApiError } from '../http/api-error.js';

// The app shows these messages to the reader unchanged.

export function createInvalidFileError(message: string): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, 'invalid_file', message);
}

/** `limit` is a quantity with its unit, such as "10 MB". */
export function createFileLimitError(limit: string): ApiError {
  const message = `This file is over the limit of ${limit}. Split it into smaller files and import each one.`;
  return new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, 'file_too_large', message);
}

import { HttpStatus, Injectable, StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiError } from './api-error.js';

/** Rejects invalid input with a 400 whose message names each invalid field. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => createInputError(this.formatIssueMessages(issues).join('; ')),
    });
  }
}

export function createInputError(message: string): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, 'invalid_input', message);
}

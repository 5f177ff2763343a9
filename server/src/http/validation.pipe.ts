import { HttpStatus, Injectable, StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiError } from './api-error.js';

/** Rejects invalid input with a 400 whose message names each invalid field. */
@Injectable()
export class ValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => {
        // Only a body can be invalid as a whole, and such an issue has no path.
        const namedIssues = issues.map(({ message, path }) => ({
          message,
          path: path?.length ? path : ['body'],
        }));
        return createInputError(this.formatIssueMessages(namedIssues).join('; '));
      },
    });
  }
}

export function createInputError(message: string): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, 'invalid_input', message);
}

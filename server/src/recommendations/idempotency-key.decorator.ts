import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

import { createInputError } from '../http/validation.pipe.js';

const MAX_KEY_LENGTH = 200;

export const IdempotencyKey = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const key = context.switchToHttp().getRequest<Request>().header('Idempotency-Key');
  if (key === '' || (key && key.length > MAX_KEY_LENGTH)) {
    throw createInputError(`Idempotency-Key: Expected 1 to ${MAX_KEY_LENGTH} characters`);
  }
  return key;
});

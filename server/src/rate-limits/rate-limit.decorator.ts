import { Reflector } from '@nestjs/core';

/** Replaces a route's default limit, `API_RATE_LIMIT_PER_MINUTE`. */
export const RateLimit = Reflector.createDecorator<'auth' | 'none'>();

import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

/** The zone of the `X-Time-Zone` header. The route must also use `@LocalDate()`, which validates it. */
export const TimeZone = createParamDecorator(
  (_: unknown, context: ExecutionContext): string =>
    context.switchToHttp().getRequest<Request>().header('X-Time-Zone') ?? 'UTC',
);

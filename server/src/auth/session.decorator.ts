import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

import type { Session } from './sessions.repository.js';

export interface SessionRequest extends Request {
  session?: Session;
}

function getSession(context: ExecutionContext): Session | undefined {
  return context.switchToHttp().getRequest<SessionRequest>().session;
}

export const CurrentSession = createParamDecorator((_: unknown, context: ExecutionContext) =>
  getSession(context),
);

/** The signed-in reader's profile id. It is undefined only for a guest on a public route. */
export const UserId = createParamDecorator(
  (_: unknown, context: ExecutionContext) => getSession(context)?.user_id,
);

import {
  type CanActivate,
  type ExecutionContext,
  HttpStatus,
  Inject,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Response } from 'express';

import { magicLinkRequestSchema } from '../auth/auth.schemas.js';
import type { SessionRequest } from '../auth/session.decorator.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { ApiError } from '../http/api-error.js';
import { getClientNetwork } from './client-network.js';
import { RateLimit } from './rate-limit.decorator.js';
import { RateLimitsRepository } from './rate-limits.repository.js';

interface Counter {
  subject: string;
  scope: string;
  limit: number;
}

/** Runs after `AuthGuard`, so readers who share a network address do not share a limit. */
@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly reflector: Reflector,
    private readonly rateLimits: RateLimitsRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    for (const { subject, scope, limit } of this.listCounters(context)) {
      const { request_count, remaining_seconds } = await this.rateLimits.increment(subject, scope);
      if (request_count > limit) {
        const response = context.switchToHttp().getResponse<Response>();
        response.setHeader('Retry-After', remaining_seconds);
        throw new ApiError(
          HttpStatus.TOO_MANY_REQUESTS,
          'rate_limited',
          `More than ${limit} requests in a minute`,
        );
      }
    }
    return true;
  }

  private listCounters(context: ExecutionContext): Counter[] {
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const handler = context.getHandler();
    const policy = this.reflector.get<'auth' | 'none' | undefined>(RateLimit, handler);
    if (policy === 'none') {
      return [];
    }
    const userId = request.session?.user_id;
    if (policy === undefined) {
      const subject = userId ?? getClientNetwork(request.ip);
      return [{ subject, scope: 'api', limit: this.config.API_RATE_LIMIT_PER_MINUTE }];
    }
    // Each route counts on its own, so wrong passwords do not block an address's sign-in links.
    const email = magicLinkRequestSchema.safeParse(request.body).data?.email;
    return [getClientNetwork(request.ip), userId, email]
      .filter((subject) => subject !== undefined)
      .map((subject) => ({
        subject,
        scope: handler.name,
        limit: this.config.AUTH_RATE_LIMIT_PER_MINUTE,
      }));
  }
}

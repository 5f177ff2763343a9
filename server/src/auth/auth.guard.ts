import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { IS_PUBLIC } from './public.decorator.js';
import type { SessionRequest } from './session.decorator.js';
import { SessionsService } from './sessions.service.js';

/** Requires a valid bearer token on every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.header('Authorization') ?? '')?.[1];
    request.session = token ? await this.sessions.authenticate(token) : undefined;

    const targets = [context.getHandler(), context.getClass()];
    if (!request.session && !this.reflector.getAllAndOverride<boolean>(IS_PUBLIC, targets)) {
      throw new UnauthorizedException('The bearer token is missing, invalid or expired');
    }
    return true;
  }
}

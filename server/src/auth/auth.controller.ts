import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';

import { RespondsWith } from '../http/responds-with.decorator.js';
import { RateLimit } from '../rate-limits/rate-limit.decorator.js';
import {
  type Credentials,
  credentialsSchema,
  type LinkVerification,
  linkVerificationSchema,
  type MagicLinkRequest,
  magicLinkRequestSchema,
  type SignInResult,
  signInResultSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';
import { Public } from './public.decorator.js';
import { CurrentSession } from './session.decorator.js';
import type { Session } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('magic-link')
  @Public()
  @RateLimit('auth')
  @HttpCode(HttpStatus.ACCEPTED)
  sendMagicLink(@Body({ schema: magicLinkRequestSchema }) body: MagicLinkRequest): Promise<void> {
    return this.auth.sendMagicLink(body.email);
  }

  @Post('verify')
  @Public()
  @RateLimit('auth')
  @RespondsWith(signInResultSchema)
  verifyMagicLink(
    @Body({ schema: linkVerificationSchema }) body: LinkVerification,
  ): Promise<SignInResult> {
    return this.auth.verifyMagicLink(body.token);
  }

  @Post('password')
  @Public()
  @RateLimit('auth')
  @RespondsWith(signInResultSchema)
  signInWithPassword(
    @Body({ schema: credentialsSchema }) body: Credentials,
  ): Promise<SignInResult> {
    return this.auth.signInWithPassword(body);
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.endSession(session);
  }
}

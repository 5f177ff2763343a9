import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  NotImplementedException,
  Post,
} from '@nestjs/common';

import { RespondsWith } from '../http/responds-with.decorator.js';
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
import { Public } from './public.decorator.js';
import { CurrentSession } from './session.decorator.js';
import { type Session } from './sessions.repository.js';

@Controller('auth')
export class AuthController {
  @Post('magic-link')
  @Public()
  @HttpCode(HttpStatus.ACCEPTED)
  sendMagicLink(@Body({ schema: magicLinkRequestSchema }) body: MagicLinkRequest): Promise<void> {
    throw new NotImplementedException();
  }

  @Post('verify')
  @Public()
  @RespondsWith(signInResultSchema)
  verifyMagicLink(
    @Body({ schema: linkVerificationSchema }) body: LinkVerification,
  ): Promise<SignInResult> {
    throw new NotImplementedException();
  }

  @Post('password')
  @Public()
  @RespondsWith(signInResultSchema)
  signInWithPassword(
    @Body({ schema: credentialsSchema }) body: Credentials,
  ): Promise<SignInResult> {
    throw new NotImplementedException();
  }

  @Post('signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentSession() session: Session): Promise<void> {
    throw new NotImplementedException();
  }
}

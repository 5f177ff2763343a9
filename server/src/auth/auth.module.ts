import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { ProfilesRepository } from '../account/profiles.repository.js';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitGuard } from '../rate-limits/rate-limit.guard.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { MagicLinksRepository } from './magic-links.repository.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInPageController } from './sign-in-page.controller.js';

@Module({
  imports: [MailModule, RateLimitsModule],
  controllers: [AuthController, SignInPageController],
  providers: [
    AuthService,
    SessionsService,
    MagicLinksRepository,
    ProfilesRepository,
    SessionsRepository,
    // Global guards run in this order.
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useExisting: RateLimitGuard },
  ],
  exports: [MagicLinksRepository, ProfilesRepository, SessionsRepository],
})
export class AuthModule {}

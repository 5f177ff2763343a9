import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch, Put } from '@nestjs/common';

import { CurrentSession, UserId } from '../auth/session.decorator.js';
import type { Session } from '../auth/sessions.repository.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { RateLimit } from '../rate-limits/rate-limit.decorator.js';
import {
  type PasswordUpdate,
  passwordUpdateSchema,
  type Profile,
  profileSchema,
  type ProfileUpdate,
  profileUpdateSchema,
} from './account.schemas.js';
import { AccountService } from './account.service.js';

@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @RespondsWith(profileSchema)
  getProfile(@UserId() userId: string): Promise<Profile> {
    return this.account.getProfile(userId);
  }

  @Patch()
  @RespondsWith(profileSchema)
  updateProfile(
    @UserId() userId: string,
    @Body({ schema: profileUpdateSchema }) body: ProfileUpdate,
  ): Promise<Profile> {
    return this.account.updateProfile(userId, body);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@UserId() userId: string): Promise<void> {
    return this.account.deleteAccount(userId);
  }

  @Put('password')
  @RateLimit('auth')
  @HttpCode(HttpStatus.NO_CONTENT)
  setPassword(
    @CurrentSession() session: Session,
    @Body({ schema: passwordUpdateSchema }) body: PasswordUpdate,
  ): Promise<void> {
    return this.account.setPassword(session, body);
  }
}

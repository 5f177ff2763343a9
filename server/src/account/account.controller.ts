import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  NotImplementedException,
  Patch,
  Put,
} from '@nestjs/common';

import { CurrentSession, UserId } from '../auth/session.decorator.js';
import { type Session } from '../auth/sessions.repository.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type PasswordUpdate,
  passwordUpdateSchema,
  type Profile,
  profileSchema,
  type ProfileUpdate,
  profileUpdateSchema,
} from './account.schemas.js';

@Controller('account')
export class AccountController {
  @Get()
  @RespondsWith(profileSchema)
  getProfile(@UserId() userId: string): Promise<Profile> {
    throw new NotImplementedException();
  }

  @Patch()
  @RespondsWith(profileSchema)
  updateProfile(
    @UserId() userId: string,
    @Body({ schema: profileUpdateSchema }) body: ProfileUpdate,
  ): Promise<Profile> {
    throw new NotImplementedException();
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@UserId() userId: string): Promise<void> {
    throw new NotImplementedException();
  }

  @Put('password')
  @HttpCode(HttpStatus.NO_CONTENT)
  setPassword(
    @CurrentSession() session: Session,
    @Body({ schema: passwordUpdateSchema }) body: PasswordUpdate,
  ): Promise<void> {
    throw new NotImplementedException();
  }
}

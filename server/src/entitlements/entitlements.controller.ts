import { Body, Controller, Post } from '@nestjs/common';

import { type Profile, profileSchema } from '../account/account.schemas.js';
import { UserId } from '../auth/session.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type Receipt, receiptSchema } from './entitlements.schemas.js';
import { EntitlementsService } from './entitlements.service.js';

@Controller('entitlements')
export class EntitlementsController {
  constructor(private readonly entitlements: EntitlementsService) {}

  @Post('verify')
  @RespondsWith(profileSchema)
  verifyReceipt(
    @UserId() userId: string,
    @Body({ schema: receiptSchema }) body: Receipt,
  ): Promise<Profile> {
    return this.entitlements.verifyReceipt(userId, body);
  }
}

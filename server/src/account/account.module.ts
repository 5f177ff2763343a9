import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { RateLimitsModule } from '../rate-limits/rate-limits.module.js';
import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';

@Module({
  imports: [AuthModule, RateLimitsModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}

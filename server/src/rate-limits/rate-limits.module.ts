import { Module } from '@nestjs/common';

import { RateLimitGuard } from './rate-limit.guard.js';
import { RateLimitsRepository } from './rate-limits.repository.js';

@Module({
  providers: [RateLimitGuard, RateLimitsRepository],
  exports: [RateLimitGuard, RateLimitsRepository],
})
export class RateLimitsModule {}

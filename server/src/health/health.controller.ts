import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';

import { Public } from '../auth/public.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { RateLimit } from '../rate-limits/rate-limit.decorator.js';
import { HealthService } from './health.service.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @Public()
  @RateLimit('none')
  @RespondsWith(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.health.checkDatabase();
    return { status: 'ok' };
  }
}

import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';

import { PurgeRepository } from './purge.repository.js';

const EVENT_RETENTION_MS = 90 * 86_400_000;

@Injectable()
export class PurgeService {
  constructor(private readonly purge: PurgeRepository) {}

  /** Idempotent, so every instance runs it and none needs to be elected. */
  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async purgeExpiredRows(): Promise<void> {
    await this.purge.deleteExpiredRows();
    await this.purge.deleteEventsBefore(new Date(Date.now() - EVENT_RETENTION_MS));
  }
}

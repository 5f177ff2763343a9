import { HttpStatus, Injectable } from '@nestjs/common';

import { hasPremium } from '../account/premium.js';
import type { Category } from '../books/category.js';
import { ProfileLock } from '../database/profile-lock.js';
import { ApiError } from '../http/api-error.js';
import { DailyUsageRepository } from './daily-usage.repository.js';
import { PicksService } from './picks.service.js';
import { ReaderRepository } from './reader.repository.js';
import { SetsRepository } from './sets.repository.js';
import type { ActiveSet, RecommendationSet } from './sets.schemas.js';
import { SLOTS } from './slot.js';

const MIN_HISTORY_ENTRIES = 5;
const FREE_SETS_PER_DAY = 3;

interface SetRequest {
  userId: string;
  category: Category;
  localDate: string;
  idempotencyKey?: string;
}

@Injectable()
export class SetsService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly picks: PicksService,
    private readonly sets: SetsRepository,
    private readonly usage: DailyUsageRepository,
    private readonly readers: ReaderRepository,
  ) {}

  async getActiveSet({ userId, category, localDate }: SetRequest): Promise<ActiveSet> {
    const set = await this.sets.findActive(userId, category);
    const status = await this.readers.findStatus(userId, category, localDate);
    const freeSetCount = Math.max(0, FREE_SETS_PER_DAY - (status?.sets_generated ?? 0));
    return {
      set: set ?? null,
      remaining_set_count: status && hasPremium(status) ? null : freeSetCount,
      history_entry_count: status?.history_entry_count ?? 0,
    };
  }

  /** A refusal rolls the transaction back, and the usage increment with it. */
  createSet(request: SetRequest): Promise<RecommendationSet> {
    const { userId, category, localDate, idempotencyKey } = request;
    return this.profileLock.runExclusively(userId, async (profile) => {
      const earlierSet =
        idempotencyKey && (await this.sets.findByIdempotencyKey(userId, category, idempotencyKey));
      if (earlierSet) {
        return earlierSet;
      }

      const { items, historyEntryCount } = await this.picks.pickItems(userId, category, SLOTS);
      if (historyEntryCount < MIN_HISTORY_ENTRIES) {
        const message = `A set needs at least ${MIN_HISTORY_ENTRIES} history entries`;
        throw new ApiError(HttpStatus.CONFLICT, 'history_too_short', message);
      }
      const limit = hasPremium(profile) ? null : FREE_SETS_PER_DAY;
      const usageKey = { user_id: userId, day: localDate, category };
      if (!(await this.usage.incrementSetCount(usageKey, limit))) {
        const message = `The limit of ${FREE_SETS_PER_DAY} ${category} sets per day is reached`;
        throw new ApiError(HttpStatus.PAYMENT_REQUIRED, 'daily_limit_reached', message);
      }
      if (items.length < SLOTS.length) {
        const message = `Too few ${category} books are eligible to fill every slot`;
        throw new ApiError(HttpStatus.CONFLICT, 'not_enough_candidates', message);
      }

      const set = await this.sets.createSet(userId, category, idempotencyKey, items);
      return { ...set, items };
    });
  }
}

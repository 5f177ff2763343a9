import { HttpStatus, Injectable } from '@nestjs/common';

import { ProfileLock } from '../database/profile-lock.js';
import { ApiError } from '../http/api-error.js';
import type { BookRecords } from '../library/book-records.js';
import { PicksService } from './picks.service.js';
import { SetsRepository, type SetWithItems } from './sets.repository.js';
import type { RecommendationSet } from './sets.schemas.js';
import type { Slot } from './slot.js';

/** Keeps the slots of active sets in step with dismissals. Nothing here counts as usage. */
@Injectable()
export class SlotsService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly picks: PicksService,
    private readonly sets: SetsRepository,
  ) {}

  /** Fills `slot` only if the set is active and the slot's book is dismissed or missing. */
  replaceSlot(userId: string, setId: string, slot: Slot): Promise<RecommendationSet> {
    return this.profileLock.runExclusively(userId, async () => {
      const set = await this.getSet(userId, setId);
      const item = set.items.find((setItem) => setItem.slot === slot);
      const needsBook = !item || (await this.sets.isDismissed(userId, item.book_id));
      if (set.status !== 'active' || !needsBook) {
        return set;
      }
      await this.fillSlot(set, slot);
      return this.getSet(userId, setId);
    });
  }

  /**
   * Replaces a shown book that was just dismissed, or returns it to its slot if the dismissal was
   * just undone. The caller holds the profile lock and has updated the taste vectors.
   */
  async applyRecordChange(
    userId: string,
    bookId: string,
    previous: BookRecords,
    next: BookRecords,
  ): Promise<void> {
    const isDismissal = next.dismissed !== null && previous.dismissed === null;
    // Marking a book read also deletes its dismissal, but is no request to see it again.
    const isUndo =
      next.dismissed === null && previous.dismissed !== null && next.history === previous.history;
    const item = (isDismissal || isUndo) && (await this.sets.findActiveItem(userId, bookId));
    if (!item) {
      return;
    }
    if (isUndo) {
      await this.sets.restoreItem(item);
    } else if (!item.is_replaced) {
      await this.fillSlot(await this.getSet(userId, item.set_id), item.slot);
    }
  }

  private async fillSlot(set: SetWithItems, slot: Slot): Promise<void> {
    const keptBookIds = set.items.filter((item) => item.slot !== slot).map((item) => item.book_id);
    const { items } = await this.picks.pickItems(set.user_id, set.category, [slot], keptBookIds);
    await this.sets.clearSlot(set.id, slot);
    await this.sets.insertItems(set.id, items);
  }

  private async getSet(userId: string, setId: string): Promise<SetWithItems> {
    const set = await this.sets.findById(userId, setId);
    if (!set) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'set_not_found', 'No set has this id');
    }
    return set;
  }
}

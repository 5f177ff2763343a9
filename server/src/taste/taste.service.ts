import { Injectable } from '@nestjs/common';

import { CATEGORIES } from '../books/category.js';
import { ProfileLock } from '../database/profile-lock.js';
import type { ProfileRow } from '../database/tables/accounts.js';
import { type BookRecords, LIST_NAMES } from '../library/book-records.js';
import {
  addBookWeight,
  AUTHOR_KEY_PREFIX,
  computeVectors,
  getRecordsWeight,
  getTasteCategories,
  SUBJECT_KEY_PREFIX,
  type TasteBook,
  type TasteWeights,
} from './taste-weights.js';
import { TasteRepository } from './taste.repository.js';
import type { CategoryTaste, NamedWeight, Taste } from './taste.schemas.js';

type TasteProfile = Pick<ProfileRow, 'id' | 'taste_reset_at'>;

@Injectable()
export class TasteService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly taste: TasteRepository,
  ) {}

  async getTaste(userId: string): Promise<Taste> {
    const { fiction, nonfiction } = await this.taste.findVectors(userId);
    return { fiction: toCategoryTaste(fiction), nonfiction: toCategoryTaste(nonfiction) };
  }

  clearTaste(userId: string): Promise<void> {
    return this.profileLock.runExclusively(userId, async () => {
      const tasteResetAt = new Date();
      await this.taste.saveResetTime(userId, tasteResetAt);
      await this.recomputeVectors({ id: userId, taste_reset_at: tasteResetAt });
    });
  }

  /** Updates the vectors for one book's changed records. The caller holds the profile lock. */
  async applyRecordChange(
    profile: TasteProfile,
    book: TasteBook,
    previous: BookRecords,
    next: BookRecords,
  ): Promise<void> {
    const weightChange =
      getRecordsWeight(next, profile.taste_reset_at) -
      getRecordsWeight(previous, profile.taste_reset_at);
    if (weightChange === 0) {
      return;
    }
    const categories = getTasteCategories(book);
    const vectors = await this.taste.findVectors(profile.id, categories);
    addBookWeight(vectors, book, weightChange);
    for (const category of categories) {
      await this.taste.saveVector(profile.id, category, vectors[category]);
    }
  }

  /** Rebuilds both vectors from all of a reader's records. The caller holds the profile lock. */
  async recomputeVectors(profile: TasteProfile): Promise<void> {
    const weightedBooks = [];
    for (const list of LIST_NAMES) {
      for (const { record, book } of await this.taste.listRecords(profile.id, list)) {
        const weight = getRecordsWeight({ [list]: record }, profile.taste_reset_at);
        weightedBooks.push({ book, weight });
      }
    }
    const vectors = computeVectors(weightedBooks);
    for (const category of CATEGORIES) {
      await this.taste.saveVector(profile.id, category, vectors[category]);
    }
  }
}

function toCategoryTaste(weights: TasteWeights): CategoryTaste {
  return {
    subjects: rankWeights(weights, SUBJECT_KEY_PREFIX),
    authors: rankWeights(weights, AUTHOR_KEY_PREFIX),
  };
}

function rankWeights(weights: TasteWeights, keyPrefix: string): NamedWeight[] {
  return Object.entries(weights)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, weight]) => ({ name: key.slice(keyPrefix.length), weight }))
    .sort((left, right) => right.weight - left.weight || left.name.localeCompare(right.name));
}

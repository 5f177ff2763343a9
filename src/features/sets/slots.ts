import type { Slot } from '@/api/generated/schema';

export const SLOTS: readonly Slot[] = ['taste', 'popular', 'acclaimed'];

/** For a slot without a book. A filled slot shows the server's label. */
export const SLOT_LABELS: Record<Slot, string> = {
  taste: 'Taste match',
  popular: 'Popular',
  acclaimed: 'Acclaimed',
};

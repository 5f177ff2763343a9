export const SLOTS = ['taste', 'popular', 'acclaimed'] as const;

export type Slot = (typeof SLOTS)[number];

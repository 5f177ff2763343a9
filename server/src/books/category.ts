export const CATEGORIES = ['fiction', 'nonfiction'] as const;

export type Category = (typeof CATEGORIES)[number];

import type { Category } from '@/api/generated/schema';

export const CATEGORY_LABELS: Record<Category, string> = {
  fiction: 'Fiction',
  nonfiction: 'Non-fiction',
};

export const CATEGORY_SEGMENTS = (['fiction', 'nonfiction'] as const).map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export function getOtherCategory(category: Category): Category {
  return category === 'fiction' ? 'nonfiction' : 'fiction';
}

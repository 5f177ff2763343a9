import { formatCount } from '@/lib/formatCount';
import type { Product } from '@/platform/billing';

/** "$2.99 a month", "$7.99 every 3 months". */
export function formatPrice({ displayPrice, period: { count, unit } }: Product): string {
  return `${displayPrice} ${count === 1 ? `a ${unit}` : `every ${formatCount(count, unit)}`}`;
}

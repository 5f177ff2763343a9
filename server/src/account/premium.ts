import type { ProfileRow } from '../database/tables/accounts.js';

/** Premium ends at `premium_expires_at`, whether or not the stored flag has been updated since. */
export function hasPremium(
  profile: Pick<ProfileRow, 'is_premium' | 'premium_expires_at'>,
): boolean {
  const expiresAt = profile.premium_expires_at;
  return profile.is_premium && (expiresAt === null || expiresAt > new Date());
}

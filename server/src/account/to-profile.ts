import type { ProfileRow } from '../database/tables/accounts.js';
import type { Profile } from './account.schemas.js';
import { hasPremium } from './premium.js';

export function toProfile({ password_hash, ...row }: ProfileRow): Profile {
  return { ...row, is_premium: hasPremium(row), has_password: password_hash !== null };
}

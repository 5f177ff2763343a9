import { isAxiosError } from 'axios';

import { getErrorMessage, isPermanentError } from '@/api/errors';

export const PREMIUM_ACTIVE_MESSAGE = 'Premium is on. Enjoy unlimited sets.';
export const NOTHING_TO_RESTORE_MESSAGE = 'No active subscription was found to restore.';

/** An API error follows a payment, and must not suggest paying again. */
export function getBuyErrorMessage(error: unknown): string {
  if (!isAxiosError(error)) return "The purchase didn't go through. Try again.";
  return isPermanentError(error)
    ? getErrorMessage(error)
    : "You've subscribed, but we couldn't confirm it yet. Premium starts once Tercet reconnects.";
}

export function getRestoreErrorMessage(error: unknown): string {
  return isAxiosError(error) ? getErrorMessage(error) : "Can't reach the store. Try again.";
}

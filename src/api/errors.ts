import { isAxiosError } from 'axios';
import { z } from 'zod';

import type { ErrorBody } from './generated/schema';

const errorBodySchema: z.ZodType<ErrorBody> = z.object({ code: z.string(), message: z.string() });

const MESSAGES_BY_CODE: Record<string, string> = {
  book_not_found: 'This book is no longer available.',
  invalid_link: 'This link has expired or was already used. Request a new one.',
  invalid_credentials: "That email and password don't match.",
  current_password_required: 'Enter your current password.',
  incorrect_password: "That isn't your current password.",
  daily_limit_reached: "You've had today's free sets. More arrive tomorrow.",
  history_too_short: "Add five books you've read to get your first set.",
  not_enough_candidates: "There aren't enough new books in this category for a set.",
  invalid_receipt: "The store couldn't confirm an active subscription.",
  purchase_in_use: 'This subscription belongs to another Tercet account.',
  own_book_limit_reached: "You've reached the limit of books you can add yourself.",
  mail_unavailable: "We couldn't send the email. Try again shortly.",
  invalid_input: "Something you entered isn't valid. Check it and try again.",
};

/** The server writes the messages of these errors for readers. */
const FILE_ERROR_CODES = ['invalid_file', 'file_too_large'];

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'Your session has ended. Sign in again.',
  429: 'Too many attempts. Wait a minute and try again.',
  503: 'Tercet is unavailable right now. Try again shortly.',
};

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** True for no network, a timeout, and a 5xx from a proxy that cannot reach the API. */
export function isUnreachableError(error: unknown): boolean {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return false;
  return !error.response || (error.response.status >= 500 && getErrorCode(error) === undefined);
}

/** True when the server refused the request itself, so that a retry would fail too. */
export function isPermanentError(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}

/** Returns a sentence to show to the reader. */
export function getErrorMessage(error: unknown): string {
  if (isUnreachableError(error)) return "Can't reach Tercet. Check your connection and try again.";
  const body = getErrorBody(error);
  if (body && FILE_ERROR_CODES.includes(body.code)) return body.message;
  return (
    MESSAGES_BY_CODE[body?.code ?? ''] ??
    MESSAGES_BY_STATUS[getErrorStatus(error) ?? 0] ??
    'Something went wrong. Try again.'
  );
}

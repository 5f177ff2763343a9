import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';
const LINK_TOKEN_PATTERN = /[?&]token=([\w-]+)/;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);

export const linkRequestSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .pipe(z.email(INVALID_EMAIL_MESSAGE)),
});

export const credentialsSchema = linkRequestSchema.extend({
  password: passwordSchema.min(1, 'Enter your password.'),
});

export const newPasswordSchema = z.object({
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
  current_password: z.string().optional(),
});

export const passwordChangeSchema = newPasswordSchema.extend({
  current_password: passwordSchema.min(1, 'Enter your current password.'),
});

export const pastedLinkSchema = z
  .object({ link: z.string().regex(LINK_TOKEN_PATTERN, 'Paste the whole link from the email.') })
  .transform(({ link }) => ({ token: LINK_TOKEN_PATTERN.exec(link)?.[1] }));

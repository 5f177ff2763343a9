import { z } from 'zod';

import { profileSchema } from '../account/account.schemas.js';
import { textSchema } from '../http/common.schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const magicLinkRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'MagicLinkRequest' });
export type MagicLinkRequest = z.infer<typeof magicLinkRequestSchema>;

export const linkVerificationSchema = z
  .object({ token: textSchema.min(1).max(200) })
  .meta({ id: 'LinkVerification' });
export type LinkVerification = z.infer<typeof linkVerificationSchema>;

export const credentialsSchema = z
  .object({ email: emailSchema, password: textSchema.min(1).max(128) })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), profile: profileSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.input<typeof signInResultSchema>;

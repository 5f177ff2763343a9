import { z } from 'zod';

import { categorySchema, textSchema, timestampResponseSchema } from '../http/common.schemas.js';

export const profileSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    created_at: timestampResponseSchema,
    is_premium: z.boolean(),
    premium_expires_at: timestampResponseSchema.nullable(),
    default_category: categorySchema,
    has_password: z.boolean(),
    taste_reset_at: timestampResponseSchema.nullable(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.input<typeof profileSchema>;

export const profileUpdateSchema = z
  .object({ default_category: categorySchema })
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const passwordUpdateSchema = z
  .object({
    password: textSchema.min(8).max(128),
    current_password: textSchema.max(128).optional(),
  })
  .meta({ id: 'PasswordUpdate' });
export type PasswordUpdate = z.infer<typeof passwordUpdateSchema>;

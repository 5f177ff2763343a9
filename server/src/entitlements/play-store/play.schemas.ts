import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { buyerIdSchema } from '../entitlements.schemas.js';

/** The JSON key file of a Google Cloud service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** The fields of Google's SubscriptionPurchaseV2 that decide access. */
export const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: buyerIdSchema }).optional(),
  lineItems: z
    .array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() }))
    .default([]),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

import { hash, verify } from '@node-rs/argon2';

import { generateToken } from './tokens.js';

const UNMATCHABLE_HASH = await hashPassword(generateToken());

/** Hashes with Argon2id. Normalization makes keyboards that compose accents differently agree. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes equally long without a `passwordHash`, so timing does not reveal which accounts exist. */
export function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? UNMATCHABLE_HASH, password.normalize('NFKC'));
}

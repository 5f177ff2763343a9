import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { ServerConfig } from '../config/server-config.js';
import { AppStoreVerifier } from './app-store/app-store-verifier.js';
import { PlayClient } from './play-store/play-client.js';
import { PlayStoreVerifier } from './play-store/play-store-verifier.js';
import { serviceAccountSchema } from './play-store/play.schemas.js';
import type { ReceiptVerifiers } from './receipt-verifier.js';

/** Creates a verifier for each store whose credentials `config` names. */
export function createStoreVerifiers(config: ServerConfig): ReceiptVerifiers {
  const verifiers: ReceiptVerifiers = {};
  const trustedRoots = config.APP_STORE_ROOT_CERTIFICATE_FILES.map((path) =>
    readCredential('APP_STORE_ROOT_CERTIFICATE_FILES', path, (bytes) => new X509Certificate(bytes)),
  );
  if (trustedRoots.length > 0) {
    verifiers.app_store = new AppStoreVerifier(trustedRoots, config.APP_STORE_ACCEPT_SANDBOX);
  }
  if (config.PLAY_SERVICE_ACCOUNT_FILE) {
    const serviceAccount = readCredential(
      'PLAY_SERVICE_ACCOUNT_FILE',
      config.PLAY_SERVICE_ACCOUNT_FILE,
      (bytes) => serviceAccountSchema.parse(JSON.parse(bytes.toString())),
    );
    verifiers.play_store = new PlayStoreVerifier(
      new PlayClient(config.PLAY_API_URL, serviceAccount),
    );
  }
  return verifiers;
}

function readCredential<T>(
  settingName: keyof ServerConfig,
  path: string,
  parse: (bytes: Buffer) => T,
): T {
  try {
    return parse(readFileSync(path));
  } catch (error) {
    // A parser's own message can quote the private key.
    throw new Error(`Invalid environment. ${settingName}: ${path} is unreadable or malformed`, {
      cause: error,
    });
  }
}

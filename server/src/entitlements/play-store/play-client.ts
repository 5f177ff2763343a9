import { SignJWT } from 'jose';

import { APP_ID, PRODUCT_ID } from '../receipt-verifier.js';
import {
  accessTokenSchema,
  type ServiceAccount,
  type Subscription,
  subscriptionSchema,
} from './play.schemas.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 4000;
const TOKEN_RENEWAL_MARGIN_SECONDS = 60;
/** A token that is malformed or of another app (400), unknown (404) or long expired (410). */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** Calls the Google Play Developer API. Its errors never quote a purchase token. */
export class PlayClient {
  private accessToken?: { value: string; renewalTime: number };

  constructor(
    private readonly apiUrl: string,
    private readonly serviceAccount: ServiceAccount,
  ) {}

  async findSubscription(purchaseToken: string): Promise<Subscription | undefined> {
    const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await this.sendRequest('GET', path);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      return undefined;
    }
    requireSuccess(response, 'subscriptionsv2.get');
    return subscriptionSchema.parse(await response.json());
  }

  async acknowledgeSubscription(purchaseToken: string): Promise<void> {
    const path = `subscriptions/${PRODUCT_ID}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
    requireSuccess(await this.sendRequest('POST', path, '{}'), 'subscriptions.acknowledge');
  }

  private async sendRequest(method: string, path: string, body?: string): Promise<Response> {
    const url = new URL(
      `/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`,
      this.apiUrl,
    );
    const accessToken = await this.getAccessToken();
    return fetch(url, {
      method,
      body,
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  private async getAccessToken(): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.renewalTime) {
      return this.accessToken.value;
    }
    const { client_email, private_key, token_uri } = this.serviceAccount;
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(client_email)
      .setAudience(token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(private_key);
    const response = await fetch(token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    requireSuccess(response, 'The OAuth token request');

    const { access_token, expires_in } = accessTokenSchema.parse(await response.json());
    const renewalTime = Date.now() + (expires_in - TOKEN_RENEWAL_MARGIN_SECONDS) * 1000;
    this.accessToken = { value: access_token, renewalTime };
    return access_token;
  }
}

function requireSuccess(response: Response, operationName: string): void {
  if (!response.ok) {
    throw new Error(`${operationName} returned status ${response.status}`);
  }
}

import { generateKeyPairSync } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { jwtVerify } from 'jose';
import { afterAll } from 'vitest';

import { listenOnLoopback } from '../support/loopback.js';
import { writeTemporaryFile } from '../support/temporary-file.js';

const CLIENT_EMAIL = 'verifier@example.com';
const ACCESS_TOKEN = 'access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.tercet.app/purchases';
const GET_PATTERN = new RegExp(`^GET ${PURCHASES_PATH}/subscriptionsv2/tokens/([^/]+)$`);
const ACKNOWLEDGE_PATTERN = new RegExp(
  `^POST ${PURCHASES_PATH}/subscriptions/tercet_premium/tokens/([^/]+):acknowledge$`,
);

/** Serves Google's OAuth token endpoint and two Play Developer API methods on loopback. */
export async function startMockPlayApi() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map<string, Record<string, unknown>>();
  const failureStatuses: { get?: number; acknowledge?: number } = {};
  const requestLines: string[] = [];

  async function issueAccessToken(request: IncomingMessage): Promise<[number, unknown?]> {
    const form = new URLSearchParams(await text(request));
    const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    return form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
      ? [200, { access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' }]
      : [400];
  }

  async function handleRequest(request: IncomingMessage): Promise<[number, unknown?]> {
    const requestLine = [request.method, request.url].join(' ');
    requestLines.push(requestLine);
    if (requestLine === 'POST /token') {
      return issueAccessToken(request);
    }
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return [401];
    }
    const match = GET_PATTERN.exec(requestLine) ?? ACKNOWLEDGE_PATTERN.exec(requestLine);
    const subscription = subscriptions.get(match?.[1] ?? '');
    if (!subscription) {
      return [404];
    }
    if (request.method === 'GET') {
      return failureStatuses.get ? [failureStatuses.get] : [200, subscription];
    }
    if (!failureStatuses.acknowledge) {
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    }
    return [failureStatuses.acknowledge ?? 204];
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      ([status, body]) => response.writeHead(status).end(JSON.stringify(body)),
      () => response.writeHead(400).end(),
    );
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  afterAll(() => server.close());

  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  const environment = {
    PLAY_API_URL: url,
    PLAY_SERVICE_ACCOUNT_FILE: await writeTemporaryFile(JSON.stringify(serviceAccount)),
  };
  return { environment, subscriptions, failureStatuses, requestLines };
}

import { afterAll } from 'vitest';

import { startSmtpReceiver } from '../../dev/smtp-receiver.js';
import { startTestServer } from './test-server.js';

/** Starts the API with a real SMTP receiver, and adds helpers that sign in as a reader does. */
export async function startSignInServer(environment: Record<string, string> = {}) {
  const smtpReceiver = await startSmtpReceiver();
  afterAll(smtpReceiver.close);
  const server = await startTestServer({ SMTP_URL: smtpReceiver.url, ...environment });

  async function requestLinkToken(email: string) {
    await server.guest.post('/auth/magic-link').send({ email }).expect(202);
    return /token=([\w-]+)/.exec(smtpReceiver.messages[0]?.text ?? '')?.[1];
  }

  async function signInByLink(email: string) {
    const token = await requestLinkToken(email);
    const { body } = await server.guest.post('/auth/verify').send({ token }).expect(200);
    return { profile: body.profile, api: server.createClient(body.token) };
  }

  return { ...server, messages: smtpReceiver.messages, requestLinkToken, signInByLink };
}

import { startTestServer } from './test-server.js';

/** Starts the API, and adds helpers that sign in as a reader does. */
export async function startSignInServer() {
  const server = await startTestServer();

  async function requestLinkToken(email: string) {
    await server.guest.post('/auth/magic-link').send({ email }).expect(202);
    return /token=([\w-]+)/.exec(server.messages[0]?.text ?? '')?.[1];
  }

  async function signInByLink(email: string) {
    const token = await requestLinkToken(email);
    const { body } = await server.guest.post('/auth/verify').send({ token }).expect(200);
    return { profile: body.profile, api: server.createClient(body.token) };
  }

  return { ...server, requestLinkToken, signInByLink };
}

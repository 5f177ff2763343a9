import { Injectable } from '@nestjs/common';

import { type Session, SessionsRepository } from './sessions.repository.js';
import { generateToken, hashToken } from './tokens.js';

const DAY_MS = 86_400_000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

@Injectable()
export class SessionsService {
  constructor(private readonly sessions: SessionsRepository) {}

  /** Creates a session and returns its bearer token, of which only the hash is stored. */
  async createSession(userId: string, method: 'link' | 'password'): Promise<string> {
    const token = generateToken();
    await this.sessions.insert({
      token_hash: hashToken(token),
      user_id: userId,
      link_verified_at: method === 'link' ? new Date() : null,
      expires_at: new Date(Date.now() + SESSION_LIFETIME_MS),
    });
    return token;
  }

  /** Returns the session of `token`. Use renews its lifetime, with at most one write a day. */
  async authenticate(token: string): Promise<Session | undefined> {
    const session = await this.sessions.findUnexpired(hashToken(token));
    const renewedExpiry = new Date(Date.now() + SESSION_LIFETIME_MS);
    if (session && renewedExpiry.getTime() - session.expires_at.getTime() > DAY_MS) {
      await this.sessions.update(session.token_hash, { expires_at: renewedExpiry });
    }
    return session;
  }

  endSession(session: Session): Promise<void> {
    return this.sessions.delete(session.token_hash);
  }
}

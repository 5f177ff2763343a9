import { HttpStatus, Inject, Injectable } from '@nestjs/common';

import { ProfilesRepository } from '../account/profiles.repository.js';
import { toProfile } from '../account/to-profile.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { Database } from '../database/database.js';
import { ProfileLock } from '../database/profile-lock.js';
import { ApiError } from '../http/api-error.js';
import { MailService } from '../mail/mail.service.js';
import type { Credentials, SignInResult } from './auth.schemas.js';
import { MagicLinksRepository } from './magic-links.repository.js';
import { verifyPassword } from './passwords.js';
import { SessionsService } from './sessions.service.js';
import { createSignInMail, LINK_LIFETIME_MINUTES } from './sign-in-templates.js';
import { generateToken, hashToken } from './tokens.js';

@Injectable()
export class AuthService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly profileLock: ProfileLock,
    private readonly profiles: ProfilesRepository,
    private readonly magicLinks: MagicLinksRepository,
    private readonly sessions: SessionsService,
    private readonly mail: MailService,
  ) {}

  /** Never looks the address up, so known and unknown addresses get the same response. */
  async sendMagicLink(email: string): Promise<void> {
    const token = generateToken();
    await this.magicLinks.insert({
      token_hash: hashToken(token),
      email,
      expires_at: new Date(Date.now() + LINK_LIFETIME_MINUTES * 60_000),
    });
    const link = `${this.config.PUBLIC_URL.replace(/\/$/, '')}/sign-in?token=${token}`;
    await this.mail.sendMail(createSignInMail(email, link));
  }

  /** Signs in, and creates the account if this is the first verification of its address. */
  verifyMagicLink(linkToken: string): Promise<SignInResult> {
    return this.database.runInTransaction(async () => {
      const email = await this.magicLinks.consume(hashToken(linkToken));
      if (!email) {
        throw new ApiError(
          HttpStatus.UNAUTHORIZED,
          'invalid_link',
          'The link has expired or was already used',
        );
      }
      const profile = await this.profiles.findOrCreate(email);
      const token = await this.sessions.createSession(profile.id, 'link');
      return { token, profile: toProfile(profile) };
    });
  }

  async signInWithPassword({ email, password }: Credentials): Promise<SignInResult> {
    const verifiedProfile = await this.profiles.findByEmail(email);
    const isValid = await verifyPassword(verifiedProfile?.password_hash, password);
    if (!verifiedProfile || !isValid) {
      throw createCredentialsError();
    }
    return this.profileLock.runExclusively(verifiedProfile.id, async (profile) => {
      // A password change during the verification must not leave a session of the old password.
      if (profile.password_hash !== verifiedProfile.password_hash) {
        throw createCredentialsError();
      }
      const token = await this.sessions.createSession(profile.id, 'password');
      return { token, profile: toProfile(profile) };
    });
  }
}

function createCredentialsError(): ApiError {
  return new ApiError(
    HttpStatus.UNAUTHORIZED,
    'invalid_credentials',
    'The email address or password is incorrect',
  );
}

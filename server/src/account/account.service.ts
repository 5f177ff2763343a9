import { HttpStatus, Injectable, UnauthorizedException } from '@nestjs/common';

import { MagicLinksRepository } from '../auth/magic-links.repository.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { type Session, SessionsRepository } from '../auth/sessions.repository.js';
import { ProfileLock } from '../database/profile-lock.js';
import { ApiError } from '../http/api-error.js';
import { RateLimitsRepository } from '../rate-limits/rate-limits.repository.js';
import type { PasswordUpdate, Profile, ProfileUpdate } from './account.schemas.js';
import { ProfilesRepository } from './profiles.repository.js';
import { toProfile } from './to-profile.js';

/** How long after signing in by link a session may set a password without the current one. */
const LINK_VERIFICATION_WINDOW_MS = 15 * 60_000;

@Injectable()
export class AccountService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly profiles: ProfilesRepository,
    private readonly sessions: SessionsRepository,
    private readonly magicLinks: MagicLinksRepository,
    private readonly rateLimits: RateLimitsRepository,
  ) {}

  async getProfile(userId: string): Promise<Profile> {
    const profile = await this.profiles.findById(userId);
    if (!profile) {
      throw new UnauthorizedException('The account was deleted');
    }
    return toProfile(profile);
  }

  async updateProfile(userId: string, update: ProfileUpdate): Promise<Profile> {
    await this.profiles.update(userId, update);
    return this.getProfile(userId);
  }

  /** Sets the password and revokes every other session. */
  setPassword(session: Session, { password, current_password }: PasswordUpdate): Promise<void> {
    return this.profileLock.runExclusively(session.user_id, async (profile) => {
      if (current_password === undefined) {
        requireRecentLinkVerification(session);
      } else if (!(await verifyPassword(profile.password_hash, current_password))) {
        throw new ApiError(
          HttpStatus.FORBIDDEN,
          'incorrect_password',
          'current_password: The password is incorrect',
        );
      }
      await this.profiles.update(profile.id, { password_hash: await hashPassword(password) });
      await this.sessions.deleteOthers(session);
    });
  }

  deleteAccount(userId: string): Promise<void> {
    return this.profileLock.runExclusively(userId, async (profile) => {
      await this.magicLinks.deleteByEmail(profile.email);
      await this.profiles.delete(profile.id);
      // Last, because the reader's other requests wait for these rows until the commit.
      await this.rateLimits.deleteBySubjects([profile.id, profile.email]);
    });
  }
}

function requireRecentLinkVerification({ link_verified_at }: Session): void {
  if (!link_verified_at || Date.now() - link_verified_at.getTime() > LINK_VERIFICATION_WINDOW_MS) {
    throw new ApiError(
      HttpStatus.FORBIDDEN,
      'current_password_required',
      'current_password: Required unless the session was just verified by link',
    );
  }
}

import { Injectable } from '@nestjs/common';

import { ProfileLock } from '../database/profile-lock.js';
import { ExportsRepository } from './exports.repository.js';
import { formatLibraryCsv } from './format-library-csv.js';

/** Increment it when a field of the JSON export is removed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Exports read under the profile lock, so that no write falls between two of their queries. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly profileLock: ProfileLock,
    private readonly exports: ExportsRepository,
  ) {}

  async exportCsv(userId: string, timeZone: string): Promise<string> {
    const lists = await this.profileLock.runExclusively(userId, () =>
      this.exports.readLists(userId),
    );
    return formatLibraryCsv(lists, timeZone);
  }

  async exportJson(userId: string): Promise<string> {
    const data = await this.profileLock.runExclusively(
      userId,
      async ({ password_hash, ...profile }) => ({
        format_version: FORMAT_VERSION,
        exported_at: new Date(),
        profile: { ...profile, has_password: password_hash !== null },
        ...(await this.exports.readLists(userId)),
        ...(await this.exports.readOtherTables(userId)),
      }),
    );
    return JSON.stringify(data, null, 2);
  }
}

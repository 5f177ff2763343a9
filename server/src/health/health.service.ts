import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';

@Injectable()
export class HealthService {
  constructor(private readonly database: Database) {}

  async checkDatabase(): Promise<void> {
    await this.database.client.execute('SELECT 1');
  }
}

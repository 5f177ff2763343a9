import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';

import { PurgeRepository } from './purge.repository.js';
import { PurgeService } from './purge.service.js';

@Module({ imports: [ScheduleModule.forRoot()], providers: [PurgeService, PurgeRepository] })
export class PurgeModule {}

import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';

import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { SessionsRepository } from './sessions.repository.js';

@Module({
  controllers: [AuthController],
  providers: [SessionsRepository, { provide: APP_GUARD, useClass: AuthGuard }],
})
export class AuthModule {}

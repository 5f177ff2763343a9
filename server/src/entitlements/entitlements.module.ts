import { type DynamicModule, Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { EntitlementsController } from './entitlements.controller.js';
import { EntitlementsService } from './entitlements.service.js';
import { PurchasesRepository } from './purchases.repository.js';
import { RECEIPT_VERIFIERS, type ReceiptVerifiers } from './receipt-verifier.js';

@Module({
  imports: [AuthModule],
  controllers: [EntitlementsController],
  providers: [EntitlementsService, PurchasesRepository],
})
export class EntitlementsModule {
  static register(verifiers: ReceiptVerifiers): DynamicModule {
    return {
      module: EntitlementsModule,
      providers: [{ provide: RECEIPT_VERIFIERS, useValue: verifiers }],
    };
  }
}

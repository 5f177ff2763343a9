import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface NativeProduct {
  displayPrice: string;
  /** An ISO 8601 duration with one unit, such as P1M. */
  period: string;
}

export interface NativePurchaseResult {
  /** 'purchased', 'pending' or 'cancelled'. */
  status: string;
  /** Present when `status` is 'purchased'. */
  receipt?: string;
}

export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct | null>;
  buy(productId: string, accountId: string): Promise<NativePurchaseResult>;
  /** Asks the App Store to resend transactions, which prompts for credentials. */
  syncPurchases(): Promise<void>;
  getReceipts(productId: string): Promise<string[]>;
  finishPurchase(receipt: string): Promise<void>;
  /** Starts `onPurchase` events. Idempotent. */
  observePurchases(): void;
  readonly onPurchase: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');

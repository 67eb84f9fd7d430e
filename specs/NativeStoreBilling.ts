import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativeProduct = {
  id: string;
  displayPrice: string;
  /** An ISO 8601 duration, such as P1M. */
  billingPeriod: string;
};

/** Validated by `storePurchaseSchema`. A pending purchase needs only `state`. */
type NativePurchase = {
  state: string;
  id?: string;
  proof?: string;
  isFinished?: boolean;
};

/** The `code` of a rejection is one of `BILLING_ERROR_CODES` in src/domain/premium/purchase.ts. */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct>;
  purchaseProduct(productId: string): Promise<NativePurchase>;
  getLatestPurchase(productId: string): Promise<NativePurchase | null>;
  syncPurchases(): Promise<void>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** Enables `onPurchasesChanged`. Further calls have no effect. */
  observePurchases(): void;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');

import { addMonths } from 'date-fns/addMonths';

import {
  PREMIUM_PRODUCT_ID,
  type StoreId,
  type StoreProduct,
} from '../../src/domain/premium/product';
import type {
  BillingErrorCode,
  PaidPurchase,
  StorePurchase,
} from '../../src/domain/premium/purchase';
import { BillingError, type Billing } from '../../src/services/billing.service';
import type { Clock } from '../../src/services/clock.service';

import { Emitter } from './Emitter';
import { buildFakeProof } from './fakeProof';

export type PaymentResult = 'paid' | 'pending' | BillingErrorCode;

const PRODUCT: StoreProduct = {
  id: PREMIUM_PRODUCT_ID,
  displayPrice: '$4.99',
  billingPeriod: 'P1M',
};

function buildPurchase(state: PaidPurchase['state'], expiresAtMs: number): PaidPurchase {
  return { state, id: String(expiresAtMs), proof: buildFakeProof(expiresAtMs), isFinished: false };
}

/** An in-memory store account. Only FakePurchaseVerifier accepts its proofs. */
export class FakeBilling implements Billing {
  storeId: StoreId = 'app_store';
  isReachable = true;
  /** The result of each following `purchase` call. */
  paymentResult: PaymentResult = 'paid';
  latestPurchase: StorePurchase | undefined;
  private readonly emitter = new Emitter();

  constructor(private readonly clock: Clock) {}

  subscribeToPurchases = this.emitter.subscribe;

  async getProducts(): Promise<StoreProduct[]> {
    await this.connectToStore();
    return [PRODUCT];
  }

  async purchase(): Promise<StorePurchase> {
    await this.connectToStore();
    if (this.paymentResult !== 'paid' && this.paymentResult !== 'pending') {
      throw new BillingError(this.paymentResult, `paymentResult is ${this.paymentResult}`);
    }
    this.latestPurchase =
      this.paymentResult === 'paid' ? this.buildActivePurchase() : { state: 'pending' };
    return this.latestPurchase;
  }

  async restore(): Promise<StorePurchase | undefined> {
    await this.connectToStore();
    return this.latestPurchase;
  }

  getEntitlement(): Promise<StorePurchase | undefined> {
    return Promise.resolve(this.latestPurchase);
  }

  async finishPurchase(purchaseId: string): Promise<void> {
    await this.connectToStore();
    if (this.latestPurchase?.state !== 'pending' && this.latestPurchase?.id === purchaseId) {
      this.latestPurchase = { ...this.latestPurchase, isFinished: true };
    }
  }

  /** Simulates a renewal, or the approval of a pending payment. */
  chargeSubscription(): void {
    this.latestPurchase = this.buildActivePurchase();
    this.emitter.emit();
  }

  expireSubscription(): void {
    // The expiry must be in the past for both the app's clock and the emulator's system time.
    const expiresAtMs = Math.min(this.clock.getNow().getTime(), Date.now());
    this.latestPurchase = buildPurchase('ended', expiresAtMs);
    this.emitter.emit();
  }

  private buildActivePurchase(): PaidPurchase {
    return buildPurchase('active', addMonths(this.clock.getNow(), 1).getTime());
  }

  private connectToStore(): Promise<void> {
    return this.isReachable
      ? Promise.resolve()
      : Promise.reject(new BillingError('storeUnreachable', 'isReachable is false'));
  }
}

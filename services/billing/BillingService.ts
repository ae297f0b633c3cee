import type { Entitlement } from '@/core/model/extras';

export interface Product {
  readonly id: string;
  readonly period: 'month' | 'year';
  /** As the store shows it, with its currency. */
  readonly price: string;
  /** Free days on an account's first purchase. */
  readonly trialDays: number;
}

/**
 * A store. It saves what it grants as the account's `entitlement` record, which is what the app honours offline.
 * In each answer, `lastVerifiedAt` is the store's own time, and null means that the account never had Premium.
 * A call rejects when the store refuses or cannot be reached.
 */
export interface BillingService {
  /** False if the time in its answers is only the device's, which cannot put a wrong date right. */
  readonly hasOwnClock: boolean;
  getProducts(): Promise<readonly Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}

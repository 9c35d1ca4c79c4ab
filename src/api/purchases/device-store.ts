import { requireOptionalNativeModule } from 'expo';

import type { Ownership, Store } from './types';

/** What modules/store-billing reports, on either platform. */
interface Billing {
  price(product: string): Promise<string>;
  purchase(product: string): Promise<Ownership | 'cancelled' | 'pending'>;
  /** Asks the store for the account's purchases afresh, which may ask the user to sign in. */
  sync(): Promise<void>;
  ownership(product: string): Promise<Ownership>;
}

const PRODUCT = 'pro';
const billing = requireOptionalNativeModule<Billing>('StoreBilling');

export const deviceStore: Store | null = billing && {
  getPrice: () => billing.price(PRODUCT),
  buy: () => billing.purchase(PRODUCT),
  restore: () => billing.sync().then(() => billing.ownership(PRODUCT)),
  entitlement: () => billing.ownership(PRODUCT),
};

import { requireOptionalNativeModule } from 'expo';

import type { Ownership, Store } from './types';

/** What modules/store-billing reports, on either platform. */
interface Billing {
  price(product: string): Promise<string>;
  purchase(product: string): Promise<Ownership | 'cancelled' | 'pending'>;
  /** Asks the store for the account's purchases afresh. False if the user declined to sign in for it. */
  sync(): Promise<boolean>;
  ownership(product: string): Promise<Ownership>;
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

const PRODUCT = 'pro';
const billing = requireOptionalNativeModule<Billing>('StoreBilling');

export const deviceStore: Store | null = billing && {
  getPrice: () => billing.price(PRODUCT),
  buy: () => billing.purchase(PRODUCT),
  restore: async () => ((await billing.sync()) ? billing.ownership(PRODUCT) : 'cancelled'),
  entitlement: () => billing.ownership(PRODUCT),
  onChange: (listener) => billing.addListener('onChange', listener),
};

export type Ownership = 'purchased' | 'family' | 'none';

/** The app's own view of a store's billing. Every call rejects when the store cannot be reached. */
export interface Store {
  /** As the store formats it. */
  getPrice(): Promise<string>;
  buy(): Promise<Ownership | 'cancelled' | 'pending'>;
  restore(): Promise<Ownership | 'cancelled'>;
  entitlement(): Promise<Ownership>;
  /** Tells when what is owned may have changed, as when a pending purchase is approved. */
  onChange?(listener: () => void): { remove(): void };
  /** Only the stand-in has this. It charges nothing, and behaves as it is told. */
  demo?: { behave(how: DemoBehaviour): void };
}

export const DEMO_BEHAVIOURS = ['succeed', 'fail', 'stall'] as const;
export type DemoBehaviour = (typeof DEMO_BEHAVIOURS)[number];

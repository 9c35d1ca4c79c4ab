import type { Store } from './types';

/** Pro is not sold in browsers. */
export const deviceStore: Store | null = null;

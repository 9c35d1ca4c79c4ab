import { deviceStore } from './device-store';
import type { Store } from './types';

/** Null where Pro is not sold. The bundler drops the branch that is not taken, and the stand-in with it. */
export const store: Store | null =
  process.env.EXPO_PUBLIC_STORE === 'demo'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('./demo-store') as typeof import('./demo-store')).demoStore
    : deviceStore;

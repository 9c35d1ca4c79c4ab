import type { CrashReporter } from './types';

/** Browsers and tests report nothing. index.native.ts has the phones' reporter. */
export const crashReporter: CrashReporter = { recordError() {}, log() {} };

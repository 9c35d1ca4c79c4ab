import type { CrashReporter } from './types';

// Firebase throws as it is imported into a build that was made without its services files.
const firebase =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  process.env.EXPO_PUBLIC_CRASHLYTICS === 'on'
    ? (require('@react-native-firebase/crashlytics') as typeof import('@react-native-firebase/crashlytics'))
    : undefined;

export const crashReporter: CrashReporter = {
  recordError: (error) =>
    firebase?.recordError(
      firebase.getCrashlytics(),
      error instanceof Error ? error : new Error(String(error)),
    ),
  log: (breadcrumb) => firebase?.log(firebase.getCrashlytics(), breadcrumb),
};

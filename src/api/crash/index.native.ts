import type { CrashReporter } from './types';

// Firebase throws as it is imported into a build that was made without its services files.
const firebase =
  process.env.EXPO_PUBLIC_CRASHLYTICS === 'on'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('@react-native-firebase/crashlytics') as typeof import('@react-native-firebase/crashlytics'))
    : undefined;

export const crashReporter: CrashReporter = {
  recordError: (error) =>
    firebase?.recordError(
      firebase.getCrashlytics(),
      error instanceof Error ? error : new Error(String(error)),
    ),
  log: (breadcrumb) => firebase?.log(firebase.getCrashlytics(), breadcrumb),
};

/** Where caught failures and breadcrumbs go. Nothing passed to it may identify a person. */
export interface CrashReporter {
  recordError(error: unknown): void;
  log(breadcrumb: string): void;
}

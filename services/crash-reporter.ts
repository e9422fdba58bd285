export interface CrashReporter {
  /** For an error that reached the root error boundary. Other uncaught errors need no call. */
  recordError(error: Error): void;
}

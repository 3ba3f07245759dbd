/** An implementation also reports uncaught errors, and sends no personal data but the user's id. */
export interface ErrorReporter {
  reportError(error: unknown): void;
  /** Null after sign-out. */
  setUserId(userId: string | null): void;
}

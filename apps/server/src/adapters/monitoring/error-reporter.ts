export interface ErrorContext {
  /** A route pattern or job name. It contains no request values. */
  operation: string;
  userId?: string;
}

export interface ErrorReporter {
  /** Records an unexpected failure without personal data. Never throws. */
  reportError(error: unknown, context: ErrorContext): void;
}

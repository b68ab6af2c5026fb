import type { ErrorReporter } from '../adapters/monitoring/error-reporter.ts';

/** Tracks work that no request awaits, so that failures are reported and shutdown can wait. */
export class BackgroundTasks {
  readonly #errorReporter: ErrorReporter;
  readonly #pendingTasks = new Set<Promise<unknown>>();

  constructor(errorReporter: ErrorReporter) {
    this.#errorReporter = errorReporter;
  }

  trackTask(operation: string, task: Promise<unknown>): void {
    const trackedTask = task
      .catch((error: unknown) => this.#errorReporter.reportError(error, { operation }))
      .finally(() => this.#pendingTasks.delete(trackedTask));
    this.#pendingTasks.add(trackedTask);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.#pendingTasks.size > 0) {
      await Promise.all(this.#pendingTasks);
    }
  }
}

import * as Sentry from '@sentry/node';
import { withTimeout } from 'es-toolkit';
import type { ErrorReporter } from './adapters/monitoring/error-reporter.ts';
import { initializeSentry } from './adapters/monitoring/initialize-sentry.ts';
import { sanitizeError } from './adapters/monitoring/sanitize-error.ts';
import { createProductionDependencies } from './config/create-production-dependencies.ts';
import { ConfigurationError, parseEnvironment } from './config/parse-environment.ts';
import { createServer } from './create-server.ts';
import { DatabaseConnectionError } from './database/database-errors.ts';
import { migrateDatabase } from './database/migrate-database.ts';

/** Together below the 30 s that process managers commonly allow before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const SENTRY_FLUSH_TIMEOUT_MS = 2000;

async function exitProcess(exitCode: number): Promise<never> {
  await Sentry.close(SENTRY_FLUSH_TIMEOUT_MS);
  process.exit(exitCode);
}

/** Replaces Node's handler, which prints every property of the error. Covers rejections too. */
function exitOnUncaughtException(errorReporter: ErrorReporter): void {
  process.on('uncaughtException', (error, origin) => {
    errorReporter.reportError(error, { operation: origin });
    void exitProcess(1);
  });
}

/** The listeners stay registered, so that a signal that npm repeats does not end the shutdown. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  initializeSentry({
    dsn: environment.SENTRY_DSN,
    environment: environment.SENTRY_ENVIRONMENT,
    tracesSampleRate: environment.SENTRY_TRACES_SAMPLE_RATE,
  });
  const dependencies = createProductionDependencies(environment);
  const { config, logger, errorReporter } = dependencies;
  exitOnUncaughtException(errorReporter);

  await migrateDatabase(config.databaseUrl);
  const server = await createServer(dependencies);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: config.host, port: server.port }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await withTimeout(server.close, SHUTDOWN_TIMEOUT_MS);
  logger.info('Server stopped');
}

/** Prints only the message of a failure that a setting corrects, and otherwise a stack trace. */
function printFatalError(error: unknown): void {
  if (error instanceof ConfigurationError || error instanceof DatabaseConnectionError) {
    console.error(error.message);
  } else if (error instanceof Error && 'syscall' in error && error.syscall === 'listen') {
    console.error(`Cannot start the HTTP server (${error.message}). Set HOST and PORT.`);
  } else {
    console.error(sanitizeError(error));
  }
}

try {
  await runServer();
  await exitProcess(0);
} catch (error) {
  printFatalError(error);
  await exitProcess(1);
}

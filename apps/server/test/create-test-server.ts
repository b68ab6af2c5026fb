import { once } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { resetWorkerDatabase } from './reset-worker-database.ts';
import { type ServerOverrides, startServer, type TestServer } from './start-server.ts';

async function startUntilTestEnds(
  databaseUrl: string,
  overrides?: ServerOverrides,
): Promise<TestServer> {
  const server = await startServer(databaseUrl, overrides);
  const close = once(server.close);
  onTestFinished(close);
  return { ...server, close };
}

/** Starts a server for the current test, on a database that holds only the starter data. */
export async function createTestServer(overrides?: ServerOverrides): Promise<TestServer> {
  return startUntilTestEnds(await resetWorkerDatabase(), overrides);
}

/** Starts another instance that shares the database, clock and senders of `server`. */
export function createSecondInstance(
  server: TestServer,
  overrides?: ServerOverrides,
): Promise<TestServer> {
  const { clock, codeSender, mailSender, notificationSender } = server;
  const { config } = server.context;
  return startUntilTestEnds(config.databaseUrl, {
    config,
    clock,
    codeSender,
    mailSender,
    notificationSender,
    ...overrides,
  });
}

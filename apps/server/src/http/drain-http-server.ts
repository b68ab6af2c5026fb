import { once } from 'node:events';
import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 20;

/** Stops accepting connections and resolves when the requests in progress have ended. */
export async function drainHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

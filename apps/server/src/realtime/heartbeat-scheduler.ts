import { HEARTBEAT_INTERVAL_MS } from '@mobility/domain';
import type { ClientConnection } from './client-connection.ts';

const TICK_INTERVAL_MS = 100;

/**
 * Sends the heartbeats in small groups. One loop over all sockets would block requests, and a timer
 * per socket would wake the process for each of them.
 */
export class HeartbeatScheduler {
  /** In insertion order, which is also the order of the due times. */
  readonly #dueTimesMs = new Map<ClientConnection, number>();
  readonly #tickTimer = setInterval(() => this.#sendDueHeartbeats(), TICK_INTERVAL_MS);

  addConnection(connection: ClientConnection): void {
    this.#dueTimesMs.set(connection, performance.now() + HEARTBEAT_INTERVAL_MS);
  }

  removeConnection(connection: ClientConnection): void {
    this.#dueTimesMs.delete(connection);
  }

  stop(): void {
    clearInterval(this.#tickTimer);
  }

  #sendDueHeartbeats(): void {
    const nowMs = performance.now();
    for (const [connection, dueTimeMs] of this.#dueTimesMs) {
      if (dueTimeMs > nowMs) {
        return;
      }
      this.removeConnection(connection);
      this.addConnection(connection);
      connection.sendHeartbeat();
    }
  }
}

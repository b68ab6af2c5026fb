import { randomUUID } from 'node:crypto';
import type { ServerEvent } from '@mobility/domain';
import type pg from 'pg';
import type { ErrorReporter } from '../adapters/monitoring/error-reporter.ts';
import { connectClient } from '../database/connect-client.ts';

const CHANNEL = 'events';
const RECONNECT_DELAY_MS = 500;

/**
 * A message for the sockets of `userId`. NOTIFY limits a payload to 8,000 bytes, so an order
 * travels as its id and the instance that holds the socket loads it.
 */
export type BusMessage = { userId: string } & (
  | { kind: 'event'; event: ServerEvent }
  | { kind: 'orderChanged'; orderId: string }
  | { kind: 'sessionEnded'; sessionId: string }
);

interface Envelope {
  instanceId: string;
  message: BusMessage;
}

/** Delivers messages to every instance, at most once. Clients resync to recover lost ones. */
export class EventBus {
  readonly #instanceId = randomUUID();
  readonly #databaseUrl: string;
  readonly #errorReporter: ErrorReporter;
  #onMessage: ((message: BusMessage) => void) | undefined;
  #client: pg.Client | undefined;
  #reconnectTimer: NodeJS.Timeout | undefined;
  #pendingPayloads: string[] = [];
  #isSending = false;
  #isStopped = false;

  constructor(databaseUrl: string, errorReporter: ErrorReporter) {
    this.#databaseUrl = databaseUrl;
    this.#errorReporter = errorReporter;
  }

  async start(onMessage: (message: BusMessage) => void): Promise<void> {
    this.#onMessage = onMessage;
    await this.#connect();
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    clearTimeout(this.#reconnectTimer);
    await this.#client?.end();
  }

  publish(messages: BusMessage[]): void {
    for (const message of messages) {
      this.#onMessage?.(message);
      this.#pendingPayloads.push(
        JSON.stringify({ instanceId: this.#instanceId, message } satisfies Envelope),
      );
    }
    if (!this.#isSending) {
      void this.#sendPendingPayloads();
    }
  }

  /** Sends one statement at a time, which keeps the order and batches messages under load. */
  async #sendPendingPayloads(): Promise<void> {
    this.#isSending = true;
    while (this.#pendingPayloads.length > 0) {
      const payloads = this.#pendingPayloads.splice(0);
      await this.#client
        ?.query({
          name: 'notify',
          text: 'SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) AS payload',
          values: [CHANNEL, payloads],
        })
        .catch((error: unknown) => this.#reportError(error));
    }
    this.#isSending = false;
  }

  async #connect(): Promise<void> {
    const client = await connectClient(this.#databaseUrl);
    client.on('error', (error) => this.#reportError(error));
    client.on('end', () => this.#scheduleReconnect());
    client.on('notification', ({ payload = '' }) => this.#handlePayload(payload));
    try {
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    this.#client = client;
    if (this.#isStopped) {
      await client.end();
    }
  }

  /** Any client of the database can notify the channel, and an uncaught error would end the process. */
  #handlePayload(payload: string): void {
    try {
      const { instanceId, message } = JSON.parse(payload) as Envelope;
      if (instanceId !== this.#instanceId) {
        this.#onMessage?.(message);
      }
    } catch (error) {
      this.#reportError(error);
    }
  }

  #scheduleReconnect(): void {
    this.#client = undefined;
    clearTimeout(this.#reconnectTimer);
    if (this.#isStopped) {
      return;
    }
    this.#reconnectTimer = setTimeout(() => {
      this.#connect().catch(() => this.#scheduleReconnect());
    }, RECONNECT_DELAY_MS);
  }

  #reportError(error: unknown): void {
    if (!this.#isStopped) {
      this.#errorReporter.reportError(error, { operation: 'eventBus' });
    }
  }
}

import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  type LocationFix,
  REALTIME_PATH,
  REALTIME_PROTOCOL,
  type ServerEvent,
} from '@mobility/domain';
import type { Adapters } from '../adapters/adapters.ts';
import type { Socket } from '../adapters/network/network-adapter.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;
const ACK_TIMEOUT_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface Subscription {
  token: string;
  onEvent: (event: ServerEvent) => void;
  onStateChange: (isOpen: boolean) => void;
}

/** Keeps one WebSocket open between `start` and `stop`. It counts as open from its first event. */
export class RealtimeClient {
  readonly #adapters: Adapters;
  readonly #ackHandlers = new Map<number, (isStored: boolean) => void>();
  #subscription: Subscription | null = null;
  #socket: Socket | null = null;
  #isOpen = false;
  /** Waits for the next event while there is a socket, and for the reconnection otherwise. */
  #timer: ReturnType<typeof setTimeout> | undefined;
  #failureCount = 0;
  #nextRequestId = 1;

  constructor(adapters: Adapters) {
    this.#adapters = adapters;
  }

  start(subscription: Subscription): void {
    this.stop();
    this.#subscription = subscription;
    this.#failureCount = 0;
    this.#connect(subscription);
  }

  stop(): void {
    this.#disconnect();
    this.#subscription = null;
  }

  /** Sends without an acknowledgement. Returns false if the socket is not open. */
  sendLocations(locations: LocationFix[]): boolean {
    return this.#sendMessage({ type: 'locations', locations });
  }

  /** Resolves to whether the server acknowledged that it stored the fixes. */
  storeLocations(locations: LocationFix[]): Promise<boolean> {
    const requestId = this.#nextRequestId++;
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.#ackHandlers.get(requestId)?.(false), ACK_TIMEOUT_MS);
      const handleAck = (isStored: boolean): void => {
        clearTimeout(timer);
        this.#ackHandlers.delete(requestId);
        resolve(isStored);
      };
      this.#ackHandlers.set(requestId, handleAck);
      if (!this.#sendMessage({ type: 'locations', locations, requestId })) {
        handleAck(false);
      }
    });
  }

  #sendMessage(message: ClientMessage): boolean {
    if (this.#isOpen) {
      this.#socket?.send(JSON.stringify(message));
    }
    return this.#isOpen;
  }

  #connect(subscription: Subscription): void {
    const { serverUrl, network } = this.#adapters;
    const url = serverUrl.replace(/^http/, 'ws') + REALTIME_PATH;
    const socket: Socket = network.openSocket(url, [REALTIME_PROTOCOL, subscription.token], {
      onMessage: (data) => {
        if (this.#socket === socket) {
          this.#handleEvent(subscription, JSON.parse(data) as ServerEvent);
        }
      },
      onClose: () => {
        if (this.#socket === socket) {
          this.#scheduleReconnect(subscription);
        }
      },
    });
    this.#socket = socket;
    this.#restartTimer(() => this.#scheduleReconnect(subscription), CONNECT_TIMEOUT_MS);
  }

  #handleEvent(subscription: Subscription, event: ServerEvent): void {
    this.#restartTimer(() => this.#scheduleReconnect(subscription), SILENCE_TIMEOUT_MS);
    this.#failureCount = 0;
    this.#setIsOpen(true);
    if ((event.type === 'ack' || event.type === 'error') && event.requestId !== undefined) {
      this.#ackHandlers.get(event.requestId)?.(event.type === 'ack');
    } else {
      subscription.onEvent(event);
    }
  }

  /** The random factor spreads the reconnections of all clients after a server restart. */
  #scheduleReconnect(subscription: Subscription): void {
    this.#disconnect();
    const backoffMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.#failureCount++,
      MAX_RECONNECT_DELAY_MS,
    );
    this.#restartTimer(() => this.#connect(subscription), backoffMs * (0.5 + Math.random()));
  }

  #disconnect(): void {
    const socket = this.#socket;
    this.#socket = null;
    socket?.close();
    clearTimeout(this.#timer);
    this.#setIsOpen(false);
    this.#ackHandlers.forEach((handleAck) => handleAck(false));
  }

  #setIsOpen(isOpen: boolean): void {
    if (isOpen !== this.#isOpen) {
      this.#isOpen = isOpen;
      this.#subscription?.onStateChange(isOpen);
    }
  }

  #restartTimer(onTimeout: () => void, timeoutMs: number): void {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(onTimeout, timeoutMs);
  }
}

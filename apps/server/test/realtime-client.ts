import { once } from 'node:events';
import { REALTIME_PATH, REALTIME_PROTOCOL, type ServerEvent } from '@mobility/domain';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 20_000;

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

/** A WebSocket client that records every event. */
export class RealtimeClient {
  readonly socket: WebSocket;
  readonly events: ServerEvent[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  private constructor(socket: WebSocket) {
    this.socket = socket;
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('message', (frame: Buffer) =>
      this.events.push(JSON.parse(frame.toString()) as ServerEvent),
    );
  }

  static async connect(serverUrl: string, token: string): Promise<RealtimeClient> {
    const client = new RealtimeClient(
      new WebSocket(new URL(REALTIME_PATH, serverUrl), [REALTIME_PROTOCOL, token]),
    );
    await once(client.socket, 'open');
    return client;
  }

  sendMessage(message: unknown): void {
    this.socket.send(JSON.stringify(message));
  }

  listEvents<Type extends ServerEvent['type']>(type: Type) {
    return this.events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  /** Resolves to the first past or future event that matches. */
  async waitForEvent<Type extends ServerEvent['type']>(
    type: Type,
    isExpected: (event: EventOfType<Type>) => boolean = () => true,
  ) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const event = this.listEvents(type).find(isExpected);
      if (event) {
        return event;
      }
      await once(this.socket, 'message', { signal });
    }
  }
}

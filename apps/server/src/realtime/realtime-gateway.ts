import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { REALTIME_PATH, REALTIME_PROTOCOL, type ServerEvent } from '@mobility/domain';
import { match } from 'ts-pattern';
import { type WebSocket, WebSocketServer } from 'ws';
import { findSession, listEndedSessionIds } from '../modules/auth/sessions.ts';
import { findOrder } from '../modules/orders/order-queries.ts';
import { canReportPositions } from '../modules/positions/driver-positions.ts';
import type { PositionBuffer } from '../modules/positions/position-buffer.ts';
import type { ServerContext } from '../server-context.ts';
import { ClientConnection, type SocketUser } from './client-connection.ts';
import type { BusMessage } from './event-bus.ts';
import { HeartbeatScheduler } from './heartbeat-scheduler.ts';

const MAX_FRAME_BYTES = 100 * 1024;
const MAX_CONNECTIONS_PER_USER = 10;
const SESSION_CHECK_INTERVAL_MS = 25_000;
const GOING_AWAY_CLOSE_CODE = 1001;

/** Browsers cannot set headers on a WebSocket, so the token is the second subprotocol. */
function getSessionToken(request: IncomingMessage): string {
  const [protocol, token = ''] = request.headers['sec-websocket-protocol']?.split(/,\s*/) ?? [];
  return protocol === REALTIME_PROTOCOL ? token : '';
}

function rejectUpgrade(socket: Duplex, status: number): void {
  socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}\r\nConnection: close\r\n\r\n`, () =>
    socket.destroy(),
  );
}

/** Holds this instance's WebSockets and delivers bus messages to them. */
export class RealtimeGateway {
  readonly #context: ServerContext;
  readonly #positionBuffer: PositionBuffer;
  readonly #server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  readonly #connectionsByUserId = new Map<string, ClientConnection[]>();
  readonly #heartbeatScheduler = new HeartbeatScheduler();
  readonly #sessionCheckTimer: NodeJS.Timeout;

  constructor(context: ServerContext, positionBuffer: PositionBuffer) {
    this.#context = context;
    this.#positionBuffer = positionBuffer;
    this.#sessionCheckTimer = setInterval(() => {
      context.backgroundTasks.trackTask('closeEndedSessions', this.#closeEndedSessions());
    }, SESSION_CHECK_INTERVAL_MS);
  }

  getSocketCount(): number {
    return this.#server.clients.size;
  }

  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    socket.on('error', () => socket.destroy());
    if (request.url !== REALTIME_PATH) {
      rejectUpgrade(socket, 404);
    } else if (this.#context.isOverloaded()) {
      rejectUpgrade(socket, 503);
    } else {
      this.#context.reconnectionBulkhead
        .runTask(() => this.#authenticateUpgrade(request, socket, head))
        .catch(() => rejectUpgrade(socket, 503));
    }
  }

  deliverMessage(message: BusMessage): void {
    if (!this.#connectionsByUserId.has(message.userId)) {
      return;
    }
    match(message)
      .with({ kind: 'event' }, ({ userId, event }) => this.#sendEvent(userId, event))
      .with({ kind: 'orderChanged' }, ({ userId, orderId }) => {
        this.#context.backgroundTasks.trackTask('sendOrder', this.#sendOrder(userId, orderId));
      })
      .with({ kind: 'sessionEnded' }, ({ userId, sessionId }) => {
        this.#getConnections(userId)
          .filter((connection) => connection.session.id === sessionId)
          .forEach((connection) => connection.closeEndedSession());
      })
      .exhaustive();
  }

  close(): void {
    clearInterval(this.#sessionCheckTimer);
    this.#heartbeatScheduler.stop();
    this.#server.close();
    for (const socket of this.#server.clients) {
      socket.close(GOING_AWAY_CLOSE_CODE);
      // Shutdown does not wait for the closing handshake of an unreachable phone.
      socket.terminate();
    }
  }

  async #authenticateUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    const session = await findSession(this.#context, getSessionToken(request));
    if (!session) {
      rejectUpgrade(socket, 401);
      return;
    }
    // Queried here, so that the bulkhead also bounds the queries of a mass reconnection.
    const user = {
      session,
      canReportPositions: await canReportPositions(this.#context.db, session.userId),
    };
    if (this.#getConnections(session.userId).length >= MAX_CONNECTIONS_PER_USER) {
      rejectUpgrade(socket, 429);
    } else {
      this.#server.handleUpgrade(request, socket, head, (webSocket) =>
        this.#addConnection(webSocket, user),
      );
    }
  }

  #getConnections(userId: string): ClientConnection[] {
    return this.#connectionsByUserId.get(userId) ?? [];
  }

  #addConnection(socket: WebSocket, user: SocketUser): void {
    const { userId } = user.session;
    const connection = new ClientConnection(socket, user, this.#context, this.#positionBuffer);
    this.#connectionsByUserId.set(userId, [...this.#getConnections(userId), connection]);
    this.#heartbeatScheduler.addConnection(connection);
    socket.on('close', () => this.#removeConnection(connection));
  }

  #removeConnection(closedConnection: ClientConnection): void {
    this.#heartbeatScheduler.removeConnection(closedConnection);
    const { userId } = closedConnection.session;
    const connections = this.#getConnections(userId).filter(
      (connection) => connection !== closedConnection,
    );
    if (connections.length === 0) {
      this.#connectionsByUserId.delete(userId);
    } else {
      this.#connectionsByUserId.set(userId, connections);
    }
  }

  #sendEvent(userId: string, event: ServerEvent): void {
    for (const connection of this.#getConnections(userId)) {
      connection.sendEvent(event);
    }
  }

  async #sendOrder(userId: string, orderId: string): Promise<void> {
    const order = await findOrder(this.#context.db, userId, orderId);
    if (order) {
      this.#sendEvent(userId, { type: 'order', order });
    }
  }

  /** Covers sessions that expired, or whose `sessionEnded` message this instance missed. */
  async #closeEndedSessions(): Promise<void> {
    const connections = [...this.#connectionsByUserId.values()].flat();
    const sessionIds = connections.map((connection) => connection.session.id);
    const endedSessionIds = new Set(await listEndedSessionIds(this.#context, sessionIds));
    connections
      .filter((connection) => endedSessionIds.has(connection.session.id))
      .forEach((connection) => connection.closeEndedSession());
  }
}

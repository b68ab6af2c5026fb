import { clientMessageSchema, SESSION_ENDED_CLOSE_CODE, type ServerEvent } from '@mobility/domain';
import type { WebSocket } from 'ws';
import { ApiError } from '../api-error.ts';
import { assertJsonDepth } from '../http/assert-json-depth.ts';
import { parseValue } from '../http/validation.ts';
import type { Session } from '../modules/auth/sessions.ts';
import { assertCanReportPositions } from '../modules/positions/driver-positions.ts';
import type { PositionBuffer } from '../modules/positions/position-buffer.ts';
import type { ServerContext } from '../server-context.ts';

/** A driver sends about ten, and more while it uploads the fixes of an offline period. */
const MAX_FRAMES_PER_HEARTBEAT = 1000;
const MAX_UNSENT_BYTES = 1024 * 1024;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

function parseFrame(frame: Buffer): unknown {
  try {
    return JSON.parse(frame.toString());
  } catch {
    throw new ApiError('malformed_request', 'The frame is not valid JSON');
  }
}

export interface SocketUser {
  session: Session;
  canReportPositions: boolean;
}

/** One authenticated WebSocket. */
export class ClientConnection {
  readonly session: Session;
  readonly #socket: WebSocket;
  readonly #context: ServerContext;
  readonly #positionBuffer: PositionBuffer;
  #isAwaitingPong = false;
  #canReportPositions: boolean;
  #frameCount = 0;

  constructor(
    socket: WebSocket,
    { session, canReportPositions }: SocketUser,
    context: ServerContext,
    positionBuffer: PositionBuffer,
  ) {
    this.session = session;
    this.#canReportPositions = canReportPositions;
    this.#socket = socket;
    this.#context = context;
    this.#positionBuffer = positionBuffer;

    socket.on('message', (frame: Buffer) => {
      this.#countFrame();
      // A client that ignores the close frame can keep sending until the handshake times out.
      if (socket.readyState === socket.OPEN) {
        void this.#handleFrame(frame);
      }
    });
    socket.on('ping', () => this.#countFrame());
    socket.on('pong', () => {
      this.#isAwaitingPong = false;
    });
    // After a protocol error, such as an oversized frame, ws closes the socket with the cause.
    socket.on('error', () => context.logger.debug('A WebSocket client violated the protocol'));

    this.#sendServerTime();
  }

  /** Terminates the socket of a client that does not read its events. It resyncs on reconnection. */
  sendEvent(event: ServerEvent): void {
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.#socket.terminate();
      return;
    }
    this.#socket.send(JSON.stringify(event));
  }

  closeEndedSession(): void {
    this.#socket.close(SESSION_ENDED_CLOSE_CODE, 'Session ended');
  }

  /** Pings a client that sent no frame since the last heartbeat, and terminates it without a pong. */
  sendHeartbeat(): void {
    if (this.#isAwaitingPong) {
      this.#socket.terminate();
      return;
    }
    if (this.#frameCount === 0) {
      this.#isAwaitingPong = true;
      this.#socket.ping();
    }
    this.#frameCount = 0;
    this.#sendServerTime();
  }

  #sendServerTime(): void {
    this.sendEvent({ type: 'heartbeat', serverTime: this.#context.clock.getTime().toISOString() });
  }

  #countFrame(): void {
    this.#frameCount += 1;
    if (this.#frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      this.#socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Frame rate limit exceeded');
    }
  }

  async #handleFrame(frame: Buffer): Promise<void> {
    let requestId: number | undefined;
    try {
      const json = parseFrame(frame);
      assertJsonDepth(json);
      const message = parseValue(json, clientMessageSchema);
      requestId = message.requestId;
      if (!this.#canReportPositions) {
        await this.#authorizePositionReports();
      }
      if (requestId === undefined) {
        this.#positionBuffer.addBestEffortFixes(this.session.userId, message.locations);
        return;
      }
      await this.#positionBuffer.storeFixesAtNextFlush(this.session.userId, message.locations);
      this.sendEvent({ type: 'ack', requestId });
    } catch (error) {
      const { code, message } =
        error instanceof ApiError
          ? error
          : new ApiError('server_unavailable', 'The fixes were not stored');
      this.sendEvent({ type: 'error', requestId, code, message });
    }
  }

  /** For a driver approved after connecting. `savePositions` ignores one who loses the permission. */
  async #authorizePositionReports(): Promise<void> {
    // Pausing applies backpressure, so that an unauthorized client cannot queue queries.
    this.#socket.pause();
    try {
      await assertCanReportPositions(this.#context.db, this.session.userId);
      this.#canReportPositions = true;
    } finally {
      this.#socket.resume();
    }
  }
}

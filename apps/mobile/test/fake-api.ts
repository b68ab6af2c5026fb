import {
  type ClientMessage,
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorDetails,
  IDEMPOTENCY_KEY_HEADER,
  type Page,
  SERVER_TIME_HEADER,
  type ServerEvent,
} from '@mobility/domain';
import type { SocketListeners } from '../src/adapters/network/network-adapter.ts';
import type { Transport } from './fakes/create-fake-network.ts';

const NORMAL_CLOSE_CODE = 1000;

export interface RecordedRequest {
  /** Method and path, such as `GET /wallet`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  idempotencyKey: string | null;
}

type Responder = (request: RecordedRequest) => unknown;

/** By route: the JSON body (null for 204), or a function that returns or resolves to it. */
export type Responses = Record<string, Responder | object | null>;

class ErrorReply {
  readonly status: number;
  readonly body: object;

  constructor(code: ErrorCode, details: ErrorDetails) {
    this.status = ERROR_STATUSES[code];
    this.body = { error: { code, message: code, ...details } };
  }
}

export function createErrorResponse(code: ErrorCode, details: ErrorDetails = {}): object {
  return new ErrorReply(code, details);
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

/** Answers the app's requests from `responses`, with 404 for any other route, and records them. */
export class FakeApi implements Transport {
  readonly responses: Responses;
  readonly socketMessages: ClientMessage[] = [];
  readonly #requests: RecordedRequest[] = [];
  readonly #clockOffsetMs: number;
  #socketListeners: SocketListeners | null = null;

  constructor(responses: Responses, serverTime: string) {
    this.responses = responses;
    this.#clockOffsetMs = Date.parse(serverTime) - Date.now();
  }

  listRequests(route: string) {
    return this.#requests.filter((request) => request.route === route);
  }

  sendEvent(event: ServerEvent) {
    this.#socketListeners?.onMessage(JSON.stringify(event));
  }

  fetch: Transport['fetch'] = async (input) => {
    const request = input as Request;
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recordedRequest: RecordedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: isJson ? await request.json() : null,
      idempotencyKey: request.headers.get(IDEMPOTENCY_KEY_HEADER),
    };
    this.#requests.push(recordedRequest);

    const { [recordedRequest.route]: response = createErrorResponse('not_found') } = this.responses;
    const result =
      typeof response === 'function' ? await (response as Responder)(recordedRequest) : response;
    const headers = {
      'Content-Type': 'application/json',
      [SERVER_TIME_HEADER]: this.#getServerTime(),
    };
    if (result instanceof ErrorReply) {
      return new Response(JSON.stringify(result.body), { status: result.status, headers });
    }
    return result === null
      ? new Response(null, { status: 204, headers })
      : new Response(JSON.stringify(result), { headers });
  };

  /** Reports half of the bytes as sent until the response. */
  sendUpload: Transport['sendUpload'] = (request, { onProgress }) => {
    onProgress(0.5);
    return this.fetch(request);
  };

  openSocket: Transport['openSocket'] = (_url, _protocols, listeners) => {
    this.#socketListeners = listeners;
    void Promise.resolve().then(() =>
      this.sendEvent({ type: 'heartbeat', serverTime: this.#getServerTime() }),
    );
    return {
      send: (data) => {
        const message = JSON.parse(data) as ClientMessage;
        this.socketMessages.push(message);
        if (message.requestId !== undefined) {
          this.sendEvent({ type: 'ack', requestId: message.requestId });
        }
      },
      close: () => listeners.onClose(NORMAL_CLOSE_CODE),
    };
  };

  #getServerTime() {
    return new Date(Date.now() + this.#clockOffsetMs).toISOString();
  }
}

import {
  type ErrorCode,
  type ErrorDetails,
  type ErrorResponse,
  IDEMPOTENCY_KEY_HEADER,
} from '@mobility/domain';
import ky, { type Options } from 'ky';

export class ApiClientError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(status: number, { code, message, ...details }: ErrorResponse['error']) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export interface WriteOptions {
  idempotencyKey?: string;
}

/** An HTTP client that does not retry. An error response rejects with an ApiClientError. */
export class ApiClient {
  readonly serverUrl: string;
  readonly token: string;

  constructor(serverUrl: string, token = '') {
    this.serverUrl = serverUrl;
    this.token = token;
  }

  /** Returns the response, whatever its status. */
  sendRequest(path: string, options: Options = {}): Promise<Response> {
    const headers = this.token ? { Authorization: `Bearer ${this.token}` } : {};
    return ky.create({
      baseUrl: this.serverUrl,
      headers,
      retry: 0,
      timeout: false,
      throwHttpErrors: false,
    })(path, options);
  }

  get<Result>(path: string, searchParams?: Options['searchParams']) {
    return this.#requestJson<Result>(path, { searchParams });
  }

  post<Result>(path: string, body?: unknown, options?: WriteOptions) {
    return this.#sendWrite<Result>('POST', path, body, options);
  }

  put<Result>(path: string, body?: unknown, options?: WriteOptions) {
    return this.#sendWrite<Result>('PUT', path, body, options);
  }

  patch<Result>(path: string, body?: unknown, options?: WriteOptions) {
    return this.#sendWrite<Result>('PATCH', path, body, options);
  }

  delete<Result>(path: string, options?: WriteOptions) {
    return this.#sendWrite<Result>('DELETE', path, undefined, options);
  }

  /** Sends a Uint8Array as it is, and any other body as JSON. */
  #sendWrite<Result>(
    method: string,
    path: string,
    body: unknown,
    { idempotencyKey }: WriteOptions = {},
  ) {
    const payload = body instanceof Uint8Array ? { body: new Uint8Array(body) } : { json: body };
    return this.#requestJson<Result>(path, {
      method,
      ...payload,
      headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
    });
  }

  /** Resolves to null for a 204 response. */
  async #requestJson<Result>(path: string, options: Options): Promise<Result> {
    const response = await this.sendRequest(path, options);
    const body = response.status === 204 ? null : await response.json();
    if (!response.ok) {
      throw new ApiClientError(response.status, (body as ErrorResponse).error);
    }
    return body as Result;
  }
}

import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '@mobility/domain';
import { isEqual } from 'es-toolkit';
import ky, { type KyInstance } from 'ky';
import type { Adapters } from '../adapters/adapters.ts';
import type { NetworkAdapter, Upload } from '../adapters/network/network-adapter.ts';
import { createRequestError, isRetryableError, type RequestError } from './request-error.ts';

const REQUEST_TIMEOUT_MS = 10_000;
/** Enough for a 500 KB photo at 70 kbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;
const RETRY_LIMIT = 2;

export interface ApiRequest {
  path: string;
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  searchParams?: Record<string, string | number | undefined>;
  json?: object;
  upload?: Upload;
  /** For a write that is stored and repeated after a restart. Other writes get a key by default. */
  idempotencyKey?: string;
}

export interface RequestContext {
  token: string | null;
  onServerTime: (serverTime: string) => void;
  onRetry: (error: RequestError) => void;
}

export type RequestResult = { data: unknown; error?: undefined } | { error: RequestError };

export class HttpClient {
  readonly #ky: KyInstance;
  readonly #network: NetworkAdapter;
  readonly #createUuid: () => string;
  /** By path: the latest write whose outcome is unknown. */
  readonly #unresolvedWrites = new Map<string, { request: ApiRequest; idempotencyKey: string }>();

  constructor({ serverUrl, network, createUuid }: Adapters) {
    this.#network = network;
    this.#createUuid = createUuid;
    this.#ky = ky.create({
      prefix: serverUrl,
      retry: {
        limit: RETRY_LIMIT,
        methods: ['get', 'post', 'put', 'patch', 'delete'],
        jitter: true,
        shouldRetry: ({ error }) => isRetryableError(createRequestError(error)),
      },
    });
  }

  /** If the user repeats a write whose outcome is unknown, the repeat has the same idempotency key. */
  async sendWrite(request: ApiRequest, context: RequestContext): Promise<RequestResult> {
    const unresolvedWrite = this.#unresolvedWrites.get(request.path);
    const repeatedKey = isEqual(unresolvedWrite?.request, request)
      ? unresolvedWrite?.idempotencyKey
      : undefined;
    const idempotencyKey = request.idempotencyKey ?? repeatedKey ?? this.#createUuid();

    this.#unresolvedWrites.set(request.path, { request, idempotencyKey });
    const result = await this.sendRequest({ ...request, idempotencyKey }, context);
    if (!result.error || !isRetryableError(result.error)) {
      this.#unresolvedWrites.delete(request.path);
    }
    return result;
  }

  async sendRequest(
    { path, idempotencyKey, upload, ...options }: ApiRequest,
    { token, onServerTime, onRetry }: RequestContext,
  ): Promise<RequestResult> {
    // An `afterResponse` hook would clone the response, which makes Expo stream it through JavaScript.
    const fetchWithServerTime: typeof fetch = async (input, init) => {
      const response = await (upload
        ? this.#network.sendUpload(input as Request, upload)
        : this.#network.fetch(input, init));
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) {
        onServerTime(serverTime);
      }
      return response;
    };

    // ky reads an object that this hook returns as new request options, so it must return nothing.
    function reportRetry({ error }: { error: unknown }): void {
      onRetry(createRequestError(error));
    }

    try {
      const responseText = await this.#ky(path, {
        ...options,
        timeout: upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
        },
        fetch: fetchWithServerTime,
        hooks: { beforeRetry: [reportRetry] },
      }).text();
      return { data: responseText === '' ? null : JSON.parse(responseText) };
    } catch (error) {
      return { error: createRequestError(error) };
    }
  }
}

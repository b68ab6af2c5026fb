import { IDEMPOTENCY_KEY_HEADER } from '@mobility/domain';
import ky, { isHTTPError, type KyInstance, type Options } from 'ky';
import { isMatching, P } from 'ts-pattern';

const REQUEST_TIMEOUT_MS = 120_000;

/** Every write carries an idempotency key, so every method can be retried. */
const RETRY_OPTIONS = {
  limit: 3,
  methods: ['get', 'post', 'put', 'patch', 'delete'],
  statusCodes: [500, 502, 503, 504],
  retryOnTimeout: true,
} satisfies Options['retry'];

interface ClientSettings {
  serverUrl: string;
  token: string;
  idempotencyKey: string;
}

function getApiError(error: unknown): { code: string; message: string } | null {
  const pattern = { error: { code: P.string, message: P.string } };
  return isHTTPError(error) && isMatching(pattern, error.data) ? error.data.error : null;
}

function getRootCauseMessage(error: unknown): string {
  if (error instanceof AggregateError) {
    return getRootCauseMessage(error.errors[0]);
  }
  if (error instanceof Error) {
    return error.cause ? getRootCauseMessage(error.cause) : error.message;
  }
  return String(error);
}

/** Serves one command, which sends at most one write. Paths are relative to `/operator`. */
export class OperatorClient {
  readonly #settings: ClientSettings;
  readonly #httpClient: KyInstance;

  constructor(settings: ClientSettings) {
    this.#settings = settings;
    this.#httpClient = ky.create({
      prefix: `${settings.serverUrl.replace(/\/$/, '')}/operator`,
      headers: {
        Authorization: `Bearer ${settings.token}`,
        [IDEMPOTENCY_KEY_HEADER]: settings.idempotencyKey,
      },
      retry: RETRY_OPTIONS,
      timeout: REQUEST_TIMEOUT_MS,
      // A followed redirect would turn a POST into a GET.
      redirect: 'manual',
    });
  }

  get<Result>(path: string, searchParams?: Options['searchParams']): Promise<Result> {
    return this.#requestJson(path, { method: 'get', searchParams });
  }

  post<Result>(path: string, json?: object): Promise<Result> {
    return this.#requestJson(path, { method: 'post', json });
  }

  put<Result>(path: string, json: object): Promise<Result> {
    return this.#requestJson(path, { method: 'put', json });
  }

  patch<Result>(path: string, json: object): Promise<Result> {
    return this.#requestJson(path, { method: 'patch', json });
  }

  async delete(path: string): Promise<void> {
    await this.#requestBytes(path, { method: 'delete' });
  }

  uploadFile<Result>(path: string, content: Uint8Array<ArrayBuffer>): Promise<Result> {
    return this.#requestJson(path, { method: 'put', body: content });
  }

  downloadFile(path: string): Promise<Buffer> {
    return this.#requestBytes(path, { method: 'get' });
  }

  async #requestJson<Result>(path: string, options: Options): Promise<Result> {
    const body = await this.#requestBytes(path, options);
    // Account deletion clears the stored responses that refer to the account.
    if (body.length === 0) {
      throw new Error('The write was already applied, and its response is no longer stored');
    }
    return JSON.parse(body.toString()) as Result;
  }

  async #requestBytes(path: string, options: Options): Promise<Buffer> {
    try {
      return Buffer.from(await this.#httpClient(path, options).arrayBuffer());
    } catch (error) {
      throw new Error(this.#describeFailure(error, options.method !== 'get'), { cause: error });
    }
  }

  #describeFailure(error: unknown, isWrite: boolean): string {
    const { serverUrl, idempotencyKey } = this.#settings;
    const apiError = getApiError(error);
    if (apiError?.code === 'unauthenticated') {
      return `${serverUrl} rejected OPERATOR_TOKEN`;
    }
    const cause = apiError
      ? `${apiError.message} [${apiError.code}]`
      : `The request to ${serverUrl} failed (${getRootCauseMessage(error)}). Check the server and OPERATOR_SERVER_URL.`;
    const isRejected = isHTTPError(error) && error.response.status < 500;
    return isWrite && !isRejected
      ? `${cause} To repeat the command without applying it twice, add --idempotency-key ${idempotencyKey}`
      : cause;
  }
}

import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@mobility/domain';
import { ApiClient } from '@mobility/server/test';
import { isEqual, pick } from 'es-toolkit';
import { type RunContext, selectServerUrl, waitForDelay } from './run-context.ts';

const DUPLICATE_PROBABILITY = 0.1;
const DELAY_PROBABILITY = 0.1;
const ABORT_PROBABILITY = 0.05;
const MAX_DELAY_MS = 500;
/** About the duration of a write, so that an abort can precede or follow its commit. */
const MAX_ABORT_DELAY_MS = 30;
const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 200;
/** The statuses of a request that lost a race. */
const CONFLICT_STATUSES = [404, 409];

interface ApiRequest {
  method: 'GET' | 'POST';
  path: string;
  json?: object;
  headers?: Record<string, string>;
}

interface ApiResponse {
  status: number;
  body: { id?: string; version?: number } | null;
}

type Outcome<Body> = { isAcknowledged: true; body: Body } | { isAcknowledged: false };

function isSuccess({ status }: ApiResponse): boolean {
  return status < 300;
}

/** A failed write stores no idempotency key, so one copy of a request can succeed after another failed. */
function createOutcome<Body>(responses: ApiResponse[]): Outcome<Body> {
  const response = responses.find(isSuccess);
  return response
    ? { isAcknowledged: true, body: response.body as Body }
    : { isAcknowledged: false };
}

/** Delays, duplicates and aborts requests, and retries each until its outcome is known. */
export class FaultyClient {
  readonly #context: RunContext;
  readonly #token: string;

  constructor(context: RunContext, token: string) {
    this.#context = context;
    this.#token = token;
  }

  async get<Body>(path: string): Promise<Outcome<Body>> {
    return createOutcome([await this.#sendWithRetries({ method: 'GET', path })]);
  }

  async post<Body>(path: string, json: object): Promise<Outcome<Body>> {
    const { history, random } = this.#context;
    const headers = { [IDEMPOTENCY_KEY_HEADER]: randomUUID() };
    const request: ApiRequest = { method: 'POST', path, json, headers };
    if (!random.drawBoolean(DUPLICATE_PROBABILITY)) {
      return createOutcome([await this.#sendWithRetries(request)]);
    }

    history.countEvent('Duplicated requests');
    const responses = await Promise.all([
      this.#sendWithRetries(request),
      this.#sendWithRetries(request),
    ]);
    const [firstResult, secondResult] = responses.map(
      ({ body }) => body && pick(body, ['id', 'version']),
    );
    if (responses.every(isSuccess) && !isEqual(firstResult, secondResult)) {
      history.violations.push(`POST ${path} was applied twice with one idempotency key`);
    }
    return createOutcome(responses);
  }

  async #sendWithRetries(request: ApiRequest): Promise<ApiResponse> {
    const { history } = this.#context;
    for (;;) {
      const response = await this.#sendOnce(request).catch(() => null);
      if (response && response.status !== 503) {
        if (!isSuccess(response) && !CONFLICT_STATUSES.includes(response.status)) {
          history.violations.push(
            `${request.method} ${request.path} returned ${JSON.stringify(response)}`,
          );
        }
        return response;
      }
      history.countEvent('Retried requests');
      await waitForDelay(this.#context, RETRY_DELAY_MS);
    }
  }

  async #sendOnce({ path, ...options }: ApiRequest): Promise<ApiResponse> {
    const { history, random } = this.#context;
    if (random.drawBoolean(DELAY_PROBABILITY)) {
      history.countEvent('Delayed requests');
      await waitForDelay(this.#context, random.drawInteger(MAX_DELAY_MS));
    }
    const client = new ApiClient(await selectServerUrl(this.#context), this.#token);
    const timeoutMs = random.drawBoolean(ABORT_PROBABILITY)
      ? random.drawInteger(MAX_ABORT_DELAY_MS)
      : REQUEST_TIMEOUT_MS;
    history.countEvent('Requests');
    const response = await client.sendRequest(path, { ...options, timeout: timeoutMs });
    const body = response.status === 204 ? null : ((await response.json()) as ApiResponse['body']);
    return { status: response.status, body };
  }
}

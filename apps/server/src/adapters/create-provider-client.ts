import type Joi from 'joi';
import ky, {
  isHTTPError,
  isResponseSizeError,
  isTimeoutError,
  type Options,
  SchemaValidationError,
} from 'ky';
import { ProviderError, type ProviderFailure } from './provider-error.ts';

const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;

export interface ProviderSettings {
  baseUrl: string;
  apiKey: string;
  timeoutMs: number;
}

interface ProviderClient {
  /** Rejects with a `ProviderError`. Fields of `schema` are required unless marked optional. */
  requestJson<Body>(path: string, schema: Joi.ObjectSchema<Body>, options: Options): Promise<Body>;
}

function classifyFailure(error: unknown, { signal }: Options): ProviderFailure {
  if (signal?.aborted) {
    const isTimeout =
      signal.reason instanceof DOMException && signal.reason.name === 'TimeoutError';
    return { reason: isTimeout ? 'timeout' : 'aborted' };
  }
  if (isTimeoutError(error)) {
    return { reason: 'timeout' };
  }
  if (isHTTPError(error)) {
    return { reason: 'rejected', status: error.response.status };
  }
  const isMalformed =
    error instanceof SyntaxError ||
    error instanceof SchemaValidationError ||
    isResponseSizeError(error);
  return { reason: isMalformed ? 'malformed_response' : 'network' };
}

export function createProviderClient(
  provider: string,
  { baseUrl, timeoutMs }: ProviderSettings,
): ProviderClient {
  const httpClient = ky.create({
    prefix: baseUrl,
    timeout: timeoutMs,
    totalTimeout: timeoutMs,
    maxResponseSize: MAX_RESPONSE_BYTES,
    // A user waits for every request, and a repeated request is billed again.
    retry: 0,
    // Following a redirect would send an API key header to another origin.
    redirect: 'manual',
  });

  return {
    async requestJson(path, schema, options) {
      try {
        return await httpClient(path, options).json(
          schema.prefs({ presence: 'required', allowUnknown: true }),
        );
      } catch (error) {
        throw new ProviderError(provider, classifyFailure(error, options));
      }
    },
  };
}

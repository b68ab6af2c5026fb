import { formatFields } from './format-fields.ts';

type ProviderFailureReason = 'aborted' | 'timeout' | 'network' | 'rejected' | 'malformed_response';

export interface ProviderFailure {
  reason: ProviderFailureReason;
  /** The HTTP status or SMTP reply code. */
  status?: number;
  /** A constant of the provider or its library, such as `EAUTH`. */
  code?: string;
}

/**
 * Replaces the error of a provider's client library. It has no `cause`, because the original error
 * holds the request URL with its API key, the recipient or the response body.
 */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';
  readonly failure: ProviderFailure;

  constructor(provider: string, failure: ProviderFailure) {
    super(`Request failed: ${formatFields({ provider, ...failure })}`);
    this.failure = failure;
  }
}

import type { ProviderResponse } from './start-http-provider.ts';

/** For a test in which the provider responds. */
export const LONG_TIMEOUT_MS = 30_000;
/** For a test in which the provider never responds. */
export const SHORT_TIMEOUT_MS = 100;

interface HttpFailureCase {
  name: string;
  response: ProviderResponse;
  timeoutMs?: number;
  /** The end of the `ProviderError` message. */
  expectedFields: string;
}

function createStatusCase(status: number): HttpFailureCase {
  return {
    name: `status ${status}`,
    response: { status, body: { errors: ['Rejected key=secret-key for phone=99112233'] } },
    expectedFields: `reason=rejected status=${status}`,
  };
}

/** The failures that every HTTP adapter must handle. */
export const HTTP_FAILURE_CASES: HttpFailureCase[] = [
  ...[400, 403, 429, 500].map(createStatusCase),
  { name: 'an empty body', response: { body: '' }, expectedFields: 'reason=malformed_response' },
  {
    name: 'an HTML body',
    response: { body: '<html>key=secret-key</html>' },
    expectedFields: 'reason=malformed_response',
  },
  {
    name: 'JSON of another shape',
    response: { body: ['secret-key'] },
    expectedFields: 'reason=malformed_response',
  },
  { name: 'a reset connection', response: 'connection_reset', expectedFields: 'reason=network' },
  {
    name: 'a header timeout',
    response: 'no_response',
    timeoutMs: SHORT_TIMEOUT_MS,
    expectedFields: 'reason=timeout',
  },
  {
    name: 'a body timeout',
    response: 'incomplete_body',
    timeoutMs: SHORT_TIMEOUT_MS,
    expectedFields: 'reason=timeout',
  },
];

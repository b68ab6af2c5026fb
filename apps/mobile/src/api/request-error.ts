import {
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorDetails,
  type ErrorResponse,
} from '@mobility/domain';
import { isHTTPError, isTimeoutError } from 'ky';

export interface RequestError extends ErrorDetails {
  code: ErrorCode | 'network' | 'timeout';
}

const RETRYABLE_CODES: RequestError['code'][] = [
  'network',
  'timeout',
  'internal_error',
  'server_unavailable',
];

/** Converts a ky error. A response without a known code, as a proxy sends, is a server failure. */
export function createRequestError(error: unknown): RequestError {
  if (!isHTTPError(error)) {
    return { code: isTimeoutError(error) ? 'timeout' : 'network' };
  }
  const serverError = (error.data as Partial<ErrorResponse> | undefined)?.error;
  return serverError && serverError.code in ERROR_STATUSES
    ? serverError
    : { code: 'server_unavailable' };
}

/** Narrows the `error` of a query or mutation result, or the rejection of `unwrap()`. */
export function toRequestError(error: unknown): RequestError {
  const code = (error as Partial<RequestError> | undefined)?.code;
  const isRequestError =
    code !== undefined && (code in ERROR_STATUSES || RETRYABLE_CODES.includes(code));
  return isRequestError ? (error as RequestError) : { code: 'internal_error' };
}

/** After such an error the server may or may not have applied the write. */
export function isRetryableError(error: RequestError): boolean {
  return RETRYABLE_CODES.includes(error.code);
}

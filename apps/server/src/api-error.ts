import { ERROR_STATUSES, type ErrorCode, type ErrorDetails } from '@mobility/domain';

/** An expected failure that the caller receives as `{error: {code, message}}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}

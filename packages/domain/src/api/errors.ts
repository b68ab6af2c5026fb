/** The HTTP status of each error code. The app translates the code and never shows the message. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  validation_failed: 400,
  code_incorrect: 400,
  code_expired: 400,
  unauthenticated: 401,
  forbidden: 403,
  profile_incomplete: 403,
  driver_not_approved: 403,
  not_found: 404,
  method_not_allowed: 405,
  active_order_exists: 409,
  cancel_fee_changed: 409,
  claim_overlaps: 409,
  driver_already_registered: 409,
  estimate_expired: 409,
  estimate_used: 409,
  invalid_order_state: 409,
  no_show_too_early: 409,
  offer_unavailable: 409,
  order_already_rated: 409,
  order_cancelled: 409,
  start_too_early: 409,
  payload_too_large: 413,
  invalid_photo: 415,
  idempotency_key_reused: 422,
  outside_service_area: 422,
  points_too_close: 422,
  rental_too_long: 422,
  rental_too_short: 422,
  schedule_too_late: 422,
  schedule_too_soon: 422,
  service_unavailable: 422,
  trip_too_long: 422,
  vehicle_too_small: 422,
  rate_limited: 429,
  too_many_attempts: 429,
  internal_error: 500,
  provider_unavailable: 503,
  server_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorDetails {
  /** Dot-separated path of the rejected request field. */
  field?: string;
  /** With `rate_limited`, and with status 503 if the delay is known. */
  retryAfterSeconds?: number;
  /** With `cancel_fee_changed`: the fee in MNT that the customer must confirm. */
  cancelFee?: number;
}

export interface ErrorResponse {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}

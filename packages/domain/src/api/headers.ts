/** Every HTTP response carries the server's ISO 8601 time in this header. */
export const SERVER_TIME_HEADER = 'X-Server-Time';
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

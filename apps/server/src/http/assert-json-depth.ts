import { ApiError } from '../api-error.ts';

const MAX_JSON_DEPTH = 10;

/** Validation and serialization recurse, so a deeply nested value would overflow the stack. */
export function assertJsonDepth(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth > MAX_JSON_DEPTH) {
    throw new ApiError('malformed_request', `JSON nesting exceeds ${MAX_JSON_DEPTH} levels`);
  }
  for (const child of Object.values(value)) {
    assertJsonDepth(child, depth + 1);
  }
}

import { type } from 'arktype';

/** Returns the error summary of a schema's `result`, or null if the input was valid. */
export function getValidationMessage(result: unknown): string | null {
  return result instanceof type.errors ? result.summary : null;
}

import type Joi from 'joi';
import { ApiError } from '../../api-error.ts';

const MAX_MESSAGE_LENGTH = 300;

function describeFailure({ message, context }: Joi.ValidationErrorItem): string {
  const value: unknown = context?.value;
  const isScalar = typeof value === 'string' || typeof value === 'number';
  return isScalar ? `${message} (was ${JSON.stringify(value)})` : message;
}

/**
 * Returns the schema's output, or throws `validation_failed` with the first invalid field.
 * `messagePrefix` names the part of a file, such as `Row 12`.
 */
export function validateInput<Output>(
  input: unknown,
  schema: Joi.Schema<Output>,
  messagePrefix?: string,
): Output {
  const result = schema.validate(input, { errors: { wrap: { label: false } } });
  if (!result.error) {
    return result.value;
  }
  const { details } = result.error;
  const cause = details.map(describeFailure).join('; ').slice(0, MAX_MESSAGE_LENGTH);
  throw new ApiError('validation_failed', messagePrefix ? `${messagePrefix}: ${cause}` : cause, {
    field: details[0]?.path.join('.'),
  });
}

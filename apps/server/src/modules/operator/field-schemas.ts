import { phoneSchema } from '@mobility/domain';
import Joi from 'joi';

const MAX_REASON_LENGTH = 300;

/** One trimmed line of text that PostgreSQL can store. */
export const lineSchema = Joi.string()
  .normalize('NFC')
  .trim()
  .replace(/\s+/g, ' ')
  .pattern(/[\p{Control}\p{Surrogate}]/u, { invert: true })
  .message('{#label} must not contain control characters');

export const reasonSchema = lineSchema.max(MAX_REASON_LENGTH).empty(Joi.valid('', null));

export const slugSchema = Joi.string()
  .max(40)
  .pattern(/^[a-z\d]+(?:-[a-z\d]+)*$/)
  .message('{#label} must consist of lowercase Latin letters, digits and hyphens');

/** Accepts the spellings that sign-in accepts, and outputs the eight local digits. */
export const phoneNumberSchema = Joi.string().custom((input: string, helpers) => {
  const phone = phoneSchema(input);
  return typeof phone === 'string'
    ? phone
    : helpers.message({ custom: '{#label} must be a Mongolian mobile number of 8 digits' });
});

/** A non-zero amount of whole MNT between `-maxAmount` and `maxAmount`. */
export function createSignedAmountSchema(maxAmount: number): Joi.NumberSchema {
  return Joi.number()
    .integer()
    .min(-maxAmount)
    .max(maxAmount)
    .invalid(0)
    .messages({ 'any.invalid': '{#label} must not be zero' });
}

import { type } from 'arktype';
import { removeSeparators } from './text.ts';

export const COUNTRY_CALLING_CODE = '+976';

/** Removes separators and the country code. `97612345` is a local number and stays whole. */
export function normalizePhone(input: string): string {
  return removeSeparators(input).replace(/^(?:\+|00)?976(?=\d{8}$)/, '');
}

/** Outputs the eight local digits. */
export const phoneSchema = type('string')
  .pipe(normalizePhone)
  .narrow(
    (phone, context) =>
      /^[5-9]\d{7}$/.test(phone) ||
      context.reject({ expected: 'a Mongolian mobile number of 8 digits', actual: '' }),
  );

/** Formats eight local digits as `9911 2233`. */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 4)} ${phone.slice(4)}`.trim();
}

import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { formatPhone, phoneSchema } from './phone.ts';

describe('phoneSchema', () => {
  it.each([
    '99112233',
    '9911-2233',
    '9911–2233',
    '9911−2233',
    ' 99 11 22 33 ',
    '+976 9911 2233',
    '(+976) 9911.2233',
    '97699112233',
    '0097699112233',
    '９９１１２２３３',
  ])('normalizes "%s"', (input) => {
    expect(phoneSchema.assert(input)).toBe('99112233');
  });

  it('removes the invisible marks of a number pasted from the contacts app', () => {
    expect(phoneSchema.assert('\u202A+976\u00A09911\u20112233\u202C')).toBe('99112233');
  });

  it.each(['97612345', '+976 9761 2345'])('keeps the local prefix 976 of "%s"', (input) => {
    expect(phoneSchema.assert(input)).toBe('97612345');
  });

  it.each(['', '9911223', '991122334', '11223344', '9911223a', '+97612345', '+7 999 112 2233'])(
    'rejects "%s" without repeating it in the message',
    (input) => {
      expect(getValidationMessage(phoneSchema(input))).toBe(
        'must be a Mongolian mobile number of 8 digits',
      );
    },
  );
});

describe('formatPhone', () => {
  it.each([
    ['99112233', '9911 2233'],
    ['991', '991'],
  ])('formats %s as "%s"', (phone, expectedText) => {
    expect(formatPhone(phone)).toBe(expectedText);
  });
});

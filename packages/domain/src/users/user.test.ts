import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { completeProfileSchema, emailSchema, updateProfileSchema } from './user.ts';

describe('emailSchema', () => {
  it.each([
    ['saraa@example.mn ', 'saraa@example.mn'],
    ['\u200Esaraa@example.mn', 'saraa@example.mn'],
    ['bat.erdene+taxi@mail.example.com', 'bat.erdene+taxi@mail.example.com'],
  ])('accepts "%s"', (input, expectedEmail) => {
    expect(emailSchema.assert(input)).toBe(expectedEmail);
  });

  it.each(['', 'saraa', 'saraa@example', 'sa raa@example.mn', 'a@example.mn\nb@example.mn'])(
    'rejects %j',
    (input) => {
      expect(getValidationMessage(emailSchema(input))).toContain('must be an email address');
    },
  );
});

describe('completeProfileSchema', () => {
  it.each([
    ['name must be non-empty', { name: '  ', language: 'mn' }],
    ['name must be at most 60 characters', { name: 'ө'.repeat(61), language: 'mn' }],
    ['language must be "en" or "mn"', { name: 'Сараа', language: 'ru' }],
  ])('reports that %s', (expectedMessage, request) => {
    expect(getValidationMessage(completeProfileSchema(request))).toBe(expectedMessage);
  });
});

describe('updateProfileSchema', () => {
  it('accepts null to clear the email address', () => {
    expect(updateProfileSchema.assert({ email: null })).toEqual({ email: null });
  });

  it('drops fields that only the server may set', () => {
    const request = { name: 'Saraa', bonusBalance: 1_000_000, role: 'driver' };

    expect(updateProfileSchema.assert(request)).toEqual({ name: 'Saraa' });
  });
});

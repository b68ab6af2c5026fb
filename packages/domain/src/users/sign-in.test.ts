import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { verifyCodeSchema } from './sign-in.ts';

describe('verifyCodeSchema', () => {
  it.each(['012345', '012 345', ' 012-345 '])('normalizes the code "%s"', (code) => {
    expect(verifyCodeSchema.assert({ phone: '99112233', code }).code).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('rejects the code "%s"', (code) => {
    expect(getValidationMessage(verifyCodeSchema({ phone: '99112233', code }))).toMatch(
      /^code must/,
    );
  });
});

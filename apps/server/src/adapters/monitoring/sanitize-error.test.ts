import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { ProviderError } from '../provider-error.ts';
import { sanitizeError } from './sanitize-error.ts';

it.each([
  ['a phone number', 'Unknown phone=99112233', 'Unknown [redacted]'],
  ['a formatted phone number', 'Unknown 9911 2233', 'Unknown [redacted] [redacted]'],
  ['a sign-in code', 'Wrong code 482913', 'Wrong code [redacted]'],
  ['a coordinate', 'No zone at lat=47.9188', 'No zone at [redacted]'],
  ['a mail address', 'Rejected <bat@example.com>', 'Rejected [redacted]'],
  ['a URL', 'GET https://example.com/?apikey=abc failed', 'GET [redacted] failed'],
  ['a push token', 'Unknown ExponentPushToken[abc]', 'Unknown [redacted]'],
  [
    'a token without digits',
    'Bearer qwErtyUiopAsdfg-hjKlzxCvbnmQwe-rtyUiopAsdfg',
    'Bearer [redacted]',
  ],
  ['a key in UUID format', 'Bad apikey=0b9f6f0e-52c4-4a3f-9d53-7d1f0c2a8e11', 'Bad [redacted]'],
  ['Cyrillic text', 'No route to Зайсан', 'No route to [redacted]'],
  ['quoted text', `Invalid label "Bat's "blue" house" in body`, 'Invalid label [redacted] in body'],
])('redacts %s', (_name, message, expectedMessage) => {
  expect(sanitizeError(new Error(message)).message).toBe(expectedMessage);
});

it.each([
  'Connection terminated unexpectedly',
  'order.getFare is not a function',
  'Cannot apply action=start to orderId=0b9f6f0e-52c4-4a3f-9d53-7d1f0c2a8e11 in state=in_progress',
  'Mail delivery failed (attemptCount=3).',
])('keeps the message %j', (message) => {
  expect(sanitizeError(new Error(message)).message).toBe(message);
});

it('keeps the fields of a provider error', () => {
  const error = new ProviderError('callpro', { reason: 'rejected', status: 402 });

  expect(String(sanitizeError(error))).toBe(
    'ProviderError: Request failed: provider=callpro reason=rejected status=402',
  );
});

it('adds the code of a system error that has no message', () => {
  const error = Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' });

  expect(sanitizeError(error).message).toBe('code=ECONNREFUSED');
});

it('keeps the stack frames of the original error', () => {
  const error = new TypeError('Failed');

  expect(sanitizeError(error).stack).toBe(error.stack);
});

it.each([
  ['a property', Object.assign(new Error('Failed'), { detail: '99112233' })],
  ['a cause', new Error('Failed', { cause: new Error('Unknown 99112233') })],
  ['a message line in the format of a stack frame', new Error('Failed\n    at 99112233')],
  ['a thrown object', { phone: '99112233' }],
])('removes a value in %s', (_name, error) => {
  expect(inspect(sanitizeError(error))).not.toContain('99112233');
});

it('truncates a cyclic chain of causes', () => {
  const error = new Error('Failed');
  error.cause = error;

  expect(sanitizeError(error)).not.toHaveProperty('cause.cause.cause.cause');
});

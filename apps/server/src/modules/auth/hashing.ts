import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** Keyed, because phone numbers, codes and addresses have few enough values to enumerate. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

/** Includes `phone`, so that equal codes of two numbers have different hashes. */
export function hashSignInCode(secret: string, phone: string, code: string): string {
  return hashWithSecret(secret, `${phone}:${code}`);
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Compares in constant time. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

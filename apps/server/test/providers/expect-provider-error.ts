import { expect } from 'vitest';

/** Asserts the whole message and the absence of a cause, so that no request value can remain. */
export async function expectProviderError(result: Promise<unknown>, expectedFields: string) {
  await expect(result).rejects.toMatchObject({
    name: 'ProviderError',
    message: `Request failed: ${expectedFields}`,
  });
  await expect(result).rejects.not.toHaveProperty('cause');
}

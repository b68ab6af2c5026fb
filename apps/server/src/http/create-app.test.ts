import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';

describe('HTTP responses', () => {
  it.each(['/health', '/orders', '/unknown'])('carry the server time for %s', async (path) => {
    const server = await createTestServer();

    const response = await server.anonymous.sendRequest(path);

    expect(response.headers.get('X-Server-Time')).toBe('2027-01-08T04:00:00.000Z');
  });

  it('report an unknown path as not_found', async () => {
    const server = await createTestServer();

    await expect(server.anonymous.get('/unknown')).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  it('report an unsupported method as method_not_allowed', async () => {
    const server = await createTestServer();

    await expect(server.anonymous.delete('/health')).rejects.toMatchObject({
      status: 405,
      code: 'method_not_allowed',
    });
  });
});

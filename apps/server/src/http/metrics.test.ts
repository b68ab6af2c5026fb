import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import { ApiClient } from '../../test/index.ts';

describe('GET /metrics', () => {
  it('labels an unauthenticated request with its route pattern', async () => {
    const server = await createTestServer();
    const monitor = new ApiClient(server.url, server.context.config.metricsToken);
    await server.anonymous.sendRequest('/orders/1');

    const response = await monitor.sendRequest('/metrics');

    expect(await response.text()).toContain('route="/orders/:id",status="401"');
  });
});

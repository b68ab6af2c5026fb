import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { createSupportRequest } from '../../../../test/factories/operator.ts';

describe('support requests', () => {
  it('lists an open request with the phone number of its author', async () => {
    const server = await createTestServer();
    const { id, customer, order } = await createSupportRequest(server, 'I left my gloves');

    expect(await server.operator.get('/operator/support-requests')).toMatchObject({
      items: [{ id, orderId: order.id, phone: customer.phone, message: 'I left my gloves' }],
    });
  });

  it('moves a closed request to the closed list', async () => {
    const server = await createTestServer();
    const { id } = await createSupportRequest(server);

    await server.operator.post(`/operator/support-requests/${id}/close`);

    expect(await server.operator.get('/operator/support-requests')).toMatchObject({ items: [] });
    expect(await server.operator.get('/operator/support-requests?status=closed')).toMatchObject({
      items: [{ id }],
    });
  });
});

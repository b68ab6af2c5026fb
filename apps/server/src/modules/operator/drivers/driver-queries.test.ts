import type { Page } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { createDriver, createPendingDriver } from '../../../../test/index.ts';

describe('driver list', () => {
  it('filters by status', async () => {
    const server = await createTestServer();
    await createDriver(server);
    await createPendingDriver(server, { name: 'Дорж', phone: '99112233' });

    const page = await server.operator.get('/operator/drivers', { status: 'pending' });

    expect(page).toMatchObject({ items: [{ name: 'Дорж', phone: '99112233' }] });
  });

  it('continues with the older driver on the next page', async () => {
    const server = await createTestServer();
    const olderDriver = await createPendingDriver(server);
    await createPendingDriver(server);
    const { nextCursor } = await server.operator.get<Page<unknown>>('/operator/drivers?limit=1');

    const page = await server.operator.get('/operator/drivers', { cursor: String(nextCursor) });

    expect(page).toMatchObject({ items: [{ userId: olderDriver.id }], nextCursor: null });
  });

  it('returns one registration by id', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    const registration = await server.operator.get(`/operator/drivers/${driver.id}`);

    expect(registration).toMatchObject({ name: 'Бат-Эрдэнэ', licenceNo: '1234567', owedAmount: 0 });
  });
});

import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { grantBonus, listAuditEntries } from '../../../../test/factories/operator.ts';
import { createCustomer } from '../../../../test/index.ts';

describe('bonus grant', () => {
  it.each([
    ['9911-2233', '99112233'],
    ['+976 9911 2233', '99112233'],
    ['97612345', '97612345'],
  ])('credits the account of %s', async (typedPhone, phone) => {
    const server = await createTestServer();
    const customer = await createCustomer(server, { phone });

    await grantBonus(server, typedPhone, 5000);

    expect(await customer.getWallet()).toMatchObject({ bonusBalance: 15_000 });
  });

  it('deducts a negative amount', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    await grantBonus(server, customer.phone, -10_000);

    expect(await customer.getWallet()).toMatchObject({ bonusBalance: 0 });
  });

  it('rejects a deduction above the balance', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    await expect(grantBonus(server, customer.phone, -10_001)).rejects.toMatchObject({
      status: 400,
    });
  });

  it('returns 404 for a number without an account', async () => {
    const server = await createTestServer();

    await expect(grantBonus(server, '99112233', 5000)).rejects.toMatchObject({ status: 404 });
  });

  it('identifies the customer in the audit log by id only', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    await grantBonus(server, customer.phone, 5000);

    expect(await listAuditEntries(server, { subjectId: customer.id })).toEqual([
      {
        id: expect.any(String),
        action: 'grantBonus',
        subjectId: customer.id,
        details: { amount: 5000 },
        createdAt: '2027-01-08T04:00:00.000Z',
      },
    ]);
  });
});

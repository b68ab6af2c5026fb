import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createCustomer, createPendingDriver, signIn } from '../../../test/index.ts';

const PROFILE = { name: 'Сараа', language: 'mn' };

describe('GET /profile', () => {
  it('returns an incomplete profile without a bonus after the first sign-in', async () => {
    const user = await signIn(await createTestServer());

    expect(await user.get('/profile')).toMatchObject({ isProfileComplete: false, bonusBalance: 0 });
  });

  it('returns the driver role after a registration', async () => {
    const driver = await createPendingDriver(await createTestServer());

    expect(await driver.get('/profile')).toMatchObject({ role: 'driver' });
  });
});

describe('POST /profile/complete', () => {
  it('saves the profile', async () => {
    const user = await signIn(await createTestServer());

    expect(await user.post('/profile/complete', PROFILE)).toMatchObject({
      ...PROFILE,
      isProfileComplete: true,
    });
  });

  it('grants 10,000₮', async () => {
    const user = await signIn(await createTestServer());

    expect(await user.post('/profile/complete', PROFILE)).toMatchObject({
      signupBonusGranted: true,
      bonusBalance: 10_000,
    });
  });

  it('grants one bonus for concurrent requests', async () => {
    const user = await signIn(await createTestServer());

    await Promise.all(range(8).map(() => user.post('/profile/complete', PROFILE)));

    expect(await user.listBonusTransactions()).toMatchObject([
      { reason: 'signup', amount: 10_000 },
    ]);
  });

  it('rejects a blank name', async () => {
    const user = await signIn(await createTestServer());

    await expect(user.post('/profile/complete', { ...PROFILE, name: '  ' })).rejects.toMatchObject({
      details: { field: 'name' },
    });
  });
});

describe('PATCH /profile', () => {
  it('changes only the given fields', async () => {
    const user = await createCustomer(await createTestServer());

    expect(await user.patch('/profile', { defaultPayment: 'cash' })).toMatchObject({
      name: 'Сараа',
      defaultPayment: 'cash',
    });
  });

  it('removes the email address for null', async () => {
    const user = await createCustomer(await createTestServer());
    await user.patch('/profile', { email: 'saraa@example.com' });

    expect(await user.patch('/profile', { email: null })).toMatchObject({ email: null });
  });

  it('rejects a malformed email address', async () => {
    const user = await createCustomer(await createTestServer());

    await expect(user.patch('/profile', { email: 'saraa' })).rejects.toMatchObject({
      details: { field: 'email' },
    });
  });

  it('ignores a field that the user cannot change', async () => {
    const user = await createCustomer(await createTestServer());

    expect(await user.patch('/profile', { bonusBalance: 999_999 })).toMatchObject({
      bonusBalance: 10_000,
    });
  });
});

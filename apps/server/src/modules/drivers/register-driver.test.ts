import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCustomer,
  createPendingDriver,
  reviewDriver,
  submitRegistration,
  uploadPhoto,
} from '../../../test/index.ts';

describe('POST /driver/registration', () => {
  it('creates a pending, offline driver with a normalized plate', async () => {
    const server = await createTestServer();
    const user = await createCustomer(server);

    await submitRegistration(user, { vehicle: { plate: '1234 өмү' } });

    expect(await user.get('/driver')).toMatchObject({
      status: 'pending',
      online: false,
      services: [],
      vehicle: { plate: '1234 ӨМҮ' },
    });
  });

  it('notifies the operator by mail', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    await server.runJobs();

    expect(server.mailSender.mails).toMatchObject([
      { to: 'operator@example.com', text: expect.stringContaining(driver.id) },
    ]);
  });

  it('returns a rejected driver to pending on resubmission', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);
    await reviewDriver(server, driver.id, { status: 'rejected', reason: 'Blurred photo' });

    expect(await submitRegistration(driver)).toMatchObject({ status: 'pending', reason: null });
  });

  it.each([{ status: 'approved' }, { status: 'suspended', reason: 'Licence expired' }] as const)(
    'rejects a resubmission with status=$status',
    async (review) => {
      const server = await createTestServer();
      const driver = await createPendingDriver(server);
      await reviewDriver(server, driver.id, review);

      await expect(submitRegistration(driver)).rejects.toMatchObject({
        code: 'driver_already_registered',
      });
    },
  );

  it('rejects a photo of another user', async () => {
    const server = await createTestServer();
    const user = await createCustomer(server);
    const photoId = await uploadPhoto(await createCustomer(server));

    await expect(submitRegistration(user, { vehicle: { photoId } })).rejects.toMatchObject({
      details: { field: 'vehicle.photoId' },
    });
  });
});

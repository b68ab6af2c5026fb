import type { Driver } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createCustomer,
  createOfferedOrder,
  submitRegistration,
  uploadPhoto,
  type UserClient,
} from '../../../test/index.ts';

async function getPhotoStatus(viewer: UserClient, photoId: string) {
  return (await viewer.sendRequest(`/photos/${photoId}`)).status;
}

async function getRegistrationPhotoStatuses(viewer: UserClient, driver: UserClient) {
  const { portraitPhotoId, licencePhotoId, vehicle } = await driver.get<Driver>('/driver');
  return {
    portrait: await getPhotoStatus(viewer, portraitPhotoId),
    licence: await getPhotoStatus(viewer, licencePhotoId),
    vehicle: await getPhotoStatus(viewer, vehicle.photoId),
  };
}

describe('GET /photos/:id', () => {
  it('serves a customer only the portrait of their driver', async () => {
    const { customer, driver } = await createAcceptedOrder(await createTestServer());

    expect(await getRegistrationPhotoStatuses(customer, driver)).toEqual({
      portrait: 200,
      licence: 404,
      vehicle: 404,
    });
  });

  it('serves a customer no photo of a driver who has not accepted', async () => {
    const { customer, driver } = await createOfferedOrder(await createTestServer());

    expect(await getRegistrationPhotoStatuses(customer, driver)).toEqual({
      portrait: 404,
      licence: 404,
      vehicle: 404,
    });
  });
});

describe('photo retention', () => {
  it.each([
    { hours: 23, expectedStatus: 200 },
    { hours: 24, expectedStatus: 404 },
  ])(
    'returns $expectedStatus for an unused photo after $hours hours',
    async ({ hours, expectedStatus }) => {
      const server = await createTestServer();
      const user = await createCustomer(server);
      const photoId = await uploadPhoto(user);

      await server.advanceTime({ hours });

      expect(await getPhotoStatus(user, photoId)).toBe(expectedStatus);
    },
  );

  it('keeps the photos of a registration', async () => {
    const server = await createTestServer();
    const user = await createCustomer(server);
    await submitRegistration(user);

    await server.advanceTime({ days: 2 });

    expect(await getRegistrationPhotoStatuses(user, user)).toEqual({
      portrait: 200,
      licence: 200,
      vehicle: 200,
    });
  });
});

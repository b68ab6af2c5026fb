import { randomUUID } from 'node:crypto';
import type { Page, SavedPlace } from '@mobility/domain';
import { NARANTUUL_MARKET } from '@mobility/domain/test';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createCustomer, type UserClient } from '../../../test/index.ts';

function savePlace(user: UserClient, { id = randomUUID(), ...fields }: Partial<SavedPlace> = {}) {
  const place = { kind: 'other', name: 'Market', address: NARANTUUL_MARKET, ...fields };
  return user.put<SavedPlace>(`/places/saved/${id}`, place);
}

async function listPlaces(user: UserClient) {
  return (await user.get<Page<SavedPlace>>('/places/saved')).items;
}

describe('saved places', () => {
  it('stores the entrance note', async () => {
    const user = await createCustomer(await createTestServer());

    await savePlace(user, { address: { ...NARANTUUL_MARKET, entranceNote: '2-р орц' } });

    expect(await listPlaces(user)).toMatchObject([{ address: { entranceNote: '2-р орц' } }]);
  });

  it('lists home and work before other places', async () => {
    const user = await createCustomer(await createTestServer());
    await savePlace(user, { kind: 'other' });
    await savePlace(user, { kind: 'work' });
    await savePlace(user, { kind: 'home' });

    expect(await listPlaces(user)).toMatchObject([
      { kind: 'home' },
      { kind: 'work' },
      { kind: 'other' },
    ]);
  });

  it('updates the place with the same id', async () => {
    const user = await createCustomer(await createTestServer());
    const { id } = await savePlace(user);

    await savePlace(user, { id, name: 'Gym' });

    expect(await listPlaces(user)).toMatchObject([{ id, name: 'Gym' }]);
  });

  it('replaces the previous home', async () => {
    const user = await createCustomer(await createTestServer());
    await savePlace(user, { kind: 'home' });

    const newHome = await savePlace(user, { kind: 'home' });

    expect(await listPlaces(user)).toEqual([newHome]);
  });

  it('deletes a place', async () => {
    const user = await createCustomer(await createTestServer());
    const { id } = await savePlace(user);

    await user.delete(`/places/saved/${id}`);

    expect(await listPlaces(user)).toEqual([]);
  });

  it('keeps a place when another user saves and deletes the same id', async () => {
    const server = await createTestServer();
    const owner = await createCustomer(server);
    const otherUser = await createCustomer(server);
    const place = await savePlace(owner);

    await savePlace(otherUser, { id: place.id, name: 'Gym' });
    await otherUser.delete(`/places/saved/${place.id}`);

    expect(await listPlaces(owner)).toEqual([place]);
  });

  it('stores 20 of 25 concurrently saved places', async () => {
    const user = await createCustomer(await createTestServer());

    await Promise.allSettled(range(25).map(() => savePlace(user)));

    expect(await listPlaces(user)).toHaveLength(20);
  });

  it('allows an update at the count limit', async () => {
    const user = await createCustomer(await createTestServer());
    const { id } = await savePlace(user);
    await Promise.all(range(19).map(() => savePlace(user)));

    expect(await savePlace(user, { id, name: 'Gym' })).toMatchObject({ name: 'Gym' });
  });
});

import { readFile } from 'node:fs/promises';
import { type Catalog, RIDE_CLASSES, type User } from '@mobility/domain';
import {
  type DriverOptions,
  reviewDriver,
  signIn,
  submitRegistration,
  type TestServer,
  type UserClient,
} from '@mobility/server/test';
import { remove } from 'es-toolkit';
import type { City } from '../city/load-city.ts';
import { DRIVER_PROFILES } from './driver-profiles.ts';
import { SimulatedDriver } from './simulated-driver.ts';

/** An approved driver account that the simulation leaves for a person to sign in with. */
export const MANUAL_DRIVER_PHONE = '99002222';

const MANUAL_DRIVER_PROFILE: DriverOptions = {
  name: 'Ганбаатар',
  services: ['taxi', 'delivery', 'rental', 'service'],
  classes: [...RIDE_CLASSES],
  canDriveManual: true,
};

const FIRST_SIMULATED_PHONE = 55_700_001;
const PLATE_NUMBER_STEP = 1373;
const PORTRAIT_FILE = new URL('../../../mobile/assets/portrait.jpg', import.meta.url);

/** Signs the driver in. On the first run, also registers and approves the driver through the API. */
async function prepareDriver(
  server: TestServer,
  phone: string,
  profile: DriverOptions,
): Promise<UserClient> {
  const client = await signIn(server, phone);
  // The preview displays the latest code, which should be one that a person requested.
  remove(server.codeSender.messages, (message) => message.phone === phone);

  const { role } = await client.get<User>('/profile');
  if (role !== 'driver') {
    const { serviceTypes } = await client.get<Catalog>('/catalog');
    const serviceTypeIds = profile.services?.includes('service')
      ? serviceTypes.map(({ id }) => id)
      : [];
    await client.post('/profile/complete', { name: profile.name, language: 'en' });
    await submitRegistration(client, { ...profile, portrait: await readFile(PORTRAIT_FILE) });
    await reviewDriver(server, client.id, { ...profile, serviceTypeIds });
  }
  return client;
}

function getSimulatedProfile(index: number): DriverOptions {
  const profile = DRIVER_PROFILES[index % DRIVER_PROFILES.length];
  const plateNumber = String(((index + 1) * PLATE_NUMBER_STEP) % 10_000).padStart(4, '0');
  return { ...profile, vehicle: { ...profile?.vehicle, plate: `${plateNumber} УБА` } };
}

/** Starts `driverCount` simulated drivers and returns the function that stops them. */
export async function startFleet(
  server: TestServer,
  city: City,
  driverCount: number,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const simulations: Promise<void>[] = [];
  await prepareDriver(server, MANUAL_DRIVER_PHONE, MANUAL_DRIVER_PROFILE);
  for (let index = 0; index < driverCount; index++) {
    const client = await prepareDriver(
      server,
      String(FIRST_SIMULATED_PHONE + index),
      getSimulatedProfile(index),
    );
    simulations.push(
      new SimulatedDriver(client, city, server.context).runSimulation(stopController.signal),
    );
  }

  return async () => {
    stopController.abort();
    await Promise.all(simulations);
  };
}

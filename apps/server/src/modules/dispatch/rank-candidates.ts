import type { Coordinates, TravelTime } from '@mobility/domain';
import { sortBy } from 'es-toolkit';
import { callProvider } from '../../call-provider.ts';
import type { ServerContext } from '../../server-context.ts';
import { createApproximateRoute } from '../routing/approximate-route.ts';
import { getTypicalSpeedKmh, listMeasuredSpeeds } from '../routing/typical-speeds.ts';
import type { NearbyDriver } from './find-nearest-drivers.ts';

const RANKING_TIMEOUT_MS = 500;

export interface Candidate {
  driverId: string;
  /** From the driver to the pickup. */
  travelTime: TravelTime;
}

/** Keeps the order of `drivers` and makes no provider request. */
export async function rankByStraightLine(
  { db, clock }: ServerContext,
  drivers: NearbyDriver[],
  pickup: Coordinates,
): Promise<Candidate[]> {
  if (drivers.length === 0) {
    return [];
  }
  const speedKmh = getTypicalSpeedKmh(await listMeasuredSpeeds(db), clock.getTime());
  return drivers.map((driver) => ({
    driverId: driver.driverId,
    travelTime: createApproximateRoute(driver, pickup, speedKmh),
  }));
}

/** Orders by road time. Drivers without one, or all if routing fails, follow in straight-line order. */
export async function rankByRoadTime(
  context: ServerContext,
  drivers: NearbyDriver[],
  pickup: Coordinates,
): Promise<Candidate[]> {
  if (drivers.length === 0) {
    return [];
  }
  const travelTimes = await callProvider(context, {
    operation: 'getTravelTimes',
    timeoutMs: RANKING_TIMEOUT_MS,
    sendRequest: (signal) => context.routingProvider.getTravelTimes(drivers, pickup, signal),
  });
  const routedCandidates = drivers.flatMap(({ driverId }, index) => {
    const travelTime = travelTimes?.[index];
    return travelTime ? [{ driverId, travelTime }] : [];
  });
  const unroutedDrivers = drivers.filter((_driver, index) => !travelTimes?.[index]);
  return [
    ...sortBy(routedCandidates, [(candidate) => candidate.travelTime.durationSeconds]),
    ...(await rankByStraightLine(context, unroutedDrivers, pickup)),
  ];
}

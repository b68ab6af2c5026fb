import {
  calculateDistanceMeters,
  calculateHeading,
  type Coordinates,
  interpolateCoordinates,
  type Service,
} from '@mobility/domain';
import type { TestServer } from '@mobility/server/test';
import type { BrowserContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getDeviceState, setDeviceState } from '../device.ts';
import { getButton } from '../locators.ts';

/** Enough for the meter. Each further fix costs the app a reconnection and a map redraw. */
const DRIVE_FIX_COUNT = 3;

/** Stops the device clock of every tab at the server's time, so that billed times are exact. */
export async function freezeDeviceClock(context: BrowserContext, server: TestServer) {
  await context.clock.setFixedTime(server.clock.getTime());
}

/** Suspends the connection, because a response between the two changes would skew the app's time. */
export async function advanceClocks(
  page: Page,
  server: TestServer,
  duration: Parameters<TestServer['advanceTime']>[0],
) {
  const { isOnline } = await getDeviceState(page);
  await setDeviceState(page, { isOnline: false });
  await Promise.allSettled((await page.requests()).map((request) => request.response()));
  await server.advanceTime(duration);
  await freezeDeviceClock(page.context(), server);
  await setDeviceState(page, { isOnline });
}

/** Moves the device `meters` in a straight line towards `destination`, in `minutes`. */
export async function driveTowards(
  page: Page,
  server: TestServer,
  { destination, meters, minutes }: { destination: Coordinates; meters: number; minutes: number },
) {
  const { position: origin } = await getDeviceState(page);
  const heading = calculateHeading(origin, destination);
  const end = interpolateCoordinates(
    origin,
    destination,
    meters / calculateDistanceMeters(origin, destination),
  );
  // Records the origin without waiting for the periodic fix.
  await setDeviceState(page, { position: { ...origin, heading } });
  for (let fixCount = 1; fixCount <= DRIVE_FIX_COUNT; fixCount++) {
    // The device moves before the clocks do, so no fix has the new time with the old position.
    const position = {
      ...interpolateCoordinates(origin, end, fixCount / DRIVE_FIX_COUNT),
      heading,
    };
    await setDeviceState(page, { position });
    await advanceClocks(page, server, { seconds: (minutes * 60) / DRIVE_FIX_COUNT });
    await setDeviceState(page, { position });
  }
}

export function getOnlineSwitch(page: Page, t: TFunction) {
  return page.getByRole('switch', { name: t('driver.home.availability'), exact: true });
}

export function getCashToCollect(page: Page, t: TFunction) {
  return page.getByRole('status', { name: t('driver.fare.collect') });
}

export async function acceptOffer(page: Page, t: TFunction) {
  await getButton(page, t('driver.offer.accept')).click();
}

/** Presses Arrived and Start. The device must be at the pickup. */
export async function startOrder(page: Page, t: TFunction, service: Service = 'taxi') {
  await getButton(page, t('driver.order.arrive')).click();
  await getButton(page, t(`driver.steps.${service}.start`)).click();
}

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

/** Moves the device `meters` in a straight line towards `destination`, with one fix a minute. */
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
  for (let minute = 1; minute <= minutes; minute++) {
    // The device moves before the clocks do, so no fix has the new time with the old position.
    const position = { ...interpolateCoordinates(origin, end, minute / minutes), heading };
    await setDeviceState(page, { position });
    await advanceClocks(page, server, { minutes: 1 });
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

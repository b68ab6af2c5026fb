import type { DeviceState } from '@mobility/mobile/test/fakes/fake-device.ts';
import type { Page } from '@playwright/test';

export async function setDeviceState(page: Page, changes: Partial<DeviceState>) {
  await page.evaluate((state) => globalThis.fakeDevice.setState(state), changes);
}

export function getDeviceState(page: Page) {
  return page.evaluate(() => globalThis.fakeDevice.state);
}

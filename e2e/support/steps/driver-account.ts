import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { captureScreen } from '../capture-screen.ts';
import { setDeviceState } from '../device.ts';
import { expect } from '../fixtures.ts';
import { failRequests, holdRequests } from '../intercept-requests.ts';
import { getButton } from '../locators.ts';

const PHOTO_PADDING_BYTES = 400_000;
const UPLOAD_BYTES_PER_SECOND = 60_000;

export async function addPhoto(
  page: Page,
  t: TFunction,
  subject: 'licence' | 'portrait' | 'vehicle',
  source: 'camera' | 'gallery' = 'gallery',
) {
  await page.getByRole('button', { name: t(`driverAccount.photos.${subject}.title`) }).click();
  await getButton(page, t(`driverAccount.photos.${source}`)).click();
}

export async function waitForUploads(page: Page, t: TFunction, photoCount: number) {
  await expect(page.getByText(t('driverAccount.photos.uploaded'), { exact: true })).toHaveCount(
    photoCount,
  );
}

/** Types the plate in Latin letters, which the form converts to `1234 УНА`. */
export async function fillRegistration(page: Page, t: TFunction) {
  await page
    .getByRole('textbox', { name: t('driverAccount.registration.licenceNumber') })
    .fill('1234567');
  await addPhoto(page, t, 'licence');
  await addPhoto(page, t, 'portrait', 'camera');
  await page
    .getByRole('textbox', { name: t('driverAccount.registration.model') })
    .fill('Toyota Prius');
  await page.getByRole('textbox', { name: t('booking.driverHire.plate') }).fill('1234 una');
  await getButton(page, t('driverAccount.registration.colour')).click();
  await page.getByRole('radio', { name: t('common.colours.white') }).click();
  await addPhoto(page, t, 'vehicle');
  await waitForUploads(page, t, 3);
}

/** Pads the sample photo to a camera photo's size, and slows uploads until the returned function is called. */
export async function throttleLicenceUpload(page: Page) {
  await page.route(/licence.*\.jpg/, async (route) => {
    const jpeg = await (await route.fetch()).body();
    const body = Buffer.concat([jpeg, Buffer.alloc(PHOTO_PADDING_BYTES)]);
    await route.fulfill({ contentType: 'image/jpeg', body });
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: UPLOAD_BYTES_PER_SECOND,
  });
  return () => session.detach();
}

/** Captures the skeleton, error and offline states of the list that `openList` loads from `path`. */
export async function captureListStates(
  page: Page,
  t: TFunction,
  { name, path, openList }: { name: string; path: string; openList: () => Promise<void> },
) {
  const retryButton = getButton(page, t('common.actions.retry'));
  const restoreRequests = await failRequests(page, path);
  const releaseRequests = await holdRequests(page, path);
  await openList();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await restoreRequests();
  await setDeviceState(page, { isOnline: false });
  await retryButton.click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen(page, `${name}-offline`);
  await setDeviceState(page, { isOnline: true });
}

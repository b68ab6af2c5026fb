import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect } from '../fixtures.ts';
import { getButton } from '../locators.ts';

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

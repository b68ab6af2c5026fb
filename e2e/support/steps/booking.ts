import type { RideClass } from '@mobility/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, getOption, getPicker, getTextField } from '../locators.ts';
import { closeSheet } from './navigation.ts';

export function getBookTaxiButton(page: Page, t: TFunction, rideClass: RideClass = 'standard') {
  return getButton(
    page,
    t('booking.taxi.book', { rideClass: t(`common.rideClasses.${rideClass}`) }),
  );
}

/** Sets the date and time field `label` to tomorrow at the two-digit `hour`. */
export async function chooseTimeTomorrow(page: Page, t: TFunction, label: string, hour: string) {
  await getPicker(page, label).click();
  await getOption(page, t('calendar.tomorrow')).click();
  await getOption(page, t('calendar.hourOption', { value: hour })).click();
  await getOption(page, t('calendar.minuteOption', { value: '00' })).click();
  await closeSheet(page, t('common.actions.confirm'));
}

/** Chooses the first town that matches `query` in the open list of towns. */
export async function chooseCity(page: Page, t: TFunction, query: string) {
  await getTextField(page, t('services.freight.citySearch')).fill(query);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByTestId('modal-sheet-backdrop').waitFor({ state: 'detached' });
}

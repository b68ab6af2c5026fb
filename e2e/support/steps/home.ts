import type { Service } from '@mobility/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from '../locators.ts';

type MenuItem =
  | 'Wallet'
  | 'History'
  | 'SavedPlaces'
  | 'Settings'
  | 'Earnings'
  | 'DriverTrips'
  | 'ScheduledJobs'
  | 'DriverRegistration'
  | 'driverMode'
  | 'customerMode';

export async function openMenuItem(page: Page, t: TFunction, item: MenuItem) {
  await getButton(page, t('home.menu.title')).click();
  const menu = page.getByRole('dialog', { name: t('home.menu.title') });
  await menu.getByRole('button', { name: t(`home.menu.${item}`), exact: true }).click();
  await menu.waitFor({ state: 'hidden' });
}

/** Taxi and Delivery open the place search, and the other services their booking screens. */
export async function openService(page: Page, t: TFunction, service: Service) {
  await getButton(page, t(`common.services.${service}`)).click();
}

/** Types `query` in the place search and returns the results. */
export async function searchPlaces(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
  return page.getByTestId('place-results').getByRole('button');
}

/** Chooses the first result of the place search. An English `query` works in both languages. */
export async function choosePlace(page: Page, query: string) {
  const results = await searchPlaces(page, query);
  await results.first().click();
}

/** Leads from Home to the taxi booking screen. */
export async function chooseDestination(page: Page, t: TFunction, query = 'Narantuul Market') {
  await getButton(page, t('home.whereTo')).click();
  await choosePlace(page, query);
}

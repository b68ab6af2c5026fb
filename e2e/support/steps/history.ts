import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from '../locators.ts';

/** Opens the newest order in History or Trips whose row contains `text`. */
export async function openPastOrder(page: Page, t: TFunction, text: string) {
  await page.getByRole('button', { name: text }).first().click();
  await getButton(page, t('history.detail.getHelp')).waitFor();
}

export function getSupportMessageField(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('history.support.message') });
}

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from '../locators.ts';

export async function goBack(page: Page, t: TFunction) {
  await getButton(page, t('common.actions.back')).click();
}

/** Presses a button of the open sheet. */
export async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Presses `buttonName` in the open sheet and waits until the sheet has closed. */
export async function closeSheet(page: Page, buttonName: string) {
  await pressSheetButton(page, buttonName);
  await page.getByTestId('modal-sheet-backdrop').waitFor({ state: 'detached' });
}

import type { TestServer } from '@mobility/server/test';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from '../locators.ts';

export function getCodeField(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('auth.code.label') });
}

export async function submitPhone(page: Page, t: TFunction, phone: string) {
  await page.getByRole('textbox', { name: t('auth.signIn.phone') }).fill(phone);
  await getButton(page, t('auth.signIn.sendCode')).click();
}

export async function signIn(page: Page, t: TFunction, server: TestServer, phone: string) {
  await submitPhone(page, t, phone);
  await getCodeField(page, t).waitFor();
  await getCodeField(page, t).fill(server.codeSender.findLatestCode(phone) ?? '');
}

export async function completeProfile(page: Page, t: TFunction, name: string) {
  await page.getByRole('textbox', { name: t('auth.profile.name') }).fill(name);
  await getButton(page, t('common.actions.continue')).click();
}

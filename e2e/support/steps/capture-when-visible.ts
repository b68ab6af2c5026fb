import type { Locator } from '@playwright/test';
import { captureScreen } from '../capture-screen.ts';
import { expect } from '../fixtures.ts';

export async function captureWhenVisible(locator: Locator, name: string) {
  await expect(locator).toBeVisible();
  await captureScreen(locator.page(), name);
}

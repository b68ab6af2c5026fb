import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expectLabelledControls } from './expect-labelled-controls.ts';
import { expect, test } from './fixtures.ts';
import { SCREENSHOT_DIRECTORY } from './screenshot-directory.ts';

/** Writes `screenshots/<configuration>/<area>/<name>.png`. The area is the capture file's name. */
export async function captureScreen(page: Page, name: string) {
  await expect(page.locator('[data-testid=map][aria-busy=true]:visible')).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  const { project, titlePath } = test.info();
  const area = titlePath[0]?.replace('.capture.ts', '') ?? '';
  await page.screenshot({
    path: join(SCREENSHOT_DIRECTORY, project.name, area, `${name}.png`),
    animations: 'disabled',
  });
  await expectLabelledControls(page);
}

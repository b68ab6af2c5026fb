import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { FullConfig } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from './screenshot-directory.ts';

/**
 * A global setup that empties the screenshot directory before a complete run. An argument after
 * the configuration file can select a subset of the scenarios, so such a run deletes nothing.
 */
export default async function deleteEarlierCaptures({ argv, configFile }: FullConfig) {
  const isCompleteRun = resolve(argv.at(-1) ?? '') === configFile;
  if (isCompleteRun) {
    await rm(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  }
}

import { globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { ApiError } from '../../api-error.ts';

function listFiles(directory: URL, pattern: string): [string, URL][] {
  return globSync(pattern, { cwd: directory }).map((path) => [path, new URL(path, directory)]);
}

/** The page loads nothing from another origin, so that no third party learns of a visit. */
const ASSET_FILES = new Map([
  ...listFiles(new URL('assets/', import.meta.url), '*'),
  ...listFiles(
    new URL('.', import.meta.resolve('@fontsource-variable/inter')),
    '{wght.css,files/*-wght-normal.woff2}',
  ),
]);

export function readAsset(path: string): Promise<Buffer> {
  const file = ASSET_FILES.get(path);
  if (!file) {
    throw new ApiError('not_found', `path=${path} is not an asset`);
  }
  return readFile(file);
}

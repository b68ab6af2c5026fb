import { readFileSync } from 'node:fs';

/** The development app's sample portrait. A factory's default portrait is one flat colour. */
export const PORTRAIT = readFileSync(
  new URL('../../dev/mobile/assets/portrait.jpg', import.meta.url),
);

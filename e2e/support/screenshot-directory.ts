import { join } from 'node:path';

export const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

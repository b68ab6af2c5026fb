import type { Translation } from '../translation.ts';

const en = {} as const;

const mn: Translation<typeof en> = {};

export const device = { en, mn };

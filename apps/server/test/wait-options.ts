/** For `vi.waitFor` and `vi.waitUntil`, whose default timeout of 1 s is too short under load. */
export const WAIT_OPTIONS = { timeout: 40_000 };

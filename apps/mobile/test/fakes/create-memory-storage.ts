import type { StorageAdapter } from '../../src/adapters/storage/storage-adapter.ts';

export function createMemoryStorage(): StorageAdapter {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}

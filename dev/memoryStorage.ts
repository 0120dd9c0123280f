import type { KeyValueStorage } from '../services/types';

export function createMemoryStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => {
      items.set(key, value);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...items.keys()]),
    multiRemove: (keys) => {
      keys.forEach((key) => items.delete(key));
      return Promise.resolve();
    },
  };
}

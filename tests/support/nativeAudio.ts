import { EventEmitter } from 'node:events';

import { Directory, Paths } from 'expo-file-system';

export class FakeSharedObject extends EventEmitter {
  addListener(name, listener) {
    this.on(name, listener);
    return { remove: () => this.off(name, listener) };
  }
}

export function listCacheFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCacheFiles(entry) : entry));
}

export function deleteCacheFiles() {
  Paths.cache.list().forEach((entry) => entry.delete());
}

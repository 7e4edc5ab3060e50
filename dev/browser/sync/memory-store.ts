import type { SyncStore } from '@lailo/mobile/src/ports/sync.ts';

export interface MemorySyncStore extends SyncStore {
  files: Map<string, string>;
  signedIn: boolean;
}

/** A cloud that lasts as long as the page or the test. */
export function createMemorySyncStore(): MemorySyncStore {
  const store: MemorySyncStore = {
    provider: 'iCloud',
    files: new Map(),
    signedIn: true,
    hardwareId: async () => 'browser',
    connect: async () => undefined,
    readAll: async () => (store.signedIn ? new Map(store.files) : null),
    write: async (name, text) => void store.files.set(name, text),
  };
  return store;
}

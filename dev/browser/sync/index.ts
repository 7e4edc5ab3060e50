import type { SyncStore } from '@lailo/mobile/src/ports/sync.ts';

export function createBrowserSyncStore(): SyncStore {
  return {};
}

import type { SyncStore } from '../../ports/sync.ts';

export function createSyncStore(): SyncStore {
  return {};
}

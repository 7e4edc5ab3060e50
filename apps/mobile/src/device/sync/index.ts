import { Platform } from 'react-native';
import type { SyncStore } from '../../ports/sync.ts';
import { createDriveStore } from './drive.ts';
import { createICloudStore } from './icloud.ts';

export function createSyncStore(): SyncStore {
  return Platform.OS === 'ios' ? createICloudStore() : createDriveStore();
}

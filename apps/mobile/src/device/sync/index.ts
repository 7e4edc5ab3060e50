import { Platform } from 'react-native';
import type { SyncStore } from '../../ports/sync.ts';

/* eslint-disable @typescript-eslint/no-require-imports -- Drive's native module is Android's alone */
export function createSyncStore(): SyncStore {
  return Platform.OS === 'ios'
    ? require('./icloud.ts').createICloudStore()
    : require('./drive.ts').createDriveStore();
}

import { getIosIdForVendorAsync } from 'expo-application';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import type { SyncStore } from '../../ports/sync.ts';
import { readFiles, writeFile } from './files.ts';

/** How iCloud lists a file that it hasn't downloaded yet. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

/** The app's own iCloud container, which needs no permission. */
export function createICloudStore(): SyncStore {
  const cloud = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });
  return {
    provider: 'iCloud',
    hardwareId: async () => (await getIosIdForVendorAsync()) ?? '',
    connect: async () => undefined,
    disconnect: async () => undefined,
    async readAll() {
      if (!(await cloud.isCloudAvailable())) return null;
      const names = await cloud.readdir('/');
      // What these downloads bring is merged by the next exchange.
      await Promise.allSettled(
        names.map((name) => cloud.triggerSync(`/${name.replace(PLACEHOLDER, '$1')}`)),
      );
      return readFiles(cloud, names);
    },
    write: (name, text) => writeFile(cloud, name, text),
  };
}

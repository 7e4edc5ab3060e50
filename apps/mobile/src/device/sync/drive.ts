import { getAndroidId } from 'expo-application';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import type { SyncStore } from '../../ports/sync.ts';
import { authoriseDrive, driveAccessToken, forgetDrive } from './drive-access.ts';
import { readFiles, writeFile } from './files.ts';

/** The app's hidden folder in the rider's Google Drive. */
export function createDriveStore(): SyncStore {
  const cloud = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    timeout: 15_000,
  });
  return {
    provider: 'Google Drive',
    hardwareId: async () => getAndroidId(),
    connect: authoriseDrive,
    disconnect: forgetDrive,
    async readAll() {
      const accessToken = await driveAccessToken();
      if (!accessToken) return null;
      cloud.setProviderOptions({ accessToken });
      return readFiles(cloud, await cloud.readdir('/'));
    },
    write: (name, text) => writeFile(cloud, name, text),
  };
}

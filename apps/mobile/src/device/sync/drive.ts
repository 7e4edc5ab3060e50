import { getAndroidId } from 'expo-application';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import { GoogleAccess } from '../../../modules/surfaces/google-access.ts';
import type { SyncStore } from '../../ports/sync.ts';
import { readFiles, writeFile } from './files.ts';

/** The app's own folder, and neither the rider's files nor their name. */
const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** The app's hidden folder in the rider's Google Drive. */
export function createDriveStore(): SyncStore {
  const cloud = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    timeout: 15_000,
  });
  return {
    provider: 'Google Drive',
    hardwareId: async () => getAndroidId(),
    async connect() {
      if (!(await GoogleAccess.token(SCOPE, true)))
        throw new Error('Google Drive was not authorised.');
    },
    async readAll() {
      const accessToken = await GoogleAccess.token(SCOPE, false);
      if (!accessToken) return null;
      cloud.setProviderOptions({ accessToken });
      return readFiles(cloud, await cloud.readdir('/'));
    },
    write: (name, text) => writeFile(cloud, name, text),
  };
}

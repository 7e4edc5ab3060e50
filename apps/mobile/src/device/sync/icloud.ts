import { SECOND } from '@lailo/transit';
import { getIosIdForVendorAsync } from 'expo-application';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import type { SyncStore } from '../../ports/sync.ts';
import { readFiles, writeFile } from './files.ts';

/** How iCloud lists a file that it hasn't downloaded yet. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const DOWNLOAD_SECONDS = 10;

/** Lists the container once its files are here. One that takes too long joins a later exchange. */
async function download(cloud: CloudStorage): Promise<string[]> {
  let names = await cloud.readdir('/');
  await Promise.allSettled(
    names.map((name) => cloud.triggerSync(`/${name.replace(PLACEHOLDER, '$1')}`)),
  );
  // The library doesn't tell when a download ends.
  for (let waited = 0; waited < DOWNLOAD_SECONDS; waited++) {
    if (!names.some((name) => PLACEHOLDER.test(name))) break;
    await new Promise<void>((resolve) => setTimeout(resolve, SECOND));
    names = await cloud.readdir('/');
  }
  return names;
}

/** The app's own iCloud container, which needs no permission. */
export function createICloudStore(): SyncStore {
  const cloud = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });
  return {
    provider: 'iCloud',
    hardwareId: async () => (await getIosIdForVendorAsync()) ?? '',
    connect: async () => undefined,
    async readAll() {
      if (!(await cloud.isCloudAvailable())) return null;
      return readFiles(cloud, await download(cloud));
    },
    write: (name, text) => writeFile(cloud, name, text),
  };
}

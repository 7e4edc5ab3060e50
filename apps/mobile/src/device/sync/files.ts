import { File, Paths } from 'expo-file-system';
import {
  CloudStorageErrorCode,
  type CloudStorage,
  type CloudStorageError,
} from 'react-native-cloud-storage';

/** iCloud refuses a file that isn't UTF-8, which must not keep the others from being merged. */
function asDamaged(error: CloudStorageError): string {
  if (error.code === CloudStorageErrorCode.READ_ERROR) return '\uFFFD';
  throw error;
}

export async function readFiles(
  cloud: CloudStorage,
  names: string[],
): Promise<Map<string, string>> {
  const files = names
    .filter((name) => name.endsWith('.json'))
    .map(async (name) => [name, await cloud.readFile(`/${name}`).catch(asDamaged)] as const);
  // Drive creates a file and then fills it, so an empty one is a first write that was cut short.
  return new Map((await Promise.all(files)).filter(([, text]) => text !== ''));
}

/** Written on the phone first, so that the cloud only ever gets a whole file. */
export async function writeFile(cloud: CloudStorage, name: string, text: string): Promise<void> {
  const draft = new File(Paths.cache, name);
  draft.create({ overwrite: true });
  draft.write(text);
  const path = decodeURI(draft.uri).replace('file://', '');
  await cloud.uploadFile(`/${name}`, path, { mimeType: 'text/plain' });
}

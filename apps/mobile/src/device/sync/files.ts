import { File, Paths } from 'expo-file-system';
import type { CloudStorage } from 'react-native-cloud-storage';

export async function readFiles(
  cloud: CloudStorage,
  names: string[],
): Promise<Map<string, string>> {
  const files = names
    .filter((name) => name.endsWith('.json'))
    .map(async (name) => [name, await cloud.readFile(`/${name}`)] as const);
  return new Map(await Promise.all(files));
}

/** Written on the phone first, so that the cloud only ever gets a whole file. */
export async function writeFile(cloud: CloudStorage, name: string, text: string): Promise<void> {
  const draft = new File(Paths.cache, name);
  draft.create({ overwrite: true });
  draft.write(text);
  const path = decodeURI(draft.uri).replace('file://', '');
  await cloud.uploadFile(`/${name}`, path, { mimeType: 'text/plain' });
}

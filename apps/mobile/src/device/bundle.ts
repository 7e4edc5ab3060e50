import type { Bundle, SqlValue } from '@lailo/network';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import assetId from '../../assets/network.db';

async function unpack(asset: Asset, folder: Directory, name: string): Promise<void> {
  const source = new File((await asset.downloadAsync()).localUri!);
  const copy = new File(folder, 'copying.db');
  // On Android the source is already a copy out of the package, which would stay behind for good.
  await (Platform.OS === 'android' ? source.move(copy) : source.copy(copy));
  // Only a whole copy gets the real name.
  copy.rename(name);
}

/** SQLite can't read inside the app's package, so each release's bundle is copied out once. */
async function install(): Promise<SQLiteDatabase> {
  // The cache folder stays out of backups, and the copy can always be made again.
  const folder = new Directory(Paths.cache, 'network');
  const asset = Asset.fromModule(assetId);
  const name = `${asset.hash}.db`;

  if (!new File(folder, name).exists) {
    if (folder.exists) folder.delete();
    folder.create();
    await unpack(asset, folder, name);
  }
  // expo-sqlite on Android gives SQLite the folder as it is, so it has to be a plain path.
  return openDatabaseAsync(name, {}, decodeURI(folder.uri).replace('file://', ''));
}

export function openShippedBundle(): Bundle {
  let opening: Promise<SQLiteDatabase> | undefined;
  return {
    async all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      opening ??= install().catch((error: unknown) => {
        opening = undefined;
        throw error;
      });
      return (await opening).getAllAsync<Row>(sql, params);
    },
  };
}

import type { Bundle, SqlValue } from '@lailo/network';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import assetId from '../../assets/network.db';

const COPYING = 'copying.db';

/** SQLite can't read inside the app's package, so each release's bundle is copied out once. */
async function install(): Promise<SQLiteDatabase> {
  // The cache folder stays out of backups, and the copy can always be made again.
  const folder = new Directory(Paths.cache, 'network');
  const path = decodeURI(folder.uri).replace('file://', '');
  const name = `${Asset.fromModule(assetId).hash}.db`;

  if (!new File(folder, name).exists) {
    if (folder.exists) folder.delete();
    folder.create();
    await importDatabaseFromAssetAsync(COPYING, { assetId }, path);
    // Only a whole copy gets the real name.
    new File(folder, COPYING).rename(name);
  }
  return openDatabaseAsync(name, {}, path);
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

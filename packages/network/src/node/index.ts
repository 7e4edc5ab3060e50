import Database from 'better-sqlite3';
import type { Bundle, SqlValue } from '../driver.ts';
import { BUNDLE_FORMAT } from '../schema.ts';

export interface BundleFile extends Bundle {
  close(): void;
}

export function openBundleDatabase(path: string): Database.Database {
  const database = new Database(path, { readonly: true, fileMustExist: true });
  if (database.pragma('user_version', { simple: true }) === BUNDLE_FORMAT) return database;
  database.close();
  throw new Error('another version of Lailo built it');
}

export function openBundleFile(path: string): BundleFile {
  const database = openBundleDatabase(path);
  // In kibibytes. The system caches the file anyway, once for every thread.
  database.pragma('cache_size = -1024');
  const statements = new Map<string, Database.Statement>();
  return {
    async all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement.all(params) as Row[];
    },
    close: () => void database.close(),
  };
}

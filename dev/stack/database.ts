import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface Database {
  url: string;
  drop(): Promise<void>;
}

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE = '42P04';

/** `DATABASE_URL`, else where plain `psql` would go. pg reads the other PG variables itself. */
function serverUrl(): URL {
  const { DATABASE_URL, PGDATABASE, PGHOST, PGPORT, PGUSER } = process.env;
  if (DATABASE_URL) return new URL(DATABASE_URL);
  const port = PGPORT || '5432';
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const host = PGHOST || socket || 'localhost';
  const query = new URLSearchParams({ host, port, user: PGUSER || userInfo().username });
  return new URL(`postgres:///${PGDATABASE || 'postgres'}?${query}`);
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: serverUrl().href,
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const refused = error instanceof pg.DatabaseError;
    if (refused && error.code === DUPLICATE_DATABASE) return;
    const advice = refused
      ? `PostgreSQL refused (${error.message}). Set DATABASE_URL to a role that may create databases.`
      : 'PostgreSQL does not answer. Start it, or set DATABASE_URL to a server that is running.';
    throw new Error(advice, { cause: error });
  } finally {
    await client.end();
  }
}

/** A new throw-away database, or the named one, which is created only if it is missing. */
export async function createDatabase(
  name = `lailo_test_${randomBytes(6).toString('hex')}`,
): Promise<Database> {
  const identifier = pg.escapeIdentifier(name);
  // A server set up without a locale would otherwise store Chinese as bare bytes.
  await administer(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = serverUrl();
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () => administer(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  };
}

import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

// As psql does. pg looks only at $USER, which containers and services often lack.
pg.defaults.user ??= userInfo().username;

/** Relays and importers that start together take turns. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: PostgreSQL does not answer (${cause.message || cause.code}).`, {
      cause,
    });
  });
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('lailo.migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection gives up the lock.
    client.release(true);
  }
}

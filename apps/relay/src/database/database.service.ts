import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

// As psql does. pg looks only at $USER, which containers and services often lack.
pg.defaults.user ??= userInfo().username;

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  readonly pool: pg.Pool;
  readonly db: NodePgDatabase;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.pool = new pg.Pool({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    // Without these listeners a dropped connection would end the process.
    this.pool.on('error', () => this.logger.warn('Lost an idle connection to PostgreSQL'));
    this.pool.on('connect', (client) => client.on('error', () => undefined));
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Relays that start together take turns. */
  async migrate(): Promise<void> {
    const client = await this.pool.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `DATABASE_URL: PostgreSQL does not answer (${cause.message || cause.code}).`,
        { cause },
      );
    });
    try {
      await client.query("SELECT pg_advisory_lock(hashtext('lailo.migrations'))");
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    } finally {
      // Closing the connection gives up the lock.
      client.release(true);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

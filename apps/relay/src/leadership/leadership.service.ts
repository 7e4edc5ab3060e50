import { SECOND } from '@lailo/transit';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { SETTINGS } from '../config/config.module.ts';
import type { Settings } from '../config/settings.ts';
import { RelayError } from '../http/relay-error.ts';
import { repeat, type Repetition } from '../timing/repeat.ts';

const TIMEOUT = 5 * SECOND;

/**
 * One relay is active: the one that holds a PostgreSQL advisory lock. While PostgreSQL is out of
 * reach each relay keeps its role, so arrivals go on.
 */
@Injectable()
export class LeadershipService implements OnModuleInit, OnApplicationShutdown {
  private readonly logger = new Logger(LeadershipService.name);
  private active = false;
  private session: { client: pg.Client; locked: boolean } | undefined;
  private contest: Repetition | undefined;
  private reachable = true;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  get isActive(): boolean {
    return this.active;
  }

  get reachesDatabase(): boolean {
    return this.reachable;
  }

  assertActive(): void {
    if (!this.isActive) throw new RelayError('unavailable', 'This relay is on standby.');
  }

  async onModuleInit(): Promise<void> {
    await this.contend();
    this.contest = repeat(SECOND, () => this.contend());
  }

  async onApplicationShutdown(): Promise<void> {
    await this.contest?.stop();
    await this.session?.client.end();
  }

  private async contend(): Promise<void> {
    try {
      this.active = await this.holdLock();
      this.reachable = true;
    } catch {
      if (this.reachable) this.logger.warn('PostgreSQL is out of reach. Keeping the present role.');
      this.reachable = false;
      void this.session?.client.end();
      this.session = undefined;
    }
  }

  private async holdLock(): Promise<boolean> {
    if (!this.session) {
      const client = new pg.Client({
        connectionString: this.settings.DATABASE_URL,
        connectionTimeoutMillis: TIMEOUT,
        query_timeout: TIMEOUT,
      });
      // The next query reports a lost connection.
      client.on('error', () => undefined);
      this.session = { client, locked: false };
      await client.connect();
      // Frees the lock of a relay whose machine vanished without closing the connection.
      await client.query("SET idle_session_timeout = '15s'");
    }
    const { rows } = await this.session.client.query<{ locked: boolean }>(
      this.session.locked
        ? 'SELECT true AS locked'
        : "SELECT pg_try_advisory_lock(hashtext('lailo.active')) AS locked",
    );
    this.session.locked = rows[0]?.locked ?? false;
    return this.session.locked;
  }
}

import type { Instant } from '@lailo/transit';
import { getTableColumns, inArray, lte, sql, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { DatabaseService } from '../../database/database.service.ts';
import {
  messages,
  outcomes,
  reminders,
  terms,
  type Message,
  type OutcomeRow,
  type WatchRow,
} from './reminders.tables.ts';

/** All that should be stored under a key. A row or message that it leaves out is deleted. */
export interface Entry {
  key: string;
  row?: WatchRow;
  outcome?: OutcomeRow | undefined;
  message?: Message | undefined;
}

/** Inserts any number of rows as one parameter, if the statement's `held` has found the term. */
function insertIfHeld<Of extends Table>(table: Of, rows: Of['$inferSelect'][]): SQL {
  const names = Object.keys(getTableColumns(table)).map(
    (name) => [toSnakeCase(name), name] as const,
  );
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([column, name]) => [column, row[name]])),
  );
  return sql`INSERT INTO ${table} SELECT given.*
    FROM held, jsonb_populate_recordset(NULL::${table}, ${JSON.stringify(records)}) AS given`;
}

/**
 * One relay's hold on the tables. A relay that loses its lock learns so a second late, so each
 * write checks that no other has begun a later term.
 */
export class Store {
  superseded = false;

  private constructor(
    private readonly db: NodePgDatabase,
    private readonly term: number,
  ) {}

  static async takeOver({ db }: DatabaseService): Promise<Store> {
    const [taken] = await db
      .insert(terms)
      .values({ term: 1 })
      .onConflictDoUpdate({ target: terms.single, set: { term: sql`${terms.term} + 1` } })
      .returning();
    return new Store(db, taken!.term);
  }

  load(): Promise<[WatchRow[], Message[]]> {
    return Promise.all([this.db.select().from(reminders), this.db.select().from(messages)]);
  }

  async outcomesOf(keys: string[]): Promise<Map<string, OutcomeRow['status']>> {
    const found = await this.db.select().from(outcomes).where(inArray(outcomes.key, keys));
    return new Map(found.map(({ key, status }) => [key, status]));
  }

  /** One statement, as each round trip waits for a turn of a busy event loop, and firings with it. */
  async write(entries: readonly Entry[]): Promise<void> {
    const rows = entries.flatMap(({ row }) => row ?? []);
    const newOutcomes = entries.flatMap(({ outcome }) => outcome ?? []);
    const newMessages = entries.flatMap(({ message }) => message ?? []);
    const keysWithout = (part: keyof Entry): SQL =>
      sql`ANY(${sql.param(entries.filter((entry) => !entry[part]).map(({ key }) => key))})`;

    const held = await this.db.execute<{ term: number }>(sql`
      WITH held AS (SELECT term FROM ${terms} WHERE term = ${this.term} FOR SHARE),
      saved AS (${insertIfHeld(reminders, rows)}
        ON CONFLICT (key) DO UPDATE SET channel = excluded.channel, armed = excluded.armed),
      ended AS (DELETE FROM ${reminders} USING held WHERE key = ${keysWithout('row')}),
      recorded AS (${insertIfHeld(outcomes, newOutcomes)} ON CONFLICT DO NOTHING),
      posted AS (${insertIfHeld(messages, newMessages)} ON CONFLICT DO NOTHING),
      delivered AS (DELETE FROM ${messages} USING held WHERE key = ${keysWithout('message')})
      SELECT term FROM held`);
    this.assertTerm(held.rows);
  }

  /** Forgets old outcomes, and lets a relay with nothing to write learn that it is superseded. */
  async upkeep(now: Instant): Promise<void> {
    this.assertTerm(await this.db.select().from(terms));
    await this.db.delete(outcomes).where(lte(outcomes.expiresAt, now));
  }

  private assertTerm([current]: { term: number }[]): void {
    this.superseded ||= current?.term !== this.term;
    if (this.superseded) throw new Error('Another relay has taken over.');
  }
}

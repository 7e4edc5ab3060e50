import type { Instant } from '@lailo/transit';
import { inArray, lte, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';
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

/**
 * One relay's hold on the tables. A relay that loses its lock learns so a second late, so each
 * write checks that no other has begun a later term.
 */
export class Store {
  superseded = false;

  private constructor(
    private readonly db: NodePgDatabase,
    private readonly pool: Pool,
    private readonly term: number,
  ) {}

  static async takeOver({ db, pool }: DatabaseService): Promise<Store> {
    const [taken] = await db
      .insert(terms)
      .values({ term: 1 })
      .onConflictDoUpdate({ target: terms.single, set: { term: sql`${terms.term} + 1` } })
      .returning();
    return new Store(db, pool, taken!.term);
  }

  load(): Promise<[WatchRow[], Message[]]> {
    return Promise.all([this.db.select().from(reminders), this.db.select().from(messages)]);
  }

  async outcomesOf(keys: string[]): Promise<Map<string, OutcomeRow['status']>> {
    const found = await this.db.select().from(outcomes).where(inArray(outcomes.key, keys));
    return new Map(found.map(({ key, status }) => [key, status]));
  }

  write(entries: readonly Entry[]): Promise<void> {
    const rows = entries.flatMap(({ row }) => row ?? []);
    const ended = entries.filter(({ row }) => !row).map(({ key }) => key);
    const newOutcomes = entries.flatMap(({ outcome }) => outcome ?? []);
    const newMessages = entries.flatMap(({ message }) => message ?? []);

    return this.transaction(async (tx) => {
      // A machine that vanished here would otherwise keep the next relay from taking over.
      await tx.execute(sql`SET LOCAL idle_in_transaction_session_timeout = '15s'`);
      this.assertTerm(await tx.select().from(terms).for('share'));

      if (rows.length > 0) {
        const set = { channel: sql`excluded.channel`, armed: sql`excluded.armed` };
        await tx.insert(reminders).values(rows).onConflictDoUpdate({ target: reminders.key, set });
      }
      if (ended.length > 0) {
        await tx.delete(reminders).where(inArray(reminders.key, ended));
        await tx.delete(messages).where(inArray(messages.key, ended));
      }
      if (newOutcomes.length > 0)
        await tx.insert(outcomes).values(newOutcomes).onConflictDoNothing();
      if (newMessages.length > 0) await tx.insert(messages).values(newMessages);
    });
  }

  /** Forgets old outcomes, and lets a relay with nothing to write learn that it is superseded. */
  async upkeep(now: Instant): Promise<void> {
    this.assertTerm(await this.db.select().from(terms));
    await this.db.delete(outcomes).where(lte(outcomes.expiresAt, now));
  }

  /** Given the pool itself, drizzle never returns a connection that was cut just before `BEGIN`. */
  private async transaction(work: Parameters<NodePgDatabase['transaction']>[0]): Promise<void> {
    const client = await this.pool.connect();
    await drizzle(client, { casing: 'snake_case' })
      .transaction(work)
      .finally(() => client.release());
  }

  private assertTerm([current]: { term: number }[]): void {
    this.superseded ||= current?.term !== this.term;
    if (this.superseded) throw new Error('Another relay has taken over.');
  }
}

import type { Instant } from '@lailo/transit';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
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
    private readonly term: number,
  ) {}

  static async takeOver(db: NodePgDatabase): Promise<Store> {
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

  async outcomeOf(key: string): Promise<OutcomeRow | undefined> {
    const [outcome] = await this.db.select().from(outcomes).where(eq(outcomes.key, key));
    return outcome;
  }

  write(entries: readonly Entry[]): Promise<void> {
    const rows = entries.flatMap(({ row }) => row ?? []);
    const ended = entries.filter(({ row }) => !row).map(({ key }) => key);
    const newOutcomes = entries.flatMap(({ outcome }) => outcome ?? []);
    const newMessages = entries.flatMap(({ message }) => message ?? []);

    return this.db.transaction(async (tx) => {
      const [current] = await tx.select().from(terms).for('share');
      this.superseded ||= current?.term !== this.term;
      if (this.superseded) throw new Error('Another relay has taken over.');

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

  async forgetOutcomes(now: Instant): Promise<void> {
    await this.db.delete(outcomes).where(lte(outcomes.expiresAt, now));
  }
}

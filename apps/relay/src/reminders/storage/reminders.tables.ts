import type { Channel, RelayEvent } from '@lailo/contract/reminders';
import type { Armed, WatchKind, Wish } from '@lailo/transit/reminders';
import { bigint, boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Push } from '../../push/push.ts';
import type { Status } from '../watch.ts';

/** Armed reminders and running countdowns. */
export const reminders = pgTable('reminders', {
  key: text().primaryKey(),
  owner: text().notNull(),
  kind: text().$type<WatchKind>().notNull(),
  id: text().notNull(),
  routeId: text().notNull(),
  wish: jsonb().$type<Wish>().notNull(),
  channel: jsonb().$type<Channel>().notNull(),
  armed: jsonb().$type<Armed>().notNull(),
});
export type WatchRow = typeof reminders.$inferSelect;

/** Endings that have yet to reach the phone. */
export const messages = pgTable('outgoing_messages', {
  key: text().primaryKey(),
  owner: text().notNull(),
  event: jsonb().$type<RelayEvent>().notNull(),
  push: jsonb().$type<Push>(),
  expiresAt: bigint({ mode: 'number' }).notNull(),
});
export type Message = typeof messages.$inferSelect;

/** How each ended, with nothing that tells whose it was or for which bus. */
export const outcomes = pgTable(
  'outcomes',
  {
    key: text().primaryKey(),
    status: jsonb().$type<Status>().notNull(),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index('outcomes_by_expiry').on(table.expiresAt)],
);
export type OutcomeRow = typeof outcomes.$inferSelect;

/** One row, counting each time a relay has taken over these tables. */
export const terms = pgTable('relay_term', {
  single: boolean().primaryKey().default(true),
  term: integer().notNull(),
});

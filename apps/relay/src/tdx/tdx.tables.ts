import { date, doublePrecision, pgTable } from 'drizzle-orm/pg-core';

export const tdxSpending = pgTable('tdx_spending', {
  day: date().primaryKey(),
  points: doublePrecision().notNull(),
});

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: a lost connection, exhausted resources, and a server that is stopping. */
const OUTAGE_STATE = /^(08|53|57)/;

/** Whether a query failed for want of PostgreSQL, and not through a fault of its own. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  return !(error.cause instanceof pg.DatabaseError) || OUTAGE_STATE.test(error.cause.code ?? '');
}

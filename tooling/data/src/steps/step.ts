import type { SqlValue } from '@lailo/network';
import type { Name } from '@lailo/transit';
import type { Database } from 'better-sqlite3';
import type { NetworkDraft } from '../network.ts';
import type { Snapshot } from '../snapshot/snapshot.ts';

export interface Build {
  snapshot: Snapshot;
  network: NetworkDraft;
  /** Holds what the earlier steps wrote. */
  database: Database;
}

/** Fills some of the bundle's tables. */
export type Step = (build: Build) => void;

export type Row = Record<string, SqlValue | Uint8Array>;

/** Adds rows that all have the same columns to a table, and returns the key of each. */
export function inserter(database: Database, table: string): (row: Row) => number {
  let statement: ReturnType<typeof database.prepare<Row>> | undefined;
  return (row) => {
    if (!statement) {
      const columns = Object.keys(row);
      const values = columns.map((column) => `@${column}`);
      statement = database.prepare<Row>(`INSERT INTO ${table} (${columns}) VALUES (${values})`);
    }
    return Number(statement.run(row).lastInsertRowid);
  };
}

/** Like `inserter` for a table of one column, where equal values share a row. */
export function interner(
  database: Database,
  table: string,
  column: string,
): (value: string | Uint8Array) => number {
  const insert = inserter(database, table);
  const keys = new Map<string, number>();
  return (value) => {
    const identity = Buffer.from(value).toString('latin1');
    const key = keys.get(identity) ?? insert({ [column]: value });
    keys.set(identity, key);
    return key;
  };
}

/** Runs a query for one value that an earlier step is known to have written. */
export function lookUp<Value>(database: Database, sql: string): (id: string) => Value {
  const statement = database.prepare<string, Value>(sql).pluck();
  return (id) => statement.get(id)!;
}

export function nameColumns(name: Name | null, prefix = 'name'): Row {
  return { [`${prefix}_zh`]: name?.zh ?? null, [`${prefix}_en`]: name?.en ?? null };
}

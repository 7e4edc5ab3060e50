import type { Bundle, SqlValue } from '@lailo/network';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { simulatorUrl } from './simulator.ts';

/**
 * Held in memory before the app starts, as a phone has it before it ever goes online.
 * expo-sqlite's own browser build won't do: it garbles the blobs of a query with several rows.
 */
export async function downloadBundle(): Promise<Bundle> {
  const [sqlite, bytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    fetch(`${simulatorUrl}/control/bundle.db`).then((response) => response.arrayBuffer()),
  ]);
  const database = new sqlite.Database(new Uint8Array(bytes));
  return {
    async all<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      const [{ columns = [], values = [] } = {}] = database.exec(sql, params);
      return values.map(
        (row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
      );
    },
  };
}

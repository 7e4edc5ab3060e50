import { mkdtempSync, rmdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from './database.ts';

afterEach(() => vi.unstubAllEnvs());

async function query(connectionString, sql) {
  const pool = new pg.Pool({ connectionString });
  return (await pool.query(sql).finally(() => pool.end())).rows;
}

test('a database that exists is kept, until it is dropped', async () => {
  const first = await createDatabase();
  onTestFinished(first.drop);
  await query(first.url, "CREATE TABLE kept AS SELECT length('來囉') AS letters");

  const again = await createDatabase(new URL(first.url).pathname.slice(1));
  expect(await query(again.url, 'TABLE kept')).toEqual([{ letters: 2 }]);
  await again.drop();
  await expect(query(first.url, 'TABLE kept')).rejects.toThrow('does not exist');
});

test('says in one line what to do when PostgreSQL does not answer', async () => {
  const noSocket = mkdtempSync(join(tmpdir(), 'lailo-'));
  onTestFinished(() => rmdirSync(noSocket));
  vi.stubEnv('DATABASE_URL', '');
  vi.stubEnv('PGHOST', noSocket);
  await expect(createDatabase()).rejects.toThrow(/^PostgreSQL does not answer\. .*DATABASE_URL.*$/);
});

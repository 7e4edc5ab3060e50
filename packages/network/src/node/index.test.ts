import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { BUNDLE_FORMAT, BUNDLE_SCHEMA } from '../schema.ts';
import { openBundleFile } from './index.ts';

it('refuses a bundle that another version built', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'lailo-format-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'network.db');
  const database = new Database(path).exec(BUNDLE_SCHEMA);
  expect(await openBundleFile(path).all('SELECT * FROM routes')).toEqual([]);

  database.pragma(`user_version = ${BUNDLE_FORMAT - 1}`);
  expect(() => openBundleFile(path)).toThrow('another version of Lailo built it');
});

import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { importAddresses, type AddressImport } from '@lailo/data/addresses';
import pg from 'pg';
import { fingerprint, fingerprintCode } from './fingerprint.ts';
import { ROOT } from './paths.ts';

const SAMPLE = join(ROOT, 'dev/sample/addresses');

async function ask(databaseUrl: string, statement: string): Promise<unknown> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query({ text: statement, rowMode: 'array' })).rows[0]?.[0];
  } finally {
    await client.end();
  }
}

function filesIn(folder: string, names = /\.(csv|json|geojson)(\.gz)?$/): string[] {
  const found = existsSync(folder) ? readdirSync(folder).sort() : [];
  return found.filter((name) => names.test(name)).map((name) => join(folder, name));
}

/** Gives a migrated database the sample's few addresses, unless it has some already. */
export async function seedAddresses(databaseUrl: string): Promise<void> {
  if (await ask(databaseUrl, 'SELECT EXISTS (SELECT FROM address_ways)')) return;
  await importAddresses({ databaseUrl, files: filesIn(SAMPLE) });
}

export function countyFilesOf(snapshotDir: string): string[] {
  return filesIn(join(snapshotDir, 'geo/addresses'), /^(?!area-codes).*\.csv(\.gz)?$/);
}

/** Imports a snapshot's addresses into a migrated database, unless it holds them already. */
export async function seedSnapshotAddresses(
  snapshotDir: string,
  options: Omit<AddressImport, 'files'>,
): Promise<void> {
  const all = [
    ...countyFilesOf(snapshotDir),
    ...filesIn(join(snapshotDir, 'geo/landmarks')),
    ...filesIn(join(snapshotDir, 'geo'), /^road-names/),
  ];
  const { databaseUrl } = options;
  const importer = await fingerprintCode('importAddresses', '@lailo/data/addresses');
  const stamp = fingerprint(importer, ...all.map((file) => `${file} ${statSync(file).mtimeMs}`));
  const held = await ask(
    databaseUrl,
    "SELECT obj_description('address_doors'::regclass, 'pg_class')",
  );
  if (held === stamp) return;

  for (const encoding of ['utf-8', 'big5']) {
    const files = all.filter((file) => file.includes('.big5.') === (encoding === 'big5'));
    if (files.length > 0) await importAddresses({ ...options, files, encoding });
  }
  await ask(databaseUrl, `COMMENT ON TABLE address_doors IS '${stamp}'`);
}

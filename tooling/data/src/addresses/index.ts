import { migrateDatabase } from '@lailo/relay/database/migrate.ts';
import pg from 'pg';
import { CITIES } from '../places/cities.ts';
import { reasonOf } from '../reason.ts';
import { plainNameOf } from './files.ts';
import { readFile } from './read-file.ts';
import { countDoors, replaceCounty, replaceLandmarks, replacePostalList } from './replace.ts';
import { Staging } from './staging.ts';
import { counted, Tally } from './tally.ts';

export interface AddressImport {
  databaseUrl: string;
  files: string[];
  /** Of the CSV files. JSON is always UTF-8. */
  encoding?: string;
  /** Lets a county lose over half of its addresses. */
  force?: boolean;
  onProgress?(line: string): void;
  signal?: AbortSignal;
}

async function stage(client: pg.ClientBase, options: AddressImport): Promise<Staging> {
  const { files, encoding = 'utf-8', onProgress, signal } = options;
  const staging = await Staging.open(client);
  for (const file of files) {
    const source = plainNameOf(file);
    const tally = new Tally((line) => onProgress?.(`${source}: ${line}`));
    try {
      await staging.add(source, readFile(file, encoding, tally), signal);
      tally.finish();
    } catch (cause) {
      throw new Error(`${file}: ${reasonOf(cause)}\nNothing was changed.`, { cause });
    }
  }
  return staging;
}

/** One row with another county's code, or one of a county's many files, would wipe out the rest. */
async function refuseFragments(client: pg.ClientBase, { rowsByCity }: Staging): Promise<void> {
  for (const [city, rows] of rowsByCity) {
    const held = await countDoors(client, city);
    if (rows * 2 >= held) continue;
    throw new Error(
      `${CITIES[city].name.en} has ${counted(held)} addresses, and these files list ${counted(rows)}. ` +
        'Give all of its files, or --force.\nNothing was changed.',
    );
  }
}

async function publish(
  client: pg.ClientBase,
  staging: Staging,
  { onProgress, signal }: AddressImport,
): Promise<void> {
  const { rowsByCity, landmarks, postal } = staging;
  await client.query("SET work_mem = '128MB'");
  for (const city of rowsByCity.keys()) {
    signal?.throwIfAborted();
    const { before, after } = await replaceCounty(client, city);
    onProgress?.(`${CITIES[city].name.en}: ${counted(after)} addresses, was ${counted(before)}`);
  }
  if (landmarks.length > 0) await replaceLandmarks(client, landmarks);
  if (postal) await replacePostalList(client, postal);
  await client.query('ANALYZE address_doors, address_ways, landmarks, postal_roads');
}

/** Reads every file first, so that one bad file changes nothing and a county may come in several. */
export async function importAddresses(options: AddressImport): Promise<void> {
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    connectionTimeoutMillis: 15_000,
  });
  // A lost connection also fails the query under way, which is what gets reported.
  pool.on('connect', (client) => client.on('error', () => undefined));
  let client: pg.PoolClient | undefined;
  try {
    await migrateDatabase(pool);
    client = await pool.connect();
    const staging = await stage(client, options);
    if (!options.force) await refuseFragments(client, staging);
    await publish(client, staging, options);
  } finally {
    client?.release(true);
    await pool.end();
  }
}

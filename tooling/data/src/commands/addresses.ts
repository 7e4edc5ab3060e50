import { program } from 'commander';
import { importAddresses } from '../addresses/index.ts';
import { readEnvironment } from './environment.ts';

interface Options {
  database?: string;
  encoding: string;
  force?: true;
}

async function run(files: string[], { database, ...options }: Options): Promise<void> {
  const databaseUrl = database ?? readEnvironment().DATABASE_URL;
  if (!databaseUrl) throw new Error("Set DATABASE_URL to the address of the relay's database.");
  await importAddresses({ ...options, databaseUrl, files, onProgress: console.log });
}

await program
  .name('npm run data:addresses --')
  .description(
    "Imports addresses into the relay's database, replacing each county that they cover.",
  )
  .argument('<file...>', 'address CSVs, landmark files or the postal road list; plain or gzipped')
  .option('--encoding <name>', 'of the CSV files, such as big5', 'utf-8')
  .option('--database <url>', "the relay's PostgreSQL, by default DATABASE_URL")
  .option('--force', 'replace a county even with under half of the addresses that it has')
  .action(run)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));

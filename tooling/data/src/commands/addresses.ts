import { Option, program } from 'commander';
import { importAddresses } from '../addresses/index.ts';

await program
  .name('npm run data:addresses --')
  .description(
    "Imports addresses into the relay's database, replacing each county that they cover.",
  )
  .argument('<file...>', 'address CSVs, landmark files or the postal road list; plain or gzipped')
  .option('--encoding <name>', 'of the CSV files, such as big5', 'utf-8')
  .addOption(new Option('--database <url>', "the relay's PostgreSQL").env('DATABASE_URL'))
  .action(
    async (files: string[], { database, encoding }: { database?: string; encoding: string }) => {
      if (!database) throw new Error("Set DATABASE_URL to the address of the relay's database.");
      await importAddresses({ databaseUrl: database, files, encoding, onProgress: console.log });
    },
  )
  .parseAsync()
  .catch((error: Error) => program.error(error.message));

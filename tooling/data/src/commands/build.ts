import { program } from 'commander';
import { buildBundle } from '../build-bundle.ts';

await program
  .name('npm run data:build --')
  .description("Builds the app's network bundle from a snapshot.")
  .option('--snapshot <dir>', 'the folder that data:fetch filled', 'snapshot')
  .option('--out <file>', 'the bundle to write', 'apps/mobile/assets/network.db')
  .action(async ({ snapshot, out }: { snapshot: string; out: string }) => {
    const { bytes, coverage, notes } = await buildBundle({ snapshotDir: snapshot, outFile: out });
    console.table(coverage);
    for (const note of notes) console.warn(note);
    console.log(`Wrote ${out} (${(bytes / 1e6).toFixed(1)} MB).`);
  })
  .parseAsync()
  .catch((error: Error) => program.error(error.message));

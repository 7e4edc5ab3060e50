// Runs before the tests, so that none waits for a bundle and a missing PostgreSQL is one line.
import { createDatabase } from '../database.ts';
import { prepareNetwork } from '../network.ts';
import { nationalSnapshotDir } from '../paths.ts';

try {
  await (await createDatabase()).drop();
  await prepareNetwork();
  if (nationalSnapshotDir) await prepareNetwork(nationalSnapshotDir);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

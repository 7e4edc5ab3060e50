import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { BUNDLE_SCHEMA } from '@lailo/network';
import Database from 'better-sqlite3';
import writeFileAtomic from 'write-file-atomic';
import { coverageByArea, type Area, type Coverage } from './coverage.ts';
import { draftNetwork } from './network.ts';
import { Snapshot } from './snapshot/snapshot.ts';
import { STEPS } from './steps/all.ts';

export interface BuildOptions {
  snapshotDir: string;
  outFile: string;
}

export interface BuildReport {
  bytes: number;
  coverage: Record<Area, Coverage>;
  /** What the snapshot lacks, and what had to be left out. */
  notes: string[];
}

/** Turns a snapshot into the bundle. If anything fails, `outFile` stays as it was. */
export async function buildBundle({ snapshotDir, outFile }: BuildOptions): Promise<BuildReport> {
  const snapshot = new Snapshot(snapshotDir);
  const network = draftNetwork(snapshot);
  if (network.sites.length === 0) {
    throw new Error(`${snapshotDir} holds no route with stops. Fill it with "npm run data:fetch".`);
  }

  const database = new Database(':memory:');
  try {
    database.exec(BUNDLE_SCHEMA);
    for (const step of STEPS) database.transaction(step)({ snapshot, network, database });
    const bytes = database.exec('VACUUM').serialize();
    await mkdir(dirname(outFile), { recursive: true });
    await writeFileAtomic(outFile, bytes);
    return { bytes: bytes.length, coverage: coverageByArea(network.routes), notes: snapshot.notes };
  } finally {
    database.close();
  }
}

import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { execaNode } from 'execa';
import { lock } from 'proper-lockfile';
import { fingerprint, fingerprintCode, fingerprintFolder } from './fingerprint.ts';
import { ROOT, TYPESCRIPT } from './paths.ts';

export interface PreparedNetwork {
  snapshotDir: string;
  bundlePath: string;
}

const CACHE = join(ROOT, '.cache');
const SAMPLE_DIR = join(CACHE, 'sample');
const WAIT_FOR_TURN = { stale: 30_000, retries: { retries: 3000, factor: 1, minTimeout: 200 } };

/** Remakes `output` unless it was made from the same inputs. Processes take turns. */
async function refresh(output: string, inputs: string, make: () => Promise<void>): Promise<void> {
  const stamp = `${output}.stamp`;
  const isFresh = (): boolean =>
    existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs;
  if (isFresh()) return;

  mkdirSync(CACHE, { recursive: true });
  const release = await lock(output, { realpath: false, ...WAIT_FOR_TURN });
  try {
    if (isFresh()) return;
    writeFileSync(stamp, '');
    await make();
    writeFileSync(stamp, inputs);
  } finally {
    await release();
  }
}

/** Writes the sample network as a snapshot if it is stale, and gives its folder. */
export async function prepareSample(): Promise<string> {
  const year = new Date().getFullYear();
  const inputs = fingerprint(
    fingerprintFolder(join(ROOT, 'dev/sample')),
    await fingerprintCode('writeSample', './dev/sample/index.ts'),
    String(year),
  );
  await refresh(SAMPLE_DIR, inputs, async () => {
    const { writeSample } = await import('../sample/index.ts');
    rmSync(SAMPLE_DIR, { recursive: true, force: true });
    writeSample(SAMPLE_DIR, year);
  });
  return SAMPLE_DIR;
}

/** A snapshot, the sample by default, and its bundle, built if the data or the builder changed. */
export async function prepareNetwork(folder?: string): Promise<PreparedNetwork> {
  const snapshotDir = folder ? resolve(ROOT, folder) : await prepareSample();
  if (!existsSync(join(snapshotDir, 'tdx'))) {
    throw new Error(`${snapshotDir} is not a snapshot. Make one with: npm run data:fetch`);
  }
  const name = snapshotDir === SAMPLE_DIR ? 'sample' : `snapshot-${fingerprint(snapshotDir)}`;
  const bundlePath = join(CACHE, `${name}.db`);
  const builder = await fingerprintCode('buildBundle', '@lailo/data');

  await refresh(bundlePath, fingerprint(fingerprintFolder(snapshotDir), builder), async () => {
    // In a process of its own, so that the memory comes back and the lock is kept alive.
    const { failed, stderr, shortMessage } = await execaNode(
      'dev/stack/entries/build-bundle.ts',
      [snapshotDir, bundlePath],
      { ...TYPESCRIPT, reject: false },
    );
    if (failed) throw new Error(`The bundle could not be built: ${stderr || shortMessage}`);
  });
  return { snapshotDir, bundlePath };
}

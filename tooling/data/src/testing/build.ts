import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openBundleFile } from '@lailo/network/node';
import { busPath } from '@lailo/tdx';
import { onTestFinished } from 'vitest';
import { buildBundle } from '../build-bundle.ts';
import { fileOf } from '../snapshot/layout.ts';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'lailo-data-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Text and bytes are written as they are, and anything else as gzipped JSON. */
export function writeFiles(folder, files) {
  for (const [file, content] of Object.entries(files)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    mkdirSync(dirname(join(folder, file)), { recursive: true });
    writeFileSync(join(folder, file), isRaw ? content : gzipSync(JSON.stringify(content)));
  }
}

function filesAt(pathOf, datasets) {
  return Object.fromEntries(
    Object.entries(datasets).map(([resource, rows]) => [fileOf({ path: pathOf(resource) }), rows]),
  );
}

export const busFiles = (region, datasets) => filesAt((name) => busPath(name, region), datasets);
export const metroFiles = (feed, datasets) =>
  filesAt((name) => `/v2/Rail/Metro/${name}/${feed}`, datasets);

export async function build(...fileSets) {
  const snapshotDir = temporaryFolder();
  const outFile = join(temporaryFolder(), 'network.db');
  for (const files of fileSets) writeFiles(snapshotDir, files);
  const report = await buildBundle({ snapshotDir, outFile });
  const bundle = openBundleFile(outFile);
  onTestFinished(() => bundle.close());
  return { bundle, report, snapshotDir, outFile };
}

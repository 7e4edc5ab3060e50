import { statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { TdxError } from '@lailo/tdx';
import type { Instant } from '@lailo/transit';
import writeFileAtomic from 'write-file-atomic';
import { reasonOf } from '../reason.ts';
import type { Download } from './download.ts';

export interface Progress {
  file: string;
  /** Only `saved` touches the file. */
  outcome: 'saved' | 'fresh' | 'empty' | 'failed';
  reason?: string;
}

/** After this many in a row TDX is down, and retrying every other dataset would take hours. */
const MOST_TDX_FAILURES = 3;

async function refresh(
  path: string,
  download: Download,
  freshSince: Instant,
): Promise<Progress['outcome']> {
  const savedAt = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? -Infinity;
  if (savedAt > freshSince) return 'fresh';
  const content = await download.get();
  if (content === null) return 'empty';
  await mkdir(dirname(path), { recursive: true });
  await writeFileAtomic(path, path.endsWith('.gz') ? gzipSync(content) : content);
  return 'saved';
}

/** Fills a folder a file at a time. Files saved after `freshSince` are kept, so it can resume. */
export async function* fetchSnapshot(
  folder: string,
  downloads: readonly Download[],
  freshSince: Instant,
): AsyncGenerator<Progress> {
  let tdxFailures = 0;
  for (const download of downloads) {
    const { file } = download;
    try {
      yield { file, outcome: await refresh(join(folder, file), download, freshSince) };
      tdxFailures = 0;
    } catch (error) {
      if (error instanceof TdxError) {
        if (error.fault === 'credentials' || ++tdxFailures >= MOST_TDX_FAILURES) throw error;
      }
      yield { file, outcome: 'failed', reason: reasonOf(error) };
    }
  }
}

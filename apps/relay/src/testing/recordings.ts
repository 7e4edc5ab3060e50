import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { nationalSnapshotDir } from '@lailo/dev/stack/index.ts';

const latestUpdate = (rows) => Math.max(...rows.map((row) => Date.parse(row.UpdateTime)));

/** A file is one answer, or a line for each poll, or a line for each event. */
function answersIn(path) {
  const text = new TextDecoder().decode(gunzipSync(readFileSync(path)));
  return (path.includes('.jsonl') ? text.trim().split('\n') : [text]).map((line) => {
    const entry = JSON.parse(line);
    const rows = [entry.body ?? entry].flat();
    return { rows, fetchedAt: entry.fetchedAt ? Date.parse(entry.fetchedAt) : latestUpdate(rows) };
  });
}

/** The recorded answers of one feed (N1, A1, A2 or Alert) whose file names hold `part`. */
export function recorded(feed, part = '') {
  const folder = join(nationalSnapshotDir, 'tdx-recordings/bus', feed);
  return readdirSync(folder)
    .filter((name) => name.includes(part))
    .flatMap((name) => answersIn(join(folder, name)));
}

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

const API_PATH = /^(\/[\w-]+)+$/;

export class Snapshot {
  constructor(readonly dir: string) {}

  /** The recorded answer to a path such as `/v3/Rail/TRA/Station`. Each call reads the file. */
  read<Answer extends object>(path: string): Answer | undefined {
    const file = join(this.dir, 'tdx', `${path}.json.gz`);
    if (!API_PATH.test(path) || !existsSync(file)) return undefined;
    return JSON.parse(new TextDecoder().decode(gunzipSync(readFileSync(file)))) as Answer;
  }
}

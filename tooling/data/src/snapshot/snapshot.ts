import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readRows, type TdxQuery } from '@lailo/tdx';
import { z } from 'zod';
import { reasonOf } from '../reason.ts';
import { fileOf } from './layout.ts';

/** Reads a snapshot folder. Any file may be missing; a damaged one is an error that names it. */
export class Snapshot {
  /** What was left out or is missing, for the coverage report. */
  readonly notes: string[] = [];

  constructor(readonly folder: string) {}

  readBytes<Content>(file: string, parse: (bytes: Buffer) => Content): Content | null {
    const path = join(this.folder, file);
    if (!existsSync(path)) return null;
    try {
      const bytes = readFileSync(path);
      return parse(file.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    } catch (cause) {
      throw new Error(`${path} is damaged: ${reasonOf(cause)}`, { cause });
    }
  }

  read<Content>(file: string, parse: (text: string) => Content): Content | null {
    const utf8 = new TextDecoder('utf-8', { fatal: true });
    return this.readBytes(file, (bytes) => parse(utf8.decode(bytes)));
  }

  rows<Row>(dataset: TdxQuery<Row>): Row[] {
    const file = fileOf(dataset);
    const parse = (json: string): Row[] => {
      const records = readRows(JSON.parse(json), z.unknown());
      const rows = readRows(records, dataset.row);
      const skipped = records.length - rows.length;
      if (skipped > 0) this.notes.push(`${file}: unreadable records: ${skipped}`);
      return rows;
    };
    return this.read(file, parse) ?? [];
  }

  filesIn(folder: string): string[] {
    const path = join(this.folder, folder);
    return existsSync(path) ? readdirSync(path).map((name) => `${folder}/${name}`) : [];
  }
}

import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';

/** A failure reaches whoever reads the pipeline's last stream. */
const reportedToReader = (): void => undefined;

export function plainNameOf(file: string): string {
  return basename(file).replace(/\.gz$/i, '');
}

async function* textOf(file: string, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const stored = createReadStream(file);
  const bytes = /\.gz$/i.test(file) ? pipeline(stored, createGunzip(), reportedToReader) : stored;
  try {
    for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw cause;
    const advice = "Save it as UTF-8, or give a CSV file's encoding, such as --encoding big5.";
    throw new Error(`it is not ${encoding} text. ${advice}`, { cause });
  }
}

export function rowsOf(file: string, encoding: string): AsyncIterable<string[]> {
  const parser = parse({
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: 100_000,
  });
  return pipeline(textOf(file, encoding), parser, reportedToReader);
}

export async function jsonOf(file: string): Promise<unknown> {
  return JSON.parse(await text(textOf(file, 'utf-8')));
}

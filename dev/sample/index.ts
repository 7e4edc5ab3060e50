import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { bikeFiles } from './bikes/index.ts';
import { busFiles } from './bus/index.ts';
import { calendarFiles, holidaysIn } from './calendar.ts';
import { boundaryFiles } from './geo/index.ts';
import { metroFiles } from './metro/index.ts';
import type { SampleFiles } from './part.ts';
import { railFiles } from './rail/index.ts';

const VERSION = '2027-01-07';
const FIRST_YEAR = 2026;

/** Writes the sample network in the layout of a fetched snapshot. */
export function writeSample(folder: string, thisYear: number): void {
  const years = Array.from({ length: thisYear + 2 - FIRST_YEAR }, (_, index) => FIRST_YEAR + index);
  const files: SampleFiles = {
    'snapshot.json': { source: 'sample', version: VERSION },
    ...calendarFiles(years),
    ...boundaryFiles(),
    ...busFiles(holidaysIn(years)),
    ...metroFiles(),
    ...railFiles(),
    ...bikeFiles(),
  };
  for (const [path, content] of Object.entries(files)) {
    const file = join(folder, path);
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, path.endsWith('.gz') ? gzipSync(text) : text);
  }
}
